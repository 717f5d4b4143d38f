import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import type { AppScreenProps } from '../../navigation/routes';
import { useCurrentUser } from '../../store/session';
import { spacing } from '../../theme';
import { NotificationSettings } from '../push/NotificationSettings';
import { AccountSection } from './AccountSection';
import { ProfileAvatar } from './ProfileAvatar';
import { PropertySection } from './PropertySection';

export function SettingsScreen({ navigation, route }: AppScreenProps<'Settings'>): ReactElement {
  const user = useCurrentUser();
  return (
    <Screen>
      <Card style={styles.profile}>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={<ProfileAvatar propertyId={route.params?.propertyId} />}
          chevron
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      {route.params && <PropertySection propertyId={route.params.propertyId} />}
      <NotificationSettings />
      <AccountSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ profile: { paddingVertical: spacing.xs } });
