import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { zOAuthProvider } from '../api/generated/zod.gen';

const ATTEMPT_KEY = 'oauth/attempt';

const attemptSchema = z.object({
  provider: zOAuthProvider,
  state: z.string(),
  codeVerifier: z.string(),
});
export type OAuthAttempt = z.infer<typeof attemptSchema>;

let lastConsumedState: string | undefined;

/** Android can end the app's process while the browser is in the foreground. */
export async function saveOAuthAttempt(attempt: OAuthAttempt): Promise<void> {
  await AsyncStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
}

/** Deletes and returns the stored attempt if it has `state`. Each attempt is returned only once. */
export async function consumeOAuthAttempt(state: string): Promise<OAuthAttempt | null> {
  const attemptJson = await AsyncStorage.getItem(ATTEMPT_KEY);
  if (!attemptJson) return null;
  const attempt = attemptSchema.parse(JSON.parse(attemptJson));
  // Concurrent calls all read the attempt before the first one has deleted it.
  if (attempt.state !== state || state === lastConsumedState) return null;
  lastConsumedState = state;
  await AsyncStorage.removeItem(ATTEMPT_KEY);
  return attempt;
}
