import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createTemporaryDatabase, dropDatabase, executeSql } from '../../../dev/server/databases';
import { createDevDependencies } from '../../../dev/server/dev-dependencies';
import { createClient, createUser } from '../../../dev/server/test-user';
import { createServer } from '../../src/create-server';
import { Database } from '../../src/database/database';

const TEST_NOW = '2027-01-08T03:00:00Z';

/**
 * Runs the real server on its own database for the enclosing suite.
 * Assign `server.now` to move its clock, which is reset to `TEST_NOW` before each test.
 */
export function setUpTestServer({ environment = {}, dependencies = {}, initialSql } = {}) {
  const server = { now: new Date(TEST_NOW), createUser: () => createUser(server.url) };

  beforeAll(async () => {
    server.databaseUrl = await createTemporaryDatabase();
    if (initialSql) {
      await executeSql(server.databaseUrl, initialSql);
    }
    const clock = { getNow: () => server.now };
    server.app = await createServer({
      ...createDevDependencies({ DATABASE_URL: server.databaseUrl, ...environment }, clock),
      ...dependencies,
    });
    await server.app.listen(0, '127.0.0.1');
    server.url = await server.app.getUrl();
    server.database = server.app.get(Database);
    server.anonymous = createClient(server.url);
  });
  beforeEach(() => {
    server.now = new Date(TEST_NOW);
  });
  afterAll(async () => {
    await server.app?.close();
    await dropDatabase(server.databaseUrl);
  });
  return server;
}
