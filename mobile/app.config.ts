import type { ConfigContext, ExpoConfig } from 'expo/config';

function assertApiUrl(apiUrl = ''): void {
  // Release builds on both platforms refuse plain HTTP.
  if (URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:') return;
  throw new Error(
    `A production build requires EXPO_PUBLIC_API_URL to be the server's https URL, such as https://kabino.example.com (received "${apiUrl}")`,
  );
}

/** Extends app.json with the settings that come from the environment. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // Expo CLI sets NODE_ENV to production for exports and for the bundle of a release build.
  if (process.env.NODE_ENV === 'production') assertApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  };
}
