import { and, eq, sql } from 'drizzle-orm';
import { runInTransaction, type Database } from '../db/database.js';
import { users } from '../db/schema/accounts.js';
import { memberships } from '../db/schema/members.js';
import { properties } from '../db/schema/properties.js';
import { getStayLabel } from '../i18n/stayText.js';
import { requireFound } from '../lib/apiError.js';
import { generateFeedToken } from '../lib/feedLink.js';
import { serializeFeed } from '../lib/ical/serializeFeed.js';
import { listStaySummaries } from './staySummaries.js';

/** Returns the iCalendar text of a property, with labels in the language of its first owner. */
export function getFeed(db: Database, feedToken: string): string {
  const { id, name, locale } = requireFound(
    db
      .select({ id: properties.id, name: properties.name, locale: users.locale })
      .from(properties)
      .innerJoin(memberships, eq(memberships.propertyId, properties.id))
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(and(eq(properties.feedToken, feedToken), eq(memberships.role, 'owner')))
      .orderBy(memberships.joinedAt, sql`${memberships}.rowid`)
      .get(),
  );
  return serializeFeed(name, listStaySummaries(db, id), (stay) => getStayLabel(locale, stay));
}

/** Replaces the feed token and gives each member a notice to subscribe again. */
export function resetFeedToken(db: Database, propertyId: string): string {
  return runInTransaction(db, () => {
    const feedToken = generateFeedToken();
    db.update(properties).set({ feedToken }).where(eq(properties.id, propertyId)).run();

    const members = db.select().from(memberships).where(eq(memberships.propertyId, propertyId));
    for (const { id, notices } of members.all()) {
      if (notices.includes('feedReset')) continue;
      db.update(memberships)
        .set({ notices: [...notices, 'feedReset'] })
        .where(eq(memberships.id, id))
        .run();
    }
    return feedToken;
  });
}
