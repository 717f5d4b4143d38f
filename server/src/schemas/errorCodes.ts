export const STATUS_BY_ERROR_CODE = {
  // Any operation
  validation_failed: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  version_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,

  // Sign-in by email
  invalid_code: 400,
  invalid_credentials: 401,
  code_limit_reached: 429,
  sign_in_limit_reached: 429,
  mail_unavailable: 503,

  // Sign-in through a provider
  invalid_return_url: 400,
  invalid_oauth_state: 400,
  invalid_oauth_code: 400,
  invalid_pending_token: 400,
  oauth_provider_unavailable: 404,

  // Properties
  confirmation_mismatch: 422,
  property_limit_reached: 422,

  // Stays
  invalid_date_range: 422,
  guest_email_required: 422,
  outside_booking_window: 422,
  stay_overlap: 422,
  stay_too_long: 422,
  stay_limit_reached: 422,

  // Members, invites and account
  invalid_invite_token: 404,
  already_member: 409,
  invite_already_pending: 409,
  invite_not_pending: 409,
  last_owner: 409,
  account_deletion_blocked: 409,
  member_limit_reached: 422,
  invite_email_limit_reached: 429,

  // Photos
  photo_order_conflict: 409,
  photo_too_large: 413,
  invalid_image: 422,
  photo_too_many_pixels: 422,
  photo_limit_reached: 422,
  photo_storage_failed: 503,

  // Import
  import_file_too_large: 413,
  import_not_utf8: 422,
  import_not_calendar: 422,
  import_incomplete: 422,
  import_too_many_events: 422,

  // Rotations
  rotation_changed: 409,
  rotation_non_member: 422,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;
