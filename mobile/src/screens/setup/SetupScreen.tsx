import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../../api/generated';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useUploadQueue } from '../../hooks/useUploadQueue';
import { playSelectionHaptic } from '../../lib/haptics';
import type { AppScreenProps } from '../../navigation/routes';
import { FactsStep } from './FactsStep';
import { InvitesStep } from './InvitesStep';
import { NameStep } from './NameStep';
import { PhotosStep } from './PhotosStep';
import { SetupHeader } from './SetupHeader';

const STEPS = ['name', 'facts', 'photos', 'invites'] as const;
type Step = (typeof STEPS)[number];

/** The back buttons dispatch GO_BACK, and the swipe gesture dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Steps with a form stay mounted while inactive, so that going back keeps their input. */
export function SetupScreen({ navigation }: AppScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [propertyId] = useState(() => randomUUID());
  const [property, setProperty] = useState<Property | null>(null);
  const [step, setStep] = useState<Step>('name');
  const uploadQueue = useUploadQueue(propertyId);
  const stepIndex = STEPS.indexOf(step);

  async function confirmExit(action: NavigationAction): Promise<boolean> {
    if (uploadQueue.uploads.length > 0) {
      setStep('photos');
      return uploadQueue.confirmExit();
    }
    const isFinishing = action.type === 'REPLACE';
    if (isFinishing) return true;
    return requestConfirmation({
      title: t('setup.leave.title'),
      message: t('setup.leave.message', { name: property?.name }),
      confirmLabel: t('setup.leave.confirm'),
      cancelLabel: t('setup.leave.cancel'),
    });
  }

  usePreventRemove(property !== null, ({ data: { action } }) => {
    const previousStep = STEPS[stepIndex - 1];
    if (previousStep && BACK_ACTION_TYPES.includes(action.type)) return setStep(previousStep);
    void confirmExit(action).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  function advanceToStep(nextStep: Step): void {
    playSelectionHaptic();
    setStep(nextStep);
  }

  function completeNameStep(savedProperty: Property): void {
    setProperty(savedProperty);
    advanceToStep('facts');
  }

  return (
    <>
      <SetupHeader
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={() => navigation.goBack()}
      />
      <NameStep
        propertyId={propertyId}
        isCreated={property !== null}
        isActive={step === 'name'}
        onComplete={completeNameStep}
      />
      {property && (
        <>
          <FactsStep
            property={property}
            isActive={step === 'facts'}
            onComplete={() => advanceToStep('photos')}
          />
          {step === 'photos' && (
            <PhotosStep
              property={property}
              uploadQueue={uploadQueue}
              onComplete={() => advanceToStep('invites')}
            />
          )}
          <InvitesStep
            property={property}
            isActive={step === 'invites'}
            onComplete={() => navigation.replace('Calendar', { propertyId })}
          />
        </>
      )}
    </>
  );
}
