import type { Stay } from '../api/generated';
import { getPropertyStatus } from './propertyStatus';

const TODAY = '2027-07-10';
const USER_ID = 'user';

function createStay(fields: Partial<Stay>) {
  return { kind: 'booked', startDate: TODAY, guestUserId: 'other', ...fields } as Stay;
}

test("prefers the user's next stay to another guest's current stay", () => {
  const ownStay = createStay({ guestUserId: USER_ID, startDate: '2027-07-16' });
  expect(getPropertyStatus([createStay({}), ownStay], USER_ID, TODAY)).toEqual({
    kind: 'ownNextStay',
    stay: ownStay,
  });
});

test("treats the user's stay as current from its first night", () => {
  const stays = [createStay({ guestUserId: USER_ID })];
  expect(getPropertyStatus(stays, USER_ID, TODAY).kind).toBe('ownCurrentStay');
});

test.each(['booked', 'blocked'] as const)('reports a %s stay in progress', (kind) => {
  expect(getPropertyStatus([createStay({ kind })], USER_ID, TODAY).kind).toBe(kind);
});

test("is free when another guest's stay starts tomorrow", () => {
  const stays = [createStay({ startDate: '2027-07-11' })];
  expect(getPropertyStatus(stays, USER_ID, TODAY)).toEqual({ kind: 'free' });
});
