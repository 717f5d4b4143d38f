import { queryOptions, type DataTag, type UseQueryOptions } from '@tanstack/react-query';
import {
  getAccount,
  getAccountDeletionPreview,
  getCapabilities,
  getProperty,
  getStay,
  listInvites,
  listMembers,
  listProperties,
  listStays,
  type AccountDeletionPreview,
  type GetCapabilitiesResponse,
  type Invite,
  type Member,
  type Property,
  type PropertySummary,
  type Stay,
  type User,
} from './generated';

type QueryKey = readonly (string | number)[];
type ApiQuery<Data> = UseQueryOptions<Data, Error, Data, QueryKey> & {
  queryKey: DataTag<QueryKey, Data, Error>;
};

function defineQuery<Data>(
  queryKey: QueryKey,
  sendRequest: () => Promise<{ data: Data }>,
): ApiQuery<Data> {
  return queryOptions({ queryKey, queryFn: async () => (await sendRequest()).data });
}

/** The prefix of every query key that belongs to one property. */
export function getPropertyKey(propertyId: string): QueryKey {
  return ['property', propertyId];
}

/** The prefix of the query keys of a property's stays, in all years. */
export function getStaysKey(propertyId: string): QueryKey {
  return [...getPropertyKey(propertyId), 'stays'];
}

export const queries = {
  account: (): ApiQuery<User> => defineQuery(['account'], () => getAccount()),

  accountDeletionPreview: (): ApiQuery<AccountDeletionPreview> =>
    defineQuery(['accountDeletionPreview'], () => getAccountDeletionPreview()),

  capabilities: (): ApiQuery<GetCapabilitiesResponse> =>
    defineQuery(['capabilities'], () => getCapabilities()),

  properties: (): ApiQuery<PropertySummary[]> =>
    defineQuery(['properties'], () => listProperties()),

  property: (id: string): ApiQuery<Property> =>
    defineQuery([...getPropertyKey(id), 'detail'], () => getProperty({ path: { id } })),

  members: (id: string): ApiQuery<Member[]> =>
    defineQuery([...getPropertyKey(id), 'members'], () => listMembers({ path: { id } })),

  invites: (propertyId: string): ApiQuery<Invite[]> =>
    defineQuery([...getPropertyKey(propertyId), 'invites'], () =>
      listInvites({ query: { propertyId } }),
    ),

  stay: (propertyId: string, id: string): ApiQuery<Stay> =>
    defineQuery([...getPropertyKey(propertyId), 'stay', id], () => getStay({ path: { id } })),

  /** The stays with a night in `year`. A stay across New Year is in both years. */
  stays: (id: string, year: number): ApiQuery<Stay[]> =>
    defineQuery([...getStaysKey(id), year], () =>
      listStays({ path: { id }, query: { from: `${year}-01-01`, to: `${year + 1}-01-01` } }),
    ),
};
