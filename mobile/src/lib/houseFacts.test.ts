import { createInstance } from 'i18next';
import { addAmenity, getAmenityLabel, getHeatingLabel } from './houseFacts';

const house = { amenities: { wifi: 'WLAN' }, heatingKinds: { wood: 'Holz' } };
const i18n = createInstance();
void i18n.init({ lng: 'de', resources: { de: { translation: { house } } }, initAsync: false });
const { t } = i18n;

test('translates a suggested amenity', () => {
  expect(getAmenityLabel('Wi-Fi', t)).toBe('WLAN');
});

test('translates a suggested heating kind', () => {
  expect(getHeatingLabel('Wood', t)).toBe('Holz');
});

test('shows a custom amenity as it was typed', () => {
  expect(getAmenityLabel('Kajak', t)).toBe('Kajak');
});

test('stores a typed translation as its suggestion', () => {
  expect(addAmenity([], ' wlan ', t)).toEqual(['Wi-Fi']);
});

test.each(['kajak', ' '])('ignores the duplicate or blank amenity "%s"', (text) => {
  expect(addAmenity(['Kajak'], text, t)).toEqual(['Kajak']);
});
