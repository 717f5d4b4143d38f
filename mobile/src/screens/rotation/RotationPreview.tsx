import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member, Property, RotationWeek } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { RotationWeekRow } from './RotationWeekRow';

interface RotationPreviewProps {
  property: Property;
  weeks: RotationWeek[];
  members: Member[];
  participants: Member[];
}

export function RotationPreview({
  property,
  weeks,
  members,
  participants,
}: RotationPreviewProps): ReactElement {
  const { t } = useTranslation();
  const hasSkippedWeek = weeks.some((week) => week.skipReason);
  return (
    <>
      <Section
        title={t('rotation.plan')}
        hint={hasSkippedWeek ? t('rotation.skippedHint') : undefined}
      >
        <RowGroup>
          {weeks.map((week) => (
            <RotationWeekRow
              key={week.startDate}
              week={week}
              member={members.find((member) => member.userId === week.userId)}
              property={property}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('rotation.totals')}>
        <RowGroup>
          {participants.map(({ userId, displayName, colorIndex }) => {
            const total = t('rotation.weekCount', {
              count: weeks.filter((week) => week.userId === userId).length,
            });
            return (
              <ListRow
                key={userId}
                accessible
                role="group"
                aria-label={`${displayName}, ${total}`}
                leading={<Avatar name={displayName} colorIndex={colorIndex} size={32} />}
                title={displayName}
                value={total}
              />
            );
          })}
        </RowGroup>
      </Section>
    </>
  );
}
