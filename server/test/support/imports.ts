import type { ImportResult } from '../../src/schemas/imports.js';
import type { TestUser } from './factories.js';

export function uploadCalendar(
  action: 'preview' | 'commit',
  user: TestUser,
  property: { id: string },
  file: string | Buffer,
) {
  return user.api
    .post(`/imports/${action}`)
    .field('propertyId', property.id)
    .attach('file', Buffer.from(file), 'calendar.ics');
}

export async function commitCalendar(
  user: TestUser,
  property: { id: string },
  file: string | Buffer,
) {
  const response = await uploadCalendar('commit', user, property, file).expect(200);
  return response.body as ImportResult;
}
