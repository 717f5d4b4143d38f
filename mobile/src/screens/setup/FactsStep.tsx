import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../../api/generated';
import { useDiscardDialog } from '../../hooks/useDiscardConfirmation';
import { useHouseSectionEditor } from '../../hooks/useHouseSectionEditor';
import { ConflictNotice } from '../house/ConflictNotice';
import { FactsFields } from '../house/FactsFields';
import { selectFacts, useFactsForm } from '../house/factsForm';
import { SetupStep } from './SetupStep';

interface FactsStepProps {
  property: Property;
  isActive: boolean;
  onComplete: () => void;
}

export function FactsStep({ property, isActive, onComplete }: FactsStepProps): ReactElement | null {
  const { t } = useTranslation();
  const form = useFactsForm(property);
  const editor = useHouseSectionEditor(property, selectFacts);
  const confirmDiscard = useDiscardDialog();
  const { isDirty } = form.formState;

  const saveFacts = form.handleSubmit((draft) =>
    editor.saveDraft(draft, () => {
      form.reset(form.getValues());
      onComplete();
    }),
  );

  async function skipStep(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    form.reset();
    onComplete();
  }

  if (!isActive) return null;
  return (
    <SetupStep
      title={t('setup.facts.title', { name: property.name })}
      subtitle={t('setup.facts.subtitle')}
      onNext={saveFacts}
      onSkip={skipStep}
      isSaving={editor.isSaving}
      error={editor.error}
    >
      {editor.conflictingProperty && (
        <ConflictNotice property={editor.conflictingProperty} name="facts" />
      )}
      <FactsFields form={form} />
    </SetupStep>
  );
}
