import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { updateStay, type Property, type Stay } from '../../src/api/generated';
import { submitSignIn } from '../support/auth';
import { openNextMonth, selectNextMonthRange } from '../support/calendar';
import { getRangeInMonth } from '../support/dates';
import { setAppState } from '../support/device';
import {
  createOwnerWithProperty,
  createTestProperty,
  createTestStay,
  createTestUser,
  deleteTestStay,
  type TestUser,
} from '../support/factories';
import { createFakeGateways, type FakeGateways } from '../support/fakeGateways';
import { fillField, pressButton } from '../support/interactions';
import { setNetworkState } from '../support/network';
import { renderCachedApp } from '../support/offline';
import { createSubscriber, findPushPayload, renderRegisteredApp } from '../support/push';
import { renderApp } from '../support/renderApp';

const NOTE = 'We bring firewood.';
const DATES = getRangeInMonth(3, 10, 12);

function createNotifiedStay(owner: TestUser, property: Property) {
  return createTestStay(owner, property, { ...DATES, note: NOTE });
}

function tapNotification({ push }: FakeGateways, { id, propertyId, startDate }: Stay) {
  push.emitOpen({ propertyId, stayId: id, action: 'created', startDate });
}

test('acceptance check 9: opens the month and the stay that another member edited', async () => {
  const { owner, property, subscriber } = await createSubscriber();
  const { id, version, kind, guestEmail } = await createTestStay(owner, property);
  const { push } = await renderRegisteredApp(subscriber);
  const body = { version, kind, guestEmail, ...DATES, note: NOTE };
  await updateStay({ client: owner.client, path: { id }, body });

  push.emitOpen(await findPushPayload(push.deviceToken.token));

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  const monthTitle = format(parseISO(DATES.startDate), 'LLLL yyyy');
  expect(screen.getByText(monthTitle, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('opens the stay from the background, over another screen', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const gateways = await renderApp({ user: owner });
  await pressButton(/Solbakken/);
  await pressButton('House info');
  setAppState('background');

  tapNotification(gateways, await createNotifiedStay(owner, property));
  setAppState('active');

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('opens the stay at a cold start, although the cached list lacks its property', async () => {
  const { owner } = await createOwnerWithProperty();
  const gateways = await renderCachedApp(owner);
  await screen.unmountAsync();
  const newProperty = await createTestProperty(owner, { name: 'Fjellro' });

  tapNotification(gateways, await createNotifiedStay(owner, newProperty));
  await renderApp({ gateways });

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test("replaces the open calendar with that of the stay's property", async () => {
  const { owner } = await createOwnerWithProperty();
  const stay = await createNotifiedStay(
    owner,
    await createTestProperty(owner, { name: 'Fjellro' }),
  );
  const gateways = await openNextMonth(owner);

  tapNotification(gateways, stay);
  await screen.findByText(NOTE);
  await pressButton('Close');

  expect(await screen.findByText('Fjellro')).toBeOnTheScreen();
});

test('opens the stay after sign-in', async () => {
  const { owner, property } = await createOwnerWithProperty();
  tapNotification(await renderApp(), await createNotifiedStay(owner, property));

  await submitSignIn(owner);

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('returns to the list when the account is no member of the property', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const gateways = createFakeGateways();
  tapNotification(gateways, await createNotifiedStay(owner, property));

  await renderApp({ user: await createTestUser(), gateways });

  expect(await screen.findByText('You no longer have access to that property.')).toBeOnTheScreen();
  expect(await screen.findByText('Your properties')).toBeOnTheScreen();
});

test('says that a deleted stay was removed', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const stay = await createNotifiedStay(owner, property);
  const gateways = await renderCachedApp(owner);
  await deleteTestStay(owner, stay);

  tapNotification(gateways, stay);

  expect(await screen.findByText('This stay was removed')).toBeOnTheScreen();
});

test('says that the app is offline when the stay is not cached', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const gateways = await renderCachedApp(owner);
  setNetworkState('offline');

  tapNotification(gateways, await createNotifiedStay(owner, property));

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

describe('with unsaved input', () => {
  test('keeps the form when the user chooses to keep editing', async () => {
    const { owner, property } = await createOwnerWithProperty();
    const gateways = await openNextMonth(owner);
    await selectNextMonthRange(7, 9);
    await pressButton('Book');
    await fillField('Note', 'Draft');

    tapNotification(gateways, await createNotifiedStay(owner, property));
    await gateways.dialog.pressCancel();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });

  test('opens the stay when the user discards the form', async () => {
    const { owner, property } = await createOwnerWithProperty();
    const gateways = await renderApp({ user: owner });
    await pressButton('Settings');
    await pressButton(/Ingrid Berg/);
    await fillField('Name', 'Draft');

    tapNotification(gateways, await createNotifiedStay(owner, property));
    await gateways.dialog.pressConfirm();

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });
});
