import { subDays } from 'date-fns/subDays';
import { and, isNull, lte } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  oauthAttempts,
  oauthCodes,
  oauthIdentities,
  oauthPendingSignIns,
} from '../../db/schema/oauth.js';

const UNLINKED_IDENTITY_RETENTION_DAYS = 30;

export function pruneOAuthRecords(db: Database, now: Date): void {
  for (const table of [oauthAttempts, oauthCodes, oauthPendingSignIns]) {
    db.delete(table).where(lte(table.expiresAt, now)).run();
  }
  const retentionStart = subDays(now, UNLINKED_IDENTITY_RETENTION_DAYS);
  db.delete(oauthIdentities)
    .where(and(isNull(oauthIdentities.userId), lte(oauthIdentities.updatedAt, retentionStart)))
    .run();
}
