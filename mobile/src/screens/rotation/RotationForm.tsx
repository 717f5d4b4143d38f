import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property, RotationWeek } from '../../api/generated';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useCommitRotation, useRotationPreview } from '../../hooks/rotations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { getYear } from '../../lib/dates';
import { getAssignedWeeks, selectParticipants, type RotationMember } from '../../lib/rotation';
import { useToast } from '../../store/toast';
import { ArrivalField } from './ArrivalField';
import { ParticipantsField } from './ParticipantsField';
import { RotationFooter } from './RotationFooter';
import { RotationPreview } from './RotationPreview';
import { WeekCountField } from './WeekCountField';

interface Draft {
  startDate: string | null;
  weekCount: number;
  /** Null until the user changes the suggested participants. */
  userIds: string[] | null;
}

const INITIAL_DRAFT: Draft = { startDate: null, weekCount: 6, userIds: null };

interface RotationFormProps {
  property: Property;
  members: RotationMember[];
}

export function RotationForm({ property, members }: RotationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const [draft, setDraft] = useState(INITIAL_DRAFT);
  const propertyId = property.id;
  const { startDate, weekCount } = draft;
  const participants = selectParticipants(members, draft.userIds);
  const userIds = participants.map((participant) => participant.userId);
  const request =
    startDate && userIds.length > 0 ? { propertyId, startDate, weekCount, userIds } : null;
  const preview = useRotationPreview(request);
  const commit = useCommitRotation(propertyId, members);
  const [firstBookedWeek] = getAssignedWeeks(commit.data ?? []);
  useDiscardConfirmation(draft !== INITIAL_DRAFT && !commit.isSuccess);

  useEffect(() => {
    if (!firstBookedWeek) return;
    navigation.popTo('Year', { propertyId, year: getYear(firstBookedWeek.startDate) });
  }, [navigation, propertyId, firstBookedWeek]);

  function updateDraft(changes: Partial<Draft>): void {
    setDraft({ ...draft, ...changes });
    if (commit.isError) commit.reset();
  }

  function showBookedToast(weeks: RotationWeek[]): void {
    showSuccess(t('rotation.booked', { count: getAssignedWeeks(weeks).length }));
  }

  function bookWeeks(): void {
    if (!request || !preview.data) return;
    commit.mutate({ ...request, expectedWeeks: preview.data }, { onSuccess: showBookedToast });
  }

  return (
    <>
      <Screen>
        <ArrivalField
          property={property}
          value={startDate}
          onChange={(value) => updateDraft({ startDate: value })}
        />
        <WeekCountField value={weekCount} onChange={(value) => updateDraft({ weekCount: value })} />
        <ParticipantsField
          members={members}
          participants={participants}
          onChange={(value) => updateDraft({ userIds: value })}
        />
        {preview.data ? (
          <RotationPreview
            property={property}
            weeks={preview.data}
            members={members}
            participants={participants}
          />
        ) : (
          request && <QueryFallback query={preview} />
        )}
      </Screen>
      <RotationFooter
        preview={preview}
        error={commit.error}
        isSaving={commit.isPending}
        onSave={bookWeeks}
      />
    </>
  );
}
