import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import type { AppContext } from '../../src/context.js';
import { countRows, runInTransaction } from '../../src/db/database.js';
import { users } from '../../src/db/schema/accounts.js';
import { invites } from '../../src/db/schema/members.js';
import { authorizeMember } from '../../src/services/authorization.js';
import { updateHouseInfo } from '../../src/services/houseInfo.js';
import { insertMembership } from '../../src/services/memberships.js';
import { createProperty } from '../../src/services/properties.js';
import { FJELLRO_HOUSE_INFO, SOLBAKKEN_HOUSE_INFO } from './houseInfo.js';
import { seedUsers, type SeedUsers } from './users.js';
import { seedPhotos } from './photos.js';
import { FJELLRO_STAYS, seedStays, SOLBAKKEN_STAYS } from './stays.js';

/** Fills an empty database with two cabins whose stays surround today's date. */
export async function seedDatabase(context: AppContext): Promise<void> {
  const { db } = context;
  if (countRows(db, users) > 0) return;

  const usersByName = await seedUsers(context);
  const solbakkenId = runInTransaction(db, () => seedSolbakken(context, usersByName));
  const fjellroId = runInTransaction(db, () => seedFjellro(context, usersByName));
  await Promise.all([
    seedPhotos(context, solbakkenId, ['summer', 'autumn', 'night']),
    seedPhotos(context, fjellroId, ['winter']),
  ]);
}

function seedSolbakken(context: AppContext, usersByName: SeedUsers): string {
  const { ingrid, jonas, maja, ole } = usersByName;
  const propertyId = randomUUID();
  createProperty(rewindClock(context, 400), ingrid.id, {
    id: propertyId,
    name: 'Solbakken',
    timezone: 'Europe/Oslo',
  });
  insertMembership(rewindClock(context, 399), { propertyId, userId: jonas.id, role: 'owner' });
  insertMembership(rewindClock(context, 350), { propertyId, userId: maja.id, role: 'maintainer' });
  insertMembership(rewindClock(context, 200), { propertyId, userId: ole.id, role: 'viewer' });
  updateHouseInfo(context, propertyId, SOLBAKKEN_HOUSE_INFO);
  seedStays(context, authorizeMember(context, ingrid.id, propertyId), usersByName, SOLBAKKEN_STAYS);
  seedPendingInvite(rewindClock(context, 2), propertyId, ingrid.id);
  return propertyId;
}

function seedFjellro(context: AppContext, usersByName: SeedUsers): string {
  const { ingrid, maja } = usersByName;
  const propertyId = randomUUID();
  createProperty(rewindClock(context, 90), maja.id, {
    id: propertyId,
    name: 'Fjellro',
    timezone: 'Europe/Oslo',
    bookingWindowMonths: 6,
  });
  insertMembership(context, { propertyId, userId: ingrid.id, role: 'viewer', notices: ['joined'] });
  updateHouseInfo(context, propertyId, FJELLRO_HOUSE_INFO);
  seedStays(context, authorizeMember(context, maja.id, propertyId), usersByName, FJELLRO_STAYS);
  return propertyId;
}

function seedPendingInvite({ db, clock }: AppContext, propertyId: string, invitedBy: string): void {
  db.insert(invites)
    .values({
      id: randomUUID(),
      propertyId,
      email: 'sara@example.com',
      role: 'maintainer',
      status: 'pending',
      invitedBy,
      createdAt: clock.now(),
      sentAt: clock.now(),
    })
    .run();
}

function rewindClock(context: AppContext, dayCount: number): AppContext {
  return { ...context, clock: { now: () => subDays(context.clock.now(), dayCount) } };
}
