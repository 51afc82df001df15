import type { Geography } from '../catalogue/geography';
import type { EditDraft } from '../edits/edit';
import { createDerivedId, createId } from '../ids';
import { getMonth, getSeason } from '../time/dates';
import type { ChecklistItem, ChecklistKind } from '../trip/checklist-item';
import { getEndDate } from '../trip/days';
import type { TripContent } from '../trip/trip';
import { TEMPLATES, type Template, type TemplateKey, type TripProfile } from './templates';

// A template item is stored only once it is ticked or dismissed, so the list follows the route.

export interface ChecklistEntry {
  item: ChecklistItem;
  /** Null for a user's own item. */
  template: { key: TemplateKey; url?: string } | null;
}

export function buildTripProfile(
  trip: TripContent,
  { getCity, findCountry }: Geography,
): TripProfile {
  const cities = trip.stops.map(stop => getCity(stop.cityId));
  const endDate = getEndDate(trip);
  const seasons = [trip.season, endDate ? getSeason(getMonth(endDate)) : null];
  return {
    trip,
    cities,
    countries: cities.flatMap(city => findCountry(city.country) ?? []),
    seasons: seasons.filter(season => season !== null),
  };
}

/** Its id is the same on every phone. */
export function createTemplateItem(templateKey: string, kind: ChecklistKind): ChecklistItem {
  const id = createDerivedId(`checklist:${templateKey}`);
  return { id, kind, templateKey, title: '', isDone: false, isDismissed: false };
}

export function findTemplateItem(
  { checklist }: TripContent,
  templateKey: string,
): ChecklistItem | undefined {
  return checklist.find(item => item.templateKey === templateKey);
}

/** The users' own items, newest first, and then the relevant templates, dismissed ones included. */
export function listChecklistEntries(profile: TripProfile): ChecklistEntry[] {
  const ownEntries = profile.trip.checklist
    .filter(item => item.templateKey === null)
    .map(item => ({ item, template: null }));
  const templateEntries = (Object.entries(TEMPLATES) as [TemplateKey, Template][])
    .filter(([, { isRelevant }]) => isRelevant?.(profile) ?? true)
    .map(([key, { kind, url }]) => ({
      item: findTemplateItem(profile.trip, key) ?? createTemplateItem(key, kind),
      template: { key, url },
    }));
  return [...ownEntries.reverse(), ...templateEntries];
}

export function createOwnItemEdit(kind: ChecklistKind, title: string): EditDraft {
  const item = {
    id: createId(),
    kind,
    templateKey: null,
    title,
    isDone: false,
    isDismissed: false,
  };
  return { type: 'addChecklistItem', item };
}

export function createItemUpdateEdits(
  item: ChecklistItem,
  changes: Partial<Pick<ChecklistItem, 'isDone' | 'isDismissed'>>,
): EditDraft[] {
  const update: EditDraft = { type: 'updateChecklistItem', itemId: item.id, changes };
  return item.templateKey ? [{ type: 'addChecklistItem', item }, update] : [update];
}

export function createItemRemovalEdits(item: ChecklistItem): EditDraft[] {
  return item.templateKey
    ? createItemUpdateEdits(item, { isDismissed: true })
    : [{ type: 'removeChecklistItem', itemId: item.id }];
}
