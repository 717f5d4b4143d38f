import { randomUUID } from 'node:crypto';
import express, { type Response, type Router } from 'express';
import { z } from 'zod';
import type { MockAccount } from './accounts.js';
import { renderConsentPage, renderFormPostPage } from './pages.js';

export const authorizationQuerySchema = z.object({
  response_type: z.literal('code'),
  response_mode: z.string().optional(),
  redirect_uri: z.url({ protocol: /^https?$/ }),
  state: z.string(),
});

export const tokenRequestSchema = z.object({
  grant_type: z.literal('authorization_code'),
  code: z.string(),
  redirect_uri: z.string(),
});

type AuthorizationQuery = z.infer<typeof authorizationQuerySchema>;
type ResponseParameters = Record<string, string>;

interface Grant<Query> {
  account: MockAccount;
  query: Query;
}

interface Options<Query> {
  providerLabel: string;
  accounts: MockAccount[];
  querySchema: z.ZodType<Query>;
  cancellationError: string;
  getExtraParameters?: (account: MockAccount) => ResponseParameters;
}

/** What the three mocks share: the consent page at /authorize, and single-use codes. */
export class MockAuthorizationServer<Query extends AuthorizationQuery> {
  readonly router: Router = express.Router().use(express.urlencoded());
  private readonly grantsByCode = new Map<string, Grant<Query>>();

  constructor(private readonly options: Options<Query>) {
    this.router.get('/authorize', (request, response) => {
      options.querySchema.parse(request.query);
      response.send(renderConsentPage(options));
    });
    this.router.post('/authorize', (request, response) => {
      const query = options.querySchema.parse(request.query);
      const parameters = this.applyConsentForm(query, request.body);
      sendAuthorizationResponse(response, query, { ...parameters, state: query.state });
    });
  }

  redeemCode(tokenRequest: z.infer<typeof tokenRequestSchema>): Grant<Query> {
    const grant = this.grantsByCode.get(tokenRequest.code);
    this.grantsByCode.delete(tokenRequest.code);
    if (grant?.query.redirect_uri !== tokenRequest.redirect_uri) {
      throw new Error('code is unknown, already redeemed, or issued for another redirect_uri');
    }
    return grant;
  }

  private applyConsentForm(query: Query, body: unknown): ResponseParameters {
    const { accounts, cancellationError, getExtraParameters } = this.options;
    const form = z.object({ subject: z.string(), outcome: z.string() }).partial().parse(body);
    if (form.outcome === 'cancel') return { error: cancellationError };

    const account = accounts.find(({ subject }) => subject === form.subject);
    if (!account) return { error: 'server_error' };

    const code = randomUUID();
    this.grantsByCode.set(code, { account, query });
    return { code, ...getExtraParameters?.(account) };
  }
}

function sendAuthorizationResponse(
  response: Response,
  query: AuthorizationQuery,
  parameters: ResponseParameters,
): void {
  if (query.response_mode === 'form_post') {
    const form = { redirectUri: query.redirect_uri, parameters };
    // A test client runs no script, so it asks for the form as JSON and posts it itself.
    response.format({
      html: () => response.send(renderFormPostPage(form)),
      json: () => response.json(form),
    });
  } else {
    response.redirect(303, `${query.redirect_uri}?${new URLSearchParams(parameters).toString()}`);
  }
}
