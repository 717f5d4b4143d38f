import { describe, expect, it } from 'vitest';
import { listStays } from '../../src/services/stayQueries.js';
import { createTestStay } from '../support/factories.js';
import { getSentMessages, registerDevice, setPushEnabled } from '../support/pushRecipients.js';
import { commitWeeks, previewWeeks, setUpRotation } from '../support/rotations.js';

describe('POST /rotations/commit', () => {
  it('books each week for its member', async () => {
    const { server, owner, coOwner, property, request } = await setUpRotation({ weekCount: 2 });

    await commitWeeks(owner, request, await previewWeeks(owner, request)).expect(200);

    expect(listStays(server.db, property.id)).toMatchObject([
      { kind: 'booked', startDate: '2027-07-03', guestUserId: owner.id, guestEmail: owner.email },
      { kind: 'booked', startDate: '2027-07-10', guestUserId: coOwner.id, createdBy: owner.id },
    ]);
  });

  it('returns the new preview and saves nothing if a week was blocked after the preview', async () => {
    const { server, owner, property, request } = await setUpRotation();
    const staleWeeks = await previewWeeks(owner, request);
    const block = createTestStay(server, property);

    const response = await commitWeeks(owner, request, staleWeeks).expect(409);

    const weeks = await previewWeeks(owner, request);
    expect(response.body).toMatchObject({ code: 'rotation_changed', details: { weeks } });
    expect(listStays(server.db, property.id)).toEqual([block]);
  });

  it('sends a member one notification, for the first week', async () => {
    const { server, owner, coOwner, property, request } = await setUpRotation();
    await registerDevice(coOwner, 'device');
    await setPushEnabled(coOwner, property, true);

    await commitWeeks(owner, request, await previewWeeks(owner, request));

    expect(await getSentMessages(server)).toMatchObject([
      { payload: { action: 'created', startDate: '2027-07-03' } },
    ]);
  });
});
