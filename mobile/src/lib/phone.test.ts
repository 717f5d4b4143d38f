import { getPhoneUrl } from './phone';

test.each([
  ['+47 912 34 567', 'tel:+4791234567'],
  ['+49 (0)30 123-456', 'tel:+4930123456'],
  ['(030) 123/456', 'tel:030123456'],
  ['113 or 116 117', 'tel:113'],
])('dials "%s" as %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});
