import { startDevServer, type DevServer } from './devServer';

declare global {
  var devServer: DevServer;
}

export default async function globalSetup() {
  globalThis.devServer = await startDevServer();
}
