import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../components/HeaderButton';
import { typography, type Colors } from '../theme';

function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

function CloseButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="close"
      variant="raised"
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}

export function getPageOptions(colors: Colors): NativeStackNavigationOptions {
  const { fontFamily, fontSize } = typography.header;
  return {
    contentStyle: { backgroundColor: colors.background },
    headerStyle: { backgroundColor: colors.background },
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily, fontSize, color: colors.text },
    headerBackVisible: false,
    headerLeft: () => <BackButton />,
  };
}

/** Applied on top of the page options. */
export function getFormOptions(colors: Colors): NativeStackNavigationOptions {
  return {
    presentation: 'modal',
    contentStyle: { backgroundColor: colors.surface },
    headerStyle: { backgroundColor: colors.surface },
    headerLeft: () => <CloseButton />,
  };
}
