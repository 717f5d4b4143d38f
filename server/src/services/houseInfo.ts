import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { definePreparedQuery, runInTransaction, type Database } from '../db/database.js';
import { emergencyContacts, properties } from '../db/schema/properties.js';
import { ApiError } from '../lib/apiError.js';
import type {
  EmergencyContact,
  EmergencyContactInput,
  UpdateHouseInfoRequest,
} from '../schemas/houseInfo.js';

const getEmergencyContactsQuery = definePreparedQuery((db) => {
  const { id, label, phone, note } = emergencyContacts;
  return db
    .select({ id, label, phone, note })
    .from(emergencyContacts)
    .where(eq(emergencyContacts.propertyId, sql.placeholder('propertyId')))
    .orderBy(emergencyContacts.order)
    .prepare();
});

export function listEmergencyContacts(db: Database, propertyId: string): EmergencyContact[] {
  return getEmergencyContactsQuery(db).all({ propertyId });
}

export function updateHouseInfo(
  { db, clock }: AppContext,
  propertyId: string,
  { version, emergencyContacts: contacts, ...changedFields }: UpdateHouseInfoRequest,
): void {
  runInTransaction(db, () => {
    const { changes } = db
      .update(properties)
      .set({ ...changedFields, version: version + 1, updatedAt: clock.now() })
      .where(and(eq(properties.id, propertyId), eq(properties.version, version)))
      .run();
    if (changes === 0) {
      throw new ApiError(
        'version_conflict',
        `version (${version}) is not the property's current version`,
      );
    }
    if (contacts) replaceEmergencyContacts(db, propertyId, contacts);
  });
}

function replaceEmergencyContacts(
  db: Database,
  propertyId: string,
  contacts: EmergencyContactInput[],
): void {
  db.delete(emergencyContacts).where(eq(emergencyContacts.propertyId, propertyId)).run();
  if (contacts.length === 0) return;
  db.insert(emergencyContacts)
    .values(contacts.map((contact, order) => ({ ...contact, id: randomUUID(), propertyId, order })))
    .run();
}
