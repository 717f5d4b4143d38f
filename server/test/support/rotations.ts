import type { PreviewRotationRequest, RotationWeek } from '../../src/schemas/rotations.js';
import { createTestMember, setUpProperty, type TestUser } from './factories.js';

/** Sets up two owners and a request for three weeks from Saturday 3 July 2027. */
export async function setUpRotation(fields: Partial<PreviewRotationRequest> = {}) {
  const { server, owner, property } = await setUpProperty();
  const coOwner = createTestMember(server, property, 'owner');
  const request = {
    propertyId: property.id,
    startDate: '2027-07-03',
    weekCount: 3,
    userIds: [owner.id, coOwner.id],
    ...fields,
  };
  return { server, owner, coOwner, property, request };
}

export async function previewWeeks(user: TestUser, request: PreviewRotationRequest) {
  const response = await user.api.post('/rotations/preview').send(request).expect(200);
  return response.body.weeks as RotationWeek[];
}

export function commitWeeks(
  user: TestUser,
  request: PreviewRotationRequest,
  expectedWeeks: RotationWeek[],
) {
  return user.api.post('/rotations/commit').send({ ...request, expectedWeeks });
}
