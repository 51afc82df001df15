import { describe, expect, it } from 'vitest';

import { catalogue, createTrip } from '../../../test/support/scheduler';
import { Gazetteer } from '../../requests/places/gazetteer';
import { en } from '../messages/en';
import { ko } from '../messages/ko';
import { EMPTY_MEMORY } from './action';
import { parseMessage } from './parse-message';

const LOUVRE_ID = 'paris.louvre-museum';
const context = {
  catalogue,
  gazetteer: new Gazetteer(catalogue.tables),
  trip: createTrip('paris:4 rome:5'),
  today: '2027-01-08',
  memory: EMPTY_MEMORY,
};
const parseActions = (text, overrides = {}) =>
  parseMessage(text, { ...context, ...overrides }).actions;

describe('parseMessage', () => {
  it.each([
    ['the Orsay', 'paris.musee-dorsay'],
    ['eifel tower', 'paris.eiffel-tower'],
    ['루부르', LOUVRE_ID],
    ['포로로마노', 'rome.roman-forum-and-palatine-hill'],
  ])('finds the place named "%s"', (name, placeId) => {
    expect(parseActions(`add ${name}`)).toMatchObject([
      { kind: 'schedule', subjectIds: [placeId] },
    ]);
  });

  it.each([
    ['plan day three', [3]],
    ['둘째 날 짜줘', [2]],
    ['로마 2일차 짜줘', [6]],
    ['plan the last day in paris', [4]],
    ['plan friday', [5]],
    ['5월 9일 짜줘', [7]],
    ['plan days 2-4', [2, 3, 4]],
  ])('finds the days of "%s"', (text, days) => {
    expect(parseActions(text)).toMatchObject([{ kind: 'plan', days }]);
  });

  it('counts "내일" from today during the trip', () => {
    expect(parseActions('내일 짜줘', { today: '2027-05-05' })).toMatchObject([{ days: [4] }]);
  });

  it('does not guess what "tomorrow" means before the trip', () => {
    expect(parseActions('plan tomorrow')).toMatchObject([{ days: [], hasUnknownDay: true }]);
  });

  it('keeps both days of a weekday that occurs twice', () => {
    expect(parseActions('plan tuesday')).toMatchObject([{ dayOptions: [2, 9] }]);
  });

  it("does not read a request's own words as part of a place name", () => {
    expect(
      parseActions('is a metro pass worth the money', { trip: createTrip('naples:2 giverny:1') }),
    ).toMatchObject([{ kind: 'tickets', subjectIds: [] }]);
  });

  it('carries a place from one request to the next in a line', () => {
    expect(parseActions('add the louvre and find lunch near it')).toMatchObject([
      { kind: 'schedule' },
      { kind: 'nearby', subjectIds: [LOUVRE_ID] },
    ]);
  });

  it.each([
    ['add 루브르 to day 3', 'en'],
    ['Louvre 빼줘', 'ko'],
    ['3일차', 'ko'],
  ])('detects the language of "%s"', (text, language) => {
    expect(parseMessage(text, context).language).toBe(language);
  });

  it('finds a famous place in a country that is not on the route', () => {
    expect(parseActions('add big ben')).toMatchObject([{ subjectIds: ['london.big-ben'] }]);
  });

  it.each([
    ['surprise me on day 2', 'plan'],
    ['is there a queue at the louvre', 'booking'],
    ['who designed the louvre?', 'about'],
    ['what is the emergency number?', 'unsupported'],
  ])('guesses the kind of "%s"', (text, kind) => {
    expect(parseActions(text)).toMatchObject([{ kind }]);
  });

  it.each(['stopping at the louvre on day 3', 'we nearly forgot the louvre'])(
    'corrects no real word of "%s" into a keyword',
    text => {
      expect(parseActions(text)).toMatchObject([{ kind: 'schedule', subjectIds: [LOUVRE_ID] }]);
    },
  );

  it('searches by a kind of place', () => {
    expect(parseActions('로마 야경 어디가 좋아?')).toMatchObject([
      { kind: 'nearby', cityIds: ['rome'], placeKinds: ['viewpoint', 'tower'] },
    ]);
  });

  it('does not repeat the last question for a new one that names a city', () => {
    const memory = { ...EMPTY_MEMORY, lastAction: parseActions('do I need a metro pass')[0] };
    expect(parseActions('surprise me in rome', { memory })).toMatchObject([{ kind: 'plan' }]);
  });

  // With a pattern that backtracks exponentially, these never return.
  it.each(['1 ', '수락'])('reads a long repetition of "%s"', unit => {
    expect(parseActions(`${unit.repeat(60)}x`)).toMatchObject([{ kind: 'unknown' }]);
  });

  it.each([en, ko].flatMap(messages => Object.entries(messages.styleChoices)))(
    'reads the choice for %s, "%s", as that style of the day in focus',
    (style, text) => {
      const memory = { ...EMPTY_MEMORY, focus: { ...EMPTY_MEMORY.focus, day: 3 } };
      expect(parseActions(text, { memory })).toMatchObject([
        { kind: 'plan', days: [3], styles: [style] },
      ]);
    },
  );

  it.each([en, ko])('reads back the choices that replies offer (%#)', messages => {
    const memory = { ...EMPTY_MEMORY, focus: { ...EMPTY_MEMORY.focus, subjectId: LOUVRE_ID } };
    const choices = [
      ...messages.placeChoices,
      messages.styleChoices.lighter,
      messages.showChoice,
      ...messages.questionChoices,
    ];

    expect(choices.flatMap(text => parseActions(text, { memory }))).toMatchObject([
      ...['hours', 'directions', 'nearby'].map(kind => ({ kind, subjectIds: [LOUVRE_ID] })),
      ...['plan', 'show', 'cost', 'booking'].map(kind => ({ kind, subjectIds: [] })),
    ]);
  });
});
