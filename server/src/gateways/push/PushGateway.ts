export type StayChangeAction = 'created' | 'changed' | 'removed';

export interface PushMessage {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  payload: { propertyId: string; stayId: string; action: StayChangeAction; startDate: string };
}

export interface PushGateway {
  /** Rejects if any message could not be submitted. Resolving does not imply delivery. */
  send(messages: PushMessage[]): Promise<void>;
}
