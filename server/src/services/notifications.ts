import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { deviceTokens, users } from '../db/schema/accounts.js';
import { memberships } from '../db/schema/members.js';
import { properties } from '../db/schema/properties.js';
import type { StayRow } from '../db/schema/stays.js';
import type { PushMessage, StayChangeAction } from '../gateways/push/PushGateway.js';
import type { Locale } from '../i18n/locales.js';
import { formatStayNotification } from '../i18n/stayText.js';
import { findUserById } from './users.js';

type AffectedStay = Pick<
  StayRow,
  'id' | 'propertyId' | 'kind' | 'startDate' | 'endDate' | 'title' | 'guestUserId'
>;

interface StayChange {
  actorId: string;
  action: StayChangeAction;
  /** The stays that one operation affected, all of the same property. */
  stays: AffectedStay[];
}

interface RecipientDevice extends Pick<PushMessage, 'token' | 'platform'> {
  locale: Locale;
  propertyName: string;
}

export function setPushEnabled(db: Database, membershipId: string, pushEnabled: boolean): void {
  db.update(memberships).set({ pushEnabled }).where(eq(memberships.id, membershipId)).run();
}

/**
 * Queues one notification, about the earliest of `change.stays`, for each member who has push
 * enabled, except the actor. Call it after the commit.
 */
export function notifyStayChange(
  { db, push, backgroundTasks }: AppContext,
  change: StayChange,
): void {
  if (!push || change.stays.length === 0) return;
  backgroundTasks.enqueue('notifyStayChange', () => push.send(buildMessages(db, change)));
}

function buildMessages(db: Database, { actorId, action, stays }: StayChange): PushMessage[] {
  const firstStay = stays.reduce((first, stay) =>
    stay.startDate < first.startDate ? stay : first,
  );
  const { id: stayId, propertyId, startDate, guestUserId } = firstStay;
  const guest = guestUserId === null ? undefined : findUserById(db, guestUserId);
  const stay = { ...firstStay, guestName: guest?.displayName ?? null };

  const devices = listRecipientDevices(db, propertyId, actorId);
  return devices.map(({ token, platform, locale, propertyName }) => ({
    ...formatStayNotification(locale, { propertyName, action, stay, stayCount: stays.length }),
    token,
    platform,
    payload: { propertyId, stayId, action, startDate },
  }));
}

function listRecipientDevices(
  db: Database,
  propertyId: string,
  actorId: string,
): RecipientDevice[] {
  return db
    .select({
      token: deviceTokens.token,
      platform: deviceTokens.platform,
      locale: users.locale,
      propertyName: properties.name,
    })
    .from(memberships)
    .innerJoin(properties, eq(properties.id, memberships.propertyId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(deviceTokens, eq(deviceTokens.userId, memberships.userId))
    .where(
      and(
        eq(memberships.propertyId, propertyId),
        eq(memberships.pushEnabled, true),
        ne(memberships.userId, actorId),
      ),
    )
    .all();
}
