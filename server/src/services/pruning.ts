import type { AppContext } from '../context.js';
import { pruneInviteEmails } from './inviteEmails.js';
import { pruneOAuthRecords } from './oauth/pruning.js';
import { pruneSessions } from './sessions.js';
import { pruneVerificationCodes } from './verificationCodes.js';

/** Only reclaims space: an expired record is rejected whether or not it has been pruned. */
export function pruneExpiredRecords({ db, clock }: AppContext): void {
  const now = clock.now();
  pruneInviteEmails(db, now);
  pruneSessions(db, now);
  pruneOAuthRecords(db, now);
  pruneVerificationCodes(db, now);
}
