export const APP_SCHEME = 'app.kabino';

// Matches the app's link and the server's invite page, whose origin depends on the operator.
const INVITE_LINK_PATTERN = /\/invite\/([\w-]+)/;

/** The token of the first invite link in `text`. */
export function findInviteToken(text: string): string | undefined {
  return INVITE_LINK_PATTERN.exec(text)?.[1];
}
