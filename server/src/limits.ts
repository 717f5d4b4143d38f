const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Inclusive maximums. Lengths are in characters. */
export const LIMITS = {
  jsonBodyBytes: 256 * KILOBYTE,

  importFileBytes: 2 * MEGABYTE,
  importEventCount: 2_000,

  photosPerProperty: 20,
  photoFileBytes: 10 * MEGABYTE,
  photoPixelCount: 50_000_000,

  stayNightCount: 731,
  stayTitleLength: 200,
  stayNoteLength: 2_000,
  rotationWeekCount: 52,

  houseInfoSectionLength: 10_000,
  amenitiesPerProperty: 50,
  emergencyContactsPerProperty: 20,

  staysPerProperty: 20_000,
  membersAndInvitesPerProperty: 100,
  ownedPropertiesPerUser: 50,

  verificationCodesPerDay: 5,
  verificationAttemptsPerCode: 5,
  inviteEmailsPerDay: 100,
} as const;
