import { randomInt } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { countRows, runInTransaction, type Database } from '../db/database.js';
import { verificationCodes, type VerificationPurpose } from '../db/schema/accounts.js';
import type { Locale } from '../i18n/locales.js';
import { ApiError } from '../lib/apiError.js';
import { hashToken } from '../lib/tokens.js';
import { LIMITS } from '../limits.js';
import { renderCodeEmail } from '../templates/codeEmail.js';

const LIFETIME_MINUTES = 15;
const LIMIT_WINDOW_HOURS = 24;

interface CodeScope {
  email: string;
  purpose: VerificationPurpose;
}

interface ScopedCode extends CodeScope {
  code: string;
}

interface IssuedCode extends ScopedCode {
  id: number;
}

/** Stores a new code, which supersedes earlier codes of the same address and purpose. */
export function issueVerificationCode(
  { db, clock }: AppContext,
  { email, purpose }: CodeScope,
): IssuedCode {
  const now = clock.now();
  const code = randomInt(1_000_000).toString().padStart(6, '0');
  return runInTransaction(db, () => {
    assertBelowDailyLimit(db, email, now);
    const { id } = db
      .insert(verificationCodes)
      .values({ email, purpose, codeHash: hashToken(code), createdAt: now })
      .returning()
      .get();
    return { id, email, purpose, code };
  });
}

/** Rejects with mail_unavailable if the mail server does not accept the message. */
export async function sendVerificationCode(
  { db, mail }: AppContext,
  { id, email, purpose, code }: IssuedCode,
  locale: Locale,
): Promise<void> {
  const content = renderCodeEmail(locale, { purpose, code, lifetimeMinutes: LIFETIME_MINUTES });
  try {
    await mail.sendMail(email, content);
  } catch (cause) {
    // An unsent code does not count towards the daily limit, unless attemptCount is above 0.
    db.delete(verificationCodes)
      .where(and(eq(verificationCodes.id, id), eq(verificationCodes.attemptCount, 0)))
      .run();
    throw new ApiError(
      'mail_unavailable',
      'The mail server did not accept the message',
      undefined,
      { cause },
    );
  }
}

/**
 * Marks the code as used, or throws invalid_code. Call it outside a transaction, whose rollback
 * would erase the failed attempt.
 */
export function consumeVerificationCode(context: AppContext, submittedCode: ScopedCode): void {
  if (!runInTransaction(context.db, () => recordAttempt(context, submittedCode))) {
    throw new ApiError(
      'invalid_code',
      `code is incorrect, expired, used or past ${LIMITS.verificationAttemptsPerCode} attempts`,
    );
  }
}

export function pruneVerificationCodes(db: Database, now: Date): void {
  db.delete(verificationCodes)
    .where(lte(verificationCodes.createdAt, subHours(now, LIMIT_WINDOW_HOURS)))
    .run();
}

function assertBelowDailyLimit(db: Database, email: string, now: Date): void {
  const limit = LIMITS.verificationCodesPerDay;
  const isRecent = gt(verificationCodes.createdAt, subHours(now, LIMIT_WINDOW_HOURS));
  if (
    countRows(db, verificationCodes, and(eq(verificationCodes.email, email), isRecent)) >= limit
  ) {
    throw new ApiError('code_limit_reached', `An address gets at most ${limit} codes per day`, {
      limit,
    });
  }
}

/** Returns whether `code` is the latest code of its scope and still valid. */
function recordAttempt({ db, clock }: AppContext, { email, purpose, code }: ScopedCode): boolean {
  const latestCode = db
    .select()
    .from(verificationCodes)
    .where(
      and(
        eq(verificationCodes.email, email),
        eq(verificationCodes.purpose, purpose),
        gt(verificationCodes.createdAt, subMinutes(clock.now(), LIFETIME_MINUTES)),
      ),
    )
    .orderBy(desc(verificationCodes.id))
    .get();
  if (!latestCode || latestCode.attemptCount >= LIMITS.verificationAttemptsPerCode) return false;

  const isMatch = latestCode.codeHash === hashToken(code);
  db.update(verificationCodes)
    .set({
      attemptCount: latestCode.attemptCount + 1,
      codeHash: isMatch ? null : latestCode.codeHash,
    })
    .where(eq(verificationCodes.id, latestCode.id))
    .run();
  return isMatch;
}
