import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { users } from '../db/schema/accounts.js';
import { invites, type InviteRow } from '../db/schema/members.js';
import { properties } from '../db/schema/properties.js';
import { requireFound } from '../lib/apiError.js';
import type { Invite } from '../schemas/invites.js';
import type { InviteSummary } from '../templates/inviteSummary.js';

export const isPendingInvite = eq(invites.status, 'pending');

export function listInvites(db: Database, propertyId: string): Invite[] {
  return db
    .select()
    .from(invites)
    .where(and(eq(invites.propertyId, propertyId), ne(invites.status, 'cancelled')))
    .orderBy(invites.createdAt, invites.email)
    .all()
    .map(toInvite);
}

export function getInviteRow(db: Database, id: string): InviteRow {
  return requireFound(db.select().from(invites).where(eq(invites.id, id)).get());
}

/** For a pending invite, which always has an inviter: it is cancelled when they leave. */
export function getInviteSummary(db: Database, id: string, token: string): InviteSummary {
  const row = db
    .select({ inviterName: users.displayName, propertyName: properties.name, role: invites.role })
    .from(invites)
    .innerJoin(users, eq(users.id, invites.invitedBy))
    .innerJoin(properties, eq(properties.id, invites.propertyId))
    .where(eq(invites.id, id))
    .get();
  return { ...requireFound(row), token };
}

export function toInvite(row: InviteRow): Invite {
  const { id, propertyId, email, role, status, invitedBy } = row;
  return {
    id,
    propertyId,
    email,
    role,
    status,
    invitedBy,
    createdAt: row.createdAt.toISOString(),
    sentAt: row.sentAt?.toISOString() ?? null,
    acceptedAt: row.acceptedAt?.toISOString() ?? null,
  };
}
