import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import { users } from '../db/schema/accounts.js';
import { ApiError } from '../lib/apiError.js';
import type {
  ConfirmPasswordResetRequest,
  ConfirmSignUpRequest,
  Session,
  SignInRequest,
  VerificationCodeRequest,
} from '../schemas/auth.js';
import { revokeAllSessions } from './sessions.js';
import { completeSignIn } from './signIn.js';
import { createUser, findUserByEmail } from './users.js';
import {
  consumeVerificationCode,
  issueVerificationCode,
  sendVerificationCode,
} from './verificationCodes.js';

export async function requestSignUpCode(
  context: AppContext,
  { email, locale }: VerificationCodeRequest,
): Promise<void> {
  const issuedCode = issueVerificationCode(context, { email, purpose: 'signUp' });
  await sendVerificationCode(context, issuedCode, locale);
}

/** For an address that has an account, this is a password reset: the code proves the same thing. */
export async function confirmSignUp(
  context: AppContext,
  { email, code, password, displayName, locale }: ConfirmSignUpRequest,
): Promise<Session> {
  const { db } = context;
  consumeVerificationCode(context, { email, purpose: 'signUp', code });
  const passwordHash = await hashPassword(password);
  return runInTransaction(db, () => {
    const user = findUserByEmail(db, email) ?? createUser(context, { email, displayName, locale });
    replacePassword(db, user.id, passwordHash);
    return completeSignIn(context, user);
  });
}

export function requestPasswordReset(
  context: AppContext,
  { email, locale }: VerificationCodeRequest,
): void {
  // Every address gets a code and the lookup follows the response, so that neither the daily limit
  // nor the response time reveals whether an account exists.
  const issuedCode = issueVerificationCode(context, { email, purpose: 'passwordReset' });
  context.backgroundTasks.enqueue('sendPasswordResetCode', async () => {
    if (findUserByEmail(context.db, email)) await sendVerificationCode(context, issuedCode, locale);
  });
}

export async function confirmPasswordReset(
  context: AppContext,
  { email, code, password }: ConfirmPasswordResetRequest,
): Promise<Session> {
  const { db } = context;
  consumeVerificationCode(context, { email, purpose: 'passwordReset', code });
  const passwordHash = await hashPassword(password);
  return runInTransaction(db, () => {
    const user = findUserByEmail(db, email);
    if (!user) throw new ApiError('invalid_code', 'code is no longer valid');
    replacePassword(db, user.id, passwordHash);
    return completeSignIn(context, user);
  });
}

export async function signInWithEmail(
  context: AppContext,
  { email, password }: SignInRequest,
): Promise<Session> {
  const passwordHash = findUserByEmail(context.db, email)?.passwordHash;
  const isMatch = await checkPassword(passwordHash, password);
  // Read again, because the password may have been reset or the account deleted during the check.
  const user = findUserByEmail(context.db, email);
  if (!isMatch || !user || user.passwordHash !== passwordHash) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  return completeSignIn(context, user);
}

async function checkPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verifyPassword(passwordHash, password);
  // Hashing costs as much as verifying, so the response time does not reveal a missing account.
  await hashPassword(password);
  return false;
}

function replacePassword(db: Database, userId: string, passwordHash: string): void {
  db.update(users).set({ passwordHash }).where(eq(users.id, userId)).run();
  revokeAllSessions(db, userId);
}
