import type { AppContext } from '../context.js';
import { runInTransaction } from '../db/database.js';
import type { UserRow } from '../db/schema/accounts.js';
import type { Session } from '../schemas/auth.js';
import { acceptPendingInvites } from './inviteAcceptance.js';
import { createSession } from './sessions.js';
import { toUser } from './users.js';

/** The last step of every sign-in method, once `user` is authenticated. */
export function completeSignIn(context: AppContext, user: UserRow): Session {
  return runInTransaction(context.db, () => {
    acceptPendingInvites(context, user);
    return { token: createSession(context, user.id), user: toUser(user) };
  });
}
