import { listMembers, updateMember, type Property, type Role } from '../../src/api/generated';
import type { TestUser } from './factories';

/** Returns the membership of `user`, as `caller` sees it. */
export async function findMembership(caller: TestUser, { id }: Property, user: TestUser) {
  const { data: members } = await listMembers({ client: caller.client, path: { id } });
  return members.find(({ userId }) => userId === user.id);
}

export async function setRole(owner: TestUser, property: Property, user: TestUser, role: Role) {
  const membership = await findMembership(owner, property, user);
  await updateMember({ client: owner.client, path: { id: membership!.id }, body: { role } });
}
