import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useIsOnline } from '../hooks/useIsOnline';
import { ElevationContext } from '../store/palette';
import { HeaderButton } from './HeaderButton';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends PropsWithChildren, Pick<ScreenProps, 'scrollViewRef'> {
  onSave: () => void;
  saveLabel?: string;
  /** Leaving asks for confirmation while this is true. */
  isDirty: boolean;
  isSaving: boolean;
  /** Closes the screen when it becomes true. */
  isSaved: boolean;
}

/** The body of a modal form, with the save button in its header. */
export function FormScreen({
  onSave,
  saveLabel,
  isDirty,
  isSaving,
  isSaved,
  scrollViewRef,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const label = saveLabel ?? t('common.save');
  useDiscardConfirmation(isDirty && !isSaved);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          icon="checkmark"
          variant="accent"
          label={label}
          loading={isSaving}
          disabled={!isOnline}
          onPress={onSave}
        />
      ),
    });
  }, [navigation, label, isSaving, isOnline, onSave]);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  return (
    <ElevationContext value>
      <Screen scrollViewRef={scrollViewRef}>{children}</Screen>
    </ElevationContext>
  );
}
