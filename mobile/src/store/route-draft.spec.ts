import { describe, expect, it } from 'vitest';

import { RouteDraft } from './route-draft';

const PARIS = { id: 'paris', usualNights: 4 };
const ROME = { id: 'rome', usualNights: 3 };
const createDraft = nightCounts =>
  new RouteDraft(
    nightCounts.map((nights, index) => ({ id: `stop-${index}`, cityId: 'nice', nights })),
  );
const listNights = draft => draft.state.getState().stops.map(stop => stop.nights);

describe('RouteDraft', () => {
  it('lets a city come twice', () => {
    const draft = createDraft([]);
    [PARIS, ROME, PARIS].forEach(city => draft.appendCity(city));
    expect(draft.state.getState().stops.map(stop => stop.cityId)).toEqual([
      'paris',
      'rome',
      'paris',
    ]);
  });

  it('rejects the same city twice in a row', () => {
    const draft = createDraft([]);
    draft.appendCity(PARIS);
    expect(draft.appendCity(PARIS)).toBe('already_last_stop');
  });

  it('shortens a new stop to the nights that are left', () => {
    const draft = createDraft([14, 14, 14, 14, 2]);
    draft.appendCity(PARIS);
    expect(listNights(draft)).toEqual([14, 14, 14, 14, 2, 2]);
  });

  it('rejects a 21st stop', () => {
    expect(createDraft(Array(20).fill(1)).appendCity(PARIS)).toBe('too_many_stops');
  });

  it('rejects a 61st night', () => {
    const draft = createDraft(Array(6).fill(10));
    expect(draft.setNights('stop-0', 11)).toBe('too_many_nights');
    expect(draft.appendCity(PARIS)).toBe('too_many_nights');
    expect(listNights(draft)).toEqual(Array(6).fill(10));
  });

  it('undoes one change at a time', () => {
    const draft = createDraft([1, 2, 3]);
    draft.moveStop(0, 2);
    draft.removeStop('stop-1');
    draft.undoChange();
    expect(listNights(draft)).toEqual([2, 3, 1]);
    draft.undoChange();
    expect(listNights(draft)).toEqual([1, 2, 3]);
  });
});
