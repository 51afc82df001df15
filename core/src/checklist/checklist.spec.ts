import { expect, it } from 'vitest';

import { geography } from '../../test/geography';
import { applyDrafts, buildTrip, editContext } from '../../test/trip-builders';
import { copyTrip } from '../trip/copy-trip';
import {
  buildTripProfile,
  createItemRemovalEdits,
  createItemUpdateEdits,
  createOwnItemEdit,
  createTemplateItem,
  listChecklistEntries,
} from './checklist';

const buildStops = cityId => [{ cityId, nights: 3 }];

function listTemplateKeys(fields = {}) {
  const profile = buildTripProfile(buildTrip({ stops: buildStops('paris'), ...fields }), geography);
  return listChecklistEntries(profile).map(entry => entry.template?.key);
}

it.each([
  ['ukEta', { stops: buildStops('london') }],
  ['plugAdapter', { stops: buildStops('london') }],
  ['mountainGear', { stops: buildStops('interlaken') }],
  ['winterGear', { startDate: '2027-11-29' }],
  ['childKit', { tripType: 'family' }],
])('suggests %s only for %j', (key, fields) => {
  expect(listTemplateKeys()).not.toContain(key);
  expect(listTemplateKeys(fields)).toContain(key);
});

it('merges the edits of two phones to one template item', () => {
  const { checklist } = applyDrafts(
    buildTrip(),
    ...createItemUpdateEdits(createTemplateItem('cash', 'todo'), { isDone: true }),
    ...createItemRemovalEdits(createTemplateItem('cash', 'todo')),
  );
  expect(checklist).toMatchObject([{ templateKey: 'cash', isDone: true, isDismissed: true }]);
});

it("unticks a copy's items", () => {
  const addition = createOwnItemEdit('packing', 'Tripod');
  const trip = applyDrafts(
    buildTrip(),
    addition,
    ...createItemUpdateEdits(addition.item, { isDone: true }),
  );
  expect(copyTrip(trip, 'Copy', editContext).drafts).toContainEqual(addition);
});
