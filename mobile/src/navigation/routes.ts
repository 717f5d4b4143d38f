import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateRange } from '../lib/dates';

export type HouseTextField = 'description' | 'checkInNotes' | 'checkOutNotes' | 'houseRules';

type PropertyParams = { propertyId: string };

export type AppRoutes = {
  PropertyList: undefined;
  RedeemInvite: { token: string } | undefined;
  Setup: undefined;
  /** `month` (`YYYY-MM`) moves the grid there, and `stayId` opens Stay detail. */
  Calendar: PropertyParams & { month?: string; stayId?: string };
  NewStay: PropertyParams & DateRange;
  EditStay: PropertyParams & { stayId: string };
  Year: PropertyParams & { year: number };
  Rotation: PropertyParams;
  HouseInfo: PropertyParams;
  EditFacts: PropertyParams;
  EditHouseText: PropertyParams & { field: HouseTextField };
  EditContacts: PropertyParams;
  EditPhotos: PropertyParams;
  EditCaption: PropertyParams & { photoId: string };
  PhotoViewer: PropertyParams & { photoIndex: number };
  Members: PropertyParams;
  InviteMember: PropertyParams;
  Sharing: PropertyParams;
  /** Without a property, only the account's settings show. */
  Settings: PropertyParams | undefined;
  EditProfile: undefined;
  PropertySettings: PropertyParams;
  DeleteProperty: PropertyParams;
  DeleteAccount: undefined;
};

export type AppScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
