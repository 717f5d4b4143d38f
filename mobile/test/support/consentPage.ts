import { createApiClient } from './apiClient';

/** The button pressed on the mock provider's consent page. */
export type ConsentChoice = { subject: string } | { outcome: 'cancel' | 'error' };

async function fetchRedirectUrl(url: string, form?: ConsentChoice): Promise<string> {
  const { headers } = await createApiClient().instance.request({
    url,
    method: form ? 'post' : 'get',
    data: form && new URLSearchParams(form).toString(),
    maxRedirects: 0,
    validateStatus: (status) => status === 302 || status === 303,
  });
  return headers.location;
}

/** Follows the redirects of a Google or Facebook sign-in and returns the app's return URL. */
export async function submitConsent(authorizationUrl: string, choice: ConsentChoice) {
  const consentUrl = await fetchRedirectUrl(authorizationUrl);
  const callbackUrl = await fetchRedirectUrl(consentUrl, choice);
  return fetchRedirectUrl(callbackUrl);
}
