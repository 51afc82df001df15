import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databases';
import { startServerProcess } from '../../../dev/server/server-process';
import { createUser, getSuccessfulBody } from '../../../dev/server/test-user';
import { HOTEL } from '../../../e2e/support/current-trip';
import { createPlannedTrip, EIFFEL_TOWER, LOUVRE } from '../../../e2e/support/planned-trip';

/** An account with the AI pack, and a planned trip that has an estimate and an invite. */
async function createFixture(apiUrl) {
  const user = await createUser(apiUrl);
  await user.buyPack('ai');
  const { id, title, startDate, travellers } = await createPlannedTrip(user, {
    items: [
      { ...LOUVRE, day: 1, startTime: '09:30', durationMin: 150 },
      { ...EIFFEL_TOWER, day: 1 },
    ],
    bookings: [HOTEL],
  });
  getSuccessfulBody(await user.post(`/v1/trips/${id}/estimates`, { startDate, travellers }));
  const invite = await user.createLink(id, { kind: 'edit' });
  return {
    apiUrl,
    accountId: user.accountId,
    token: user.token,
    tripId: id,
    tripTitle: title,
    inviteToken: invite.token,
  };
}

export async function startSeededServer() {
  const databaseUrl = await createTemporaryDatabase();
  const server = await startServerProcess({
    PORT: '0',
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'error',
  });
  return {
    fixture: await createFixture(server.url),
    async stopServer() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
