import { tsImport } from 'tsx/esm/api';

export default async function startServer() {
  // The dev tooling is TypeScript with `import.meta`, which Jest's own loader cannot run.
  const { startSeededServer } = await tsImport('./seeded-server.mts', import.meta.url);
  const { fixture, stopServer } = await startSeededServer();
  process.env.SERVER_FIXTURE = JSON.stringify(fixture);
  globalThis.stopServer = stopServer;
}
