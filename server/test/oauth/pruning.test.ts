import { describe, expect, it } from 'vitest';
import {
  oauthAttempts,
  oauthCodes,
  oauthIdentities,
  oauthPendingSignIns,
} from '../../src/db/schema/oauth.js';
import { pruneExpiredRecords } from '../../src/services/pruning.js';
import { setUpOAuth } from '../support/oauthFlow.js';

/** Abandons one sign-in at each step: consent, exchange and email verification. */
async function setUpAbandonedSignIns() {
  const { flow, server } = await setUpOAuth('facebook');
  await flow.startAttempt();
  await flow.obtainCode();
  await flow.signIn();
  return server;
}

describe('pruning of OAuth records', () => {
  it.each([
    { age: { seconds: 59 }, expected: { codes: 1, attempts: 1, pendingSignIns: 1, identities: 1 } },
    { age: { minutes: 30 }, expected: { codes: 0, attempts: 0, pendingSignIns: 0, identities: 1 } },
    { age: { days: 31 }, expected: { codes: 0, attempts: 0, pendingSignIns: 0, identities: 0 } },
  ])(
    'keeps only the unexpired rows of abandoned sign-ins after $age',
    async ({ age, expected }) => {
      const { context, clock, db } = await setUpAbandonedSignIns();
      clock.advance(age);

      pruneExpiredRecords(context);

      expect({
        codes: await db.$count(oauthCodes),
        attempts: await db.$count(oauthAttempts),
        pendingSignIns: await db.$count(oauthPendingSignIns),
        identities: await db.$count(oauthIdentities),
      }).toEqual(expected);
    },
  );

  it('keeps a linked identity', async () => {
    const { flow, server } = await setUpOAuth('apple');
    await flow.signIn();
    server.clock.advance({ days: 1_000 });

    pruneExpiredRecords(server.context);

    expect(await server.db.$count(oauthIdentities)).toBe(1);
  });
});
