import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDaysToDate, areRangesOverlapping } from '../../src/lib/dateRange.js';
import { listStays } from '../../src/services/stayQueries.js';
import {
  createTestMember,
  createTestProperty,
  createTestStay,
  createTestUser,
} from '../support/factories.js';
import { commitWeeks, previewWeeks } from '../support/rotations.js';
import { startTestServer, type TestServer } from '../support/testServer.js';

const FIRST_DATE = '2027-06-15';

const scenarioArbitrary = fc.record({
  startOffset: fc.nat(60),
  weekCount: fc.integer({ min: 1, max: 52 }),
  memberCount: fc.integer({ min: 1, max: 7 }),
  bookingWindowMonths: fc.constantFrom(3, 6, 9, 12),
  blocks: fc.array(fc.record({ offset: fc.nat(15), nightCount: fc.integer({ min: 1, max: 15 }) })),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type CommittedRotation = Awaited<ReturnType<typeof commitScenario>>;

async function commitScenario(server: TestServer, scenario: Scenario) {
  const { startOffset, weekCount, memberCount, bookingWindowMonths, blocks } = scenario;
  const owner = createTestUser(server);
  const property = createTestProperty(server, owner, { bookingWindowMonths });
  for (const [index, { offset, nightCount }] of blocks.entries()) {
    const startDate = addDaysToDate(FIRST_DATE, index * 30 + offset);
    createTestStay(server, property, { startDate, endDate: addDaysToDate(startDate, nightCount) });
  }
  const request = {
    propertyId: property.id,
    startDate: addDaysToDate(FIRST_DATE, startOffset),
    weekCount,
    userIds: Array.from(
      { length: memberCount },
      () => createTestMember(server, property, 'owner').id,
    ),
  };
  const weeks = await previewWeeks(owner, request);
  await commitWeeks(owner, request, weeks).expect(200);
  return { server, owner, request, weeks, stays: listStays(server.db, property.id) };
}

async function checkRotations(
  assertRotation: (rotation: CommittedRotation) => Promise<void> | void,
) {
  const server = await startTestServer();
  const invariant = fc.asyncProperty(scenarioArbitrary, async (scenario) =>
    assertRotation(await commitScenario(server, scenario)),
  );
  await fc.assert(invariant, { seed: 8601, numRuns: 50 });
}

describe('any committed rotation', () => {
  it('gives the members week counts that differ by at most one', async () => {
    await checkRotations(({ request, stays }) => {
      const weekCounts = request.userIds.map(
        (userId) => stays.filter(({ guestUserId }) => guestUserId === userId).length,
      );

      expect(Math.max(...weekCounts) - Math.min(...weekCounts)).toBeLessThanOrEqual(1);
    });
  });

  it('leaves no two stays overlapping', async () => {
    await checkRotations(({ stays }) => {
      const overlappingStays = stays.filter((stay) =>
        stays.some((other) => other !== stay && areRangesOverlapping(stay, other)),
      );

      expect(overlappingStays).toEqual([]);
    });
  });

  it('adds nothing when it is committed again', async () => {
    await checkRotations(async ({ server, owner, request, weeks, stays }) => {
      await commitWeeks(owner, request, weeks);

      expect(listStays(server.db, request.propertyId)).toEqual(stays);
    });
  });
});
