import type { TestServer } from './testServer.js';

export function requestFeed(server: TestServer, { feedUrl }: { feedUrl: string }) {
  return server.anonymous.get(new URL(feedUrl).pathname);
}
