import type { PropsWithChildren, ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { RequestError } from '../../components/RequestError';
import type { HouseSectionEditor, HouseSectionFields } from '../../hooks/useHouseSectionEditor';
import { useScrollToError } from '../../hooks/useScrollToError';
import { useToast } from '../../store/toast';
import { ConflictNotice } from './ConflictNotice';
import type { HouseSectionName } from './houseSections';

interface SectionFormProps<Values extends FieldValues, Draft> extends PropsWithChildren {
  name: HouseSectionName;
  form: UseFormReturn<Values, unknown, Draft>;
  editor: HouseSectionEditor;
}

/** The form of one house info section. `children` are its fields. */
export function SectionForm<Values extends FieldValues, Draft extends HouseSectionFields>({
  name,
  form,
  editor,
  children,
}: SectionFormProps<Values, Draft>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { error, conflictingProperty } = editor;
  const scrollViewRef = useScrollToError(error ?? conflictingProperty);
  const saveSection = form.handleSubmit((draft) =>
    editor.saveDraft(draft, () => toast.showSuccess(t('common.saved'))),
  );

  return (
    <FormScreen
      scrollViewRef={scrollViewRef}
      onSave={saveSection}
      isDirty={form.formState.isDirty}
      isSaving={editor.isSaving}
      isSaved={editor.isSaved}
    >
      <RequestError error={error} onRetry={saveSection} />
      {conflictingProperty && <ConflictNotice property={conflictingProperty} name={name} />}
      {children}
    </FormScreen>
  );
}
