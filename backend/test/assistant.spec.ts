import { MAX_STORED_EXCHANGES } from '@duru/core/api/assistant';
import { createId } from '@duru/core/ids';
import { beforeAll, describe, expect, it } from 'vitest';

import { getSuccessfulBody } from '../../dev/server/test-user';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
const LOUVRE = { title: 'Louvre Museum', placeId: 'paris.louvre-museum' };
const ORSAY = { title: "Musée d'Orsay", placeId: 'paris.musee-dorsay' };
let user;

beforeAll(async () => {
  user = await server.createUser();
  await user.buyPack('ai');
});

/** Paris from Monday 3 May, Interlaken from day 4, and Rome from day 6 to day 10. */
async function startChat(items = []) {
  const { id } = await user.createTrip({ startDate: '2027-05-03' });
  if (items.length > 0) {
    await user.postEdits(
      id,
      items.map(item => ({ type: 'addScheduleItem', item: { id: createId(), ...item } })),
    );
  }
  const path = `/v1/trips/${id}/assistant`;
  const sendMessage = async text => getSuccessfulBody(await user.post(path, { text }));

  /** Posts the proposed edits as they are, and returns the trip. */
  async function acceptReply(text) {
    const { proposal } = await sendMessage(text);
    const { version } = await user.getTrip(id);
    getSuccessfulBody(await user.post(`/v1/trips/${id}/edits`, { version, edits: proposal.edits }));
    return user.getTrip(id);
  }
  return { id, path, sendMessage, acceptReply };
}

const listPlaceIds = (trip, day) =>
  trip.schedule.flatMap(item => (item.day === day && item.placeId) || []);

describe('access', () => {
  it('refuses a holder of only the Self Pack', async () => {
    const other = await server.createUser();
    await other.buyPack('self');
    const { id } = await other.createTrip();

    const response = await other.post(`/v1/trips/${id}/assistant`, { text: 'plan day 2' });

    expect(response).toMatchObject({ status: 402, body: { code: 'pack_required' } });
  });

  it("answers 404 for another account's trip", async () => {
    const { path } = await startChat();
    expect((await (await server.createUser()).post(path, { text: 'hi' })).status).toBe(404);
  });

  it.each([{}, { text: ' ' }, { text: 'a'.repeat(1001) }])(
    'refuses a bad body (%#)',
    async body => {
      expect((await user.post((await startChat()).path, body)).status).toBe(400);
    },
  );
});

describe('proposals', () => {
  it('leaves the trip unchanged', async () => {
    const chat = await startChat();
    const tripBefore = await user.getTrip(chat.id);

    expect((await chat.sendMessage('plan day 2')).proposal.edits).not.toEqual([]);
    expect(await user.getTrip(chat.id)).toEqual(tripBefore);
  });

  it('makes a planned day lighter without adding a place', async () => {
    const chat = await startChat();
    const before = listPlaceIds(await chat.acceptReply('plan day 3'), 3);
    const after = listPlaceIds(await chat.acceptReply('make it lighter'), 3);

    expect(after.length).toBeLessThan(before.length);
    expect(before).toEqual(expect.arrayContaining(after));
  });

  it('cuts the travel time of a planned day', async () => {
    const chat = await startChat();
    await chat.acceptReply('plan day 3');
    const [change] = (await chat.sendMessage('less walking please')).proposal.days;

    expect(change.travelMinAfter).toBeLessThan(change.travelMinBefore);
  });

  it('starts a day at the time asked for', async () => {
    const { schedule } = await (await startChat()).acceptReply('3일차 11시부터 시작');
    expect(schedule[0].startTime >= '11:00').toBe(true);
  });

  it('finds a time for a place added to a full day', async () => {
    const chat = await startChat();
    await chat.acceptReply('plan day 3');
    const { schedule } = await chat.acceptReply('add marmottan');

    expect(schedule.find(({ title }) => title.includes('Marmottan'))).toMatchObject({
      day: 3,
      startTime: expect.any(String),
    });
  });

  it('offers open days instead of a closed one', async () => {
    const chat = await startChat();
    const answer = await chat.sendMessage('add the louvre on tuesday');

    expect(answer).toMatchObject({ proposal: null, reply: expect.stringContaining('is closed') });
    expect(listPlaceIds(await chat.acceptReply(answer.choices[1]), 3)).toEqual([LOUVRE.placeId]);
  });

  it('warns when a swap of days puts a place on its closing day', async () => {
    const chat = await startChat([{ ...LOUVRE, day: 3 }]);
    expect((await chat.sendMessage('swap day 2 and 3')).reply).toContain('Louvre Museum is closed');
  });

  it('moves an item that the user typed, instead of adding its place again', async () => {
    const chat = await startChat([{ title: 'Louvre', day: 1 }]);
    const { schedule } = await chat.acceptReply('루브르 3일차 오후 2시로 옮겨줘');

    expect(schedule).toMatchObject([{ title: 'Louvre', day: 3, startTime: '14:00' }]);
  });

  it('swaps the order of two places on one day', async () => {
    const chat = await startChat([
      { ...LOUVRE, day: 3 },
      { ...ORSAY, day: 3 },
    ]);
    expect(listPlaceIds(await chat.acceptReply('swap the louvre and the orsay'), 3)).toEqual([
      ORSAY.placeId,
      LOUVRE.placeId,
    ]);
  });

  it('adds the second place of a list', async () => {
    const chat = await startChat();
    const { reply } = await chat.sendMessage('lunch near the colosseum');
    const { schedule } = await chat.acceptReply('add the second one');

    expect(reply).toContain(`2. ${schedule[0].title}`);
  });

  it('adds a city where the detour is least', async () => {
    const { stops } = await (await startChat()).acceptReply('add florence for 2 nights');
    expect(stops[2]).toMatchObject({ cityId: 'florence', nights: 2 });
  });

  it('plans a day that the same message adds', async () => {
    const trip = await (await startChat()).acceptReply('add 2 nights in rome and plan rome');
    expect(listPlaceIds(trip, 11)).not.toEqual([]);
  });

  it('explains a limit instead of breaking it', async () => {
    const answer = await (await startChat()).sendMessage('add 20 nights in rome');
    expect(answer).toMatchObject({
      proposal: null,
      reply: expect.stringContaining('1 to 14 nights'),
    });
  });
});

