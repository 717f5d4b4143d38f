import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSync } from '../hooks/account';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { EditContactsScreen } from '../screens/house/EditContactsScreen';
import { EditFactsScreen } from '../screens/house/EditFactsScreen';
import { EditHouseTextScreen } from '../screens/house/EditHouseTextScreen';
import { HouseInfoScreen } from '../screens/house/HouseInfoScreen';
import { InviteMemberScreen } from '../screens/members/InviteMemberScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { EditCaptionScreen } from '../screens/photos/EditCaptionScreen';
import { EditPhotosScreen } from '../screens/photos/EditPhotosScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { PropertyListScreen } from '../screens/properties/PropertyListScreen';
import { RedeemInviteScreen } from '../screens/properties/RedeemInviteScreen';
import { RotationScreen } from '../screens/rotation/RotationScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { DeletePropertyScreen } from '../screens/settings/DeletePropertyScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { PropertySettingsScreen } from '../screens/settings/PropertySettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { SharingScreen } from '../screens/sharing/SharingScreen';
import { EditStayScreen } from '../screens/stays/EditStayScreen';
import { NewStayScreen } from '../screens/stays/NewStayScreen';
import { YearScreen } from '../screens/year/YearScreen';
import { useColors } from '../store/palette';
import type { AppRoutes } from './routes';
import { getFormOptions, getPageOptions } from './screenOptions';

const Stack = createNativeStackNavigator<AppRoutes>();

/** A screen whose title depends on its data sets that title itself. */
export function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useAccountSync();
  return (
    <Stack.Navigator screenOptions={getPageOptions(colors)}>
      <Stack.Screen
        name="PropertyList"
        component={PropertyListScreen}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="Setup"
        component={SetupScreen}
        options={{ headerShown: false, headerLeft: undefined }}
      />
      <Stack.Screen name="Calendar" component={CalendarScreen} options={{ headerShown: false }} />
      <Stack.Screen name="Year" component={YearScreen} />
      <Stack.Screen name="HouseInfo" component={HouseInfoScreen} options={{ headerShown: false }} />
      <Stack.Screen
        name="EditPhotos"
        component={EditPhotosScreen}
        options={{ title: t('photos.title') }}
      />
      <Stack.Screen
        name="Members"
        component={MembersScreen}
        options={{ title: t('members.title') }}
      />
      <Stack.Screen
        name="Sharing"
        component={SharingScreen}
        options={{ title: t('sharing.title') }}
      />
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('settings.title') }}
      />
      {/* Not a modal: it opens Members, which iOS would then present as a second modal. */}
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: t('settings.deleteAccount.title') }}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ headerShown: false, presentation: 'fullScreenModal', animation: 'fade' }}
      />
      <Stack.Group screenOptions={getFormOptions(colors)}>
        <Stack.Screen
          name="RedeemInvite"
          component={RedeemInviteScreen}
          options={{ title: t('properties.redeem.title') }}
        />
        <Stack.Screen
          name="NewStay"
          component={NewStayScreen}
          options={{ title: t('stays.newTitle') }}
        />
        <Stack.Screen
          name="EditStay"
          component={EditStayScreen}
          options={{ title: t('stays.editTitle') }}
        />
        <Stack.Screen
          name="Rotation"
          component={RotationScreen}
          options={{ title: t('rotation.title') }}
        />
        <Stack.Screen
          name="EditFacts"
          component={EditFactsScreen}
          options={{ title: t('house.sections.facts') }}
        />
        <Stack.Screen name="EditHouseText" component={EditHouseTextScreen} />
        <Stack.Screen
          name="EditContacts"
          component={EditContactsScreen}
          options={{ title: t('house.sections.emergencyContacts') }}
        />
        <Stack.Screen
          name="EditCaption"
          component={EditCaptionScreen}
          options={{ title: t('photos.captionTitle') }}
        />
        <Stack.Screen
          name="InviteMember"
          component={InviteMemberScreen}
          options={{ title: t('members.inviteTitle') }}
        />
        <Stack.Screen
          name="EditProfile"
          component={EditProfileScreen}
          options={{ title: t('settings.profile.title') }}
        />
        <Stack.Screen
          name="PropertySettings"
          component={PropertySettingsScreen}
          options={{ title: t('settings.property.title') }}
        />
        <Stack.Screen
          name="DeleteProperty"
          component={DeletePropertyScreen}
          options={{ title: t('settings.deleteProperty.title') }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
