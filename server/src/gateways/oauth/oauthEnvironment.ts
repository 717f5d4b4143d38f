import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { AppleOAuthProvider } from './AppleOAuthProvider.js';
import { FacebookOAuthProvider, getFacebookEndpoints } from './FacebookOAuthProvider.js';
import { GoogleOAuthProvider } from './GoogleOAuthProvider.js';
import type { OAuthProviders } from './OAuthProvider.js';

type Environment = Record<string, string | undefined>;

const requiredVariable = z.string({
  error: 'Required because another variable of the same provider is set',
});

const appleSchema = z.object({
  APPLE_CLIENT_ID: requiredVariable,
  APPLE_TEAM_ID: requiredVariable,
  APPLE_KEY_ID: requiredVariable,
  APPLE_PRIVATE_KEY: requiredVariable
    .transform(parsePrivateKey)
    .refine((key) => key.asymmetricKeyDetails?.namedCurve === 'prime256v1', 'Expected a P-256 key'),
});

const googleSchema = z.object({
  GOOGLE_CLIENT_ID: requiredVariable,
  GOOGLE_CLIENT_SECRET: requiredVariable,
});

const facebookSchema = z.object({
  FACEBOOK_CLIENT_ID: requiredVariable,
  FACEBOOK_CLIENT_SECRET: requiredVariable,
  FACEBOOK_GRAPH_VERSION: z
    .string()
    .regex(/^v\d+\.\d+$/, 'Expected a version such as v26.0')
    .default('v26.0'),
});

/** Creates each provider whose variables are set. Throws if a provider is partly configured. */
export function createOAuthProviders(environment: Environment): OAuthProviders {
  const apple = parseProviderVariables(appleSchema, environment);
  const google = parseProviderVariables(googleSchema, environment);
  const facebook = parseProviderVariables(facebookSchema, environment);
  const providers: OAuthProviders = {};
  if (apple) {
    providers.apple = new AppleOAuthProvider({
      clientId: apple.APPLE_CLIENT_ID,
      teamId: apple.APPLE_TEAM_ID,
      keyId: apple.APPLE_KEY_ID,
      privateKey: apple.APPLE_PRIVATE_KEY,
    });
  }
  if (google) {
    providers.google = new GoogleOAuthProvider({
      clientId: google.GOOGLE_CLIENT_ID,
      clientSecret: google.GOOGLE_CLIENT_SECRET,
    });
  }
  if (facebook) {
    providers.facebook = new FacebookOAuthProvider(
      { clientId: facebook.FACEBOOK_CLIENT_ID, clientSecret: facebook.FACEBOOK_CLIENT_SECRET },
      getFacebookEndpoints(facebook.FACEBOOK_GRAPH_VERSION),
    );
  }
  return providers;
}

/** Returns null if none of the schema's variables is set. An empty value counts as unset. */
function parseProviderVariables<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  const entries = Object.entries(environment).filter(
    ([name, value]) => name in schema.shape && value,
  );
  if (entries.length === 0) return null;

  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(`Invalid OAuth configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function parsePrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    // Single-line environment files write the PEM's line breaks as "\n".
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.issues.push({
      code: 'custom',
      message: 'Expected the PEM text of the .p8 file',
      input: undefined,
    });
    return z.NEVER;
  }
}
