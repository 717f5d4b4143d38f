export default async function globalTeardown() {
  await globalThis.devServer.stop();
}