describe('questions', () => {
  it('says that an always-open sight is open 24 hours', async () => {
    const { id } = await user.createTrip({ stops: [{ cityId: 'budapest', nights: 2 }] });

    const { body } = await user.post(`/v1/trips/${id}/assistant`, {
      text: 'when is buda castle open?',
    });

    expect(body.reply).toContain('24 hours');
  });

  it.each([
    ['when is the louvre open?', /Tue: closed/],
    ['루브르 화요일에 열어?', /5월 4일.*휴무/],
    ['how do I get from the louvre to the arc de triomphe', /Metro .*Étoile/],
    ['파리에서 인터라켄 어떻게 가?', /기차: 파리 → /],
    ['how much will it cost', /[\d,]{9} won for 2 travellers/],
    ['is a eurail pass worth it', /tickets.* [\d,]+ won/i],
    ['when should I book', /Flights: from 2 Feb/],
    ['파리 교통권 사야 돼?', /^파리: /],
    ['book me a hotel', /can't/],
    ['plan day 40', /trip's 10 days/],
    ['add the statue of liberty', /couldn't find that place/],
  ])('answers "%s" without a proposal', async (text, expectedReply) => {
    const answer = await (await startChat()).sendMessage(text);
    expect(answer).toMatchObject({ reply: expect.stringMatching(expectedReply), proposal: null });
  });
});

describe('history', () => {
  it('keeps only the latest exchanges', async () => {
    const chat = await startChat();
    for (let index = 0; index <= MAX_STORED_EXCHANGES; index++) {
      await chat.sendMessage(`hello ${index}`);
    }
    const { exchanges } = (await user.get(chat.path)).body;

    expect(exchanges).toHaveLength(MAX_STORED_EXCHANGES);
    expect(exchanges[0].text).toBe('hello 1');
  });

  it('is private to each member', async () => {
    const chat = await startChat();
    await chat.sendMessage('hello');
    const companion = await server.createUser();
    await companion.buyPack('ai');
    const { link } = (await user.post(`/v1/trips/${chat.id}/links`, { kind: 'edit' })).body;
    await companion.post(`/v1/invites/${link.token}/accept`);

    expect((await companion.get(chat.path)).body).toEqual({ exchanges: [] });
  });

  it('answers 404 to a decision on an exchange without a proposal', async () => {
    const chat = await startChat();
    const { id } = await chat.sendMessage('hello');

    expect(
      (await user.sendRequest('PUT', `${chat.path}/${id}/decision`, { status: 'rejected' })).status,
    ).toBe(404);
  });
});

describe('follow-up questions and dislikes', () => {
  it('answers "얼마야?" after a journey with its fare', async () => {
    const { sendMessage } = await startChat();
    await sendMessage('파리에서 인터라켄 어떻게 가?');

    expect((await sendMessage('얼마야?')).reply).toMatch(/미리 예매하면 1인 [\d,]+원/);
  });

  it('replans a city without a kind of place that the traveller dislikes', async () => {
    const { acceptReply } = await startChat();
    const hasLouvre = trip => trip.schedule.some(({ placeId }) => placeId === LOUVRE.placeId);

    expect(hasLouvre(await acceptReply('plan paris'))).toBe(true);
    expect(hasLouvre(await acceptReply("we don't like museums"))).toBe(false);
  });
});

describe('a day that the trip no longer has', () => {
  it.each(['plan day 9', 'clear day 9', 'swap day 8 and 9', 'day trip on day 9'])(
    'asks for another day for "%s"',
    async request => {
      const { reply } = await (await startChat()).sendMessage(`remove rome, then ${request}`);
      expect(reply).toContain("isn't one of your trip's 6 days");
    },
  );
});

describe('a remark about a day that no wording explains', () => {
  const REMARK = 'day 3 is something of an odyssey';

  it('offers changes when the day has a plan', async () => {
    const chat = await startChat([
      { ...LOUVRE, day: 3 },
      { ...ORSAY, day: 3 },
    ]);

    expect(await chat.sendMessage(REMARK)).toMatchObject({
      proposal: null,
      choices: expect.arrayContaining(['Make it lighter', 'Less walking']),
    });
  });

  it('plans the day when it is empty', async () => {
    const { proposal } = await (await startChat()).sendMessage(REMARK);
    expect(proposal.days).toMatchObject([{ day: 3 }]);
  });
});
