import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../../api/generated';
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
  if (!isActive) return null;
  return (
    <SetupStep
      title={t('setup.facts.title', { name: property.name })}
      subtitle={t('setup.facts.subtitle')}
      onNext={form.handleSubmit((draft) => editor.saveDraft(draft, onComplete))}
      onSkip={onComplete}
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
