/** The localStorage keys that the browser preview reads and the Playwright fixtures write. */
export const storageKeys = {
  apiUrl: 'preview.apiUrl',
  sessionToken: 'preview.sessionToken',
  revocationToken: 'preview.revocationToken',
};
