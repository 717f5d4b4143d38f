import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { definePreparedQuery, type Database } from '../db/database.js';
import { memberships } from '../db/schema/members.js';
import { properties } from '../db/schema/properties.js';
import { requireFound } from '../lib/apiError.js';
import { getFeedUrl } from '../lib/feedLink.js';
import type { Property, PropertySummary } from '../schemas/properties.js';
import type { PropertyAccess } from './authorization.js';
import { listEmergencyContacts } from './houseInfo.js';
import { findCoverPhoto, listPhotos } from './photoQueries.js';

const membershipColumns = {
  role: memberships.role,
  pushEnabled: memberships.pushEnabled,
  notices: memberships.notices,
};

const getSummariesQuery = definePreparedQuery((db) =>
  db
    .select({
      id: properties.id,
      name: properties.name,
      timezone: properties.timezone,
      ...membershipColumns,
    })
    .from(memberships)
    .innerJoin(properties, eq(properties.id, memberships.propertyId))
    .where(eq(memberships.userId, sql.placeholder('userId')))
    .orderBy(memberships.joinedAt, properties.name)
    .prepare(),
);

const getPropertyQuery = definePreparedQuery((db) =>
  db
    .select({ ...getTableColumns(properties), ...membershipColumns })
    .from(memberships)
    .innerJoin(properties, eq(properties.id, memberships.propertyId))
    .where(eq(memberships.id, sql.placeholder('membershipId')))
    .prepare(),
);

/** Returns the user's properties in the order in which the user joined them. */
export function listProperties(db: Database, userId: string): PropertySummary[] {
  return getSummariesQuery(db)
    .all({ userId })
    .map((summary) => ({ ...summary, coverPhoto: findCoverPhoto(db, summary.id) }));
}

export function getProperty({ db, config }: AppContext, access: PropertyAccess): Property {
  const { propertyId, membershipId, permissions, today, bookingWindowEndDate } = access;
  const { feedToken, updatedAt, ...fields } = requireFound(
    getPropertyQuery(db).get({ membershipId }),
  );
  return {
    ...fields,
    updatedAt: updatedAt.toISOString(),
    emergencyContacts: listEmergencyContacts(db, propertyId),
    photos: listPhotos(db, propertyId),
    feedUrl: getFeedUrl(config.publicUrl, feedToken),
    permissions,
    today,
    bookingWindowEndDate,
  };
}
