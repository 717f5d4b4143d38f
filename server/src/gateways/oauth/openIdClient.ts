import { Configuration } from 'openid-client';
import type { AuthorizationRequest, CallbackParameters } from './OAuthProvider.js';

export const PROVIDER_TIMEOUT_MS = 10_000;

export interface ClientCredentials {
  clientId: string;
  clientSecret: string;
}

export interface ProviderEndpoints {
  issuer: string;
  authorizationUrl: string;
  tokenUrl: string;
  jwksUrl?: string;
  revocationUrl?: string;
  /** Applies transport settings that these endpoints need. By default only HTTPS is allowed. */
  configureClient?: (configuration: Configuration) => void;
}

export function createClientConfiguration(
  endpoints: ProviderEndpoints,
  clientId: string,
  clientSecret?: string,
): Configuration {
  const serverMetadata = {
    issuer: endpoints.issuer,
    authorization_endpoint: endpoints.authorizationUrl,
    token_endpoint: endpoints.tokenUrl,
    jwks_uri: endpoints.jwksUrl,
    revocation_endpoint: endpoints.revocationUrl,
  };
  const configuration = new Configuration(serverMetadata, clientId, clientSecret);
  configuration.timeout = PROVIDER_TIMEOUT_MS / 1000;
  endpoints.configureClient?.(configuration);
  return configuration;
}

/** openid-client reads the authorization response, and `redirect_uri`, from one URL. */
export function buildResponseUrl(
  request: AuthorizationRequest,
  parameters: CallbackParameters,
): URL {
  const responseUrl = new URL(request.callbackUrl);
  responseUrl.search = new URLSearchParams(parameters).toString();
  return responseUrl;
}
