import { waitFor } from '@testing-library/react-native';
import { updateNotifications } from '../../src/api/generated';
import type { PushPermission } from '../../src/gateways/PushGateway';
import { addMember, createOwnerWithProperty, type TestUser } from './factories';
import { createFakeGateways } from './fakeGateways';
import { listPushMessages } from './outbox';
import { renderApp } from './renderApp';

/** Creates an owner, a property, and a viewer of it who has push enabled. */
export async function createSubscriber() {
  const { owner, property } = await createOwnerWithProperty();
  const subscriber = await addMember(owner, property, 'viewer');
  await enablePush(subscriber, property.id);
  return { owner, property, subscriber };
}

async function enablePush({ client }: TestUser, propertyId: string) {
  await updateNotifications({ client, path: { id: propertyId }, body: { pushEnabled: true } });
}

export function renderWithPermission(user: TestUser, permission: PushPermission) {
  const gateways = createFakeGateways();
  gateways.push.permission = permission;
  return renderApp({ user, gateways });
}

/** Starts the app with the permission granted, and waits until its token is registered. */
export async function renderRegisteredApp(user: TestUser) {
  const gateways = await renderWithPermission(user, 'granted');
  await waitFor(() => expect(gateways.push.registrations).toHaveLength(1));
  return gateways;
}

/** Waits for the only notification to `deviceToken` and returns its payload. */
export function findPushPayload(deviceToken: string) {
  return waitFor(async () => {
    const messages = await listPushMessages(deviceToken);
    expect(messages).toHaveLength(1);
    return messages[0]!.payload;
  });
}
