import { getElement } from '@duru/core/collections';
import type { EditDraft } from '@duru/core/edits/edit';
import { listTripDays } from '@duru/core/trip/days';

import { listSegmentItems, listSegments, type DatedSegment } from '../../scheduling/days/segments';
import { askForDay } from './clarifications';
import { describeDroppedItems } from './describe-items';
import { retimeSegment } from './retime-segment';
import { applyDrafts } from './trip-changes';
import type { Outcome, Turn } from './turn';

export async function swapDays(turn: Turn, days: number[]): Promise<Outcome> {
  const segments = listSegments(turn.trip, { days });
  const [first, second] = segments.filter(segment =>
    segments.some(other => other !== segment && other.stop === segment.stop),
  );
  if (!first || !second) {
    const tripDays = listTripDays(turn.trip);
    const { stop, day } = getElement(tripDays, getElement(days, 0) - 1);
    return askForDay(
      turn,
      turn.messages.daysInOtherCities,
      tripDays.filter(other => other.stop === stop && other.day !== day),
    );
  }

  const listMoves = (from: DatedSegment, { stop, dayOffset }: DatedSegment): EditDraft[] =>
    listSegmentItems(turn.trip, from).map(({ id }) => ({
      type: 'moveScheduleItem',
      itemId: id,
      stopId: stop.id,
      dayOffset,
      beforeItemId: null,
    }));
  const drafts = [...listMoves(first, second), ...listMoves(second, first)];
  if (drafts.length === 0) {
    return { lines: [turn.messages.nothingPlanned(turn.messages.days(days))] };
  }
  const swappedTrip = applyDrafts(turn, turn.trip, drafts);
  const trip = await retimeSegment(turn, await retimeSegment(turn, swappedTrip, first), second);
  return {
    trip,
    lines: [
      turn.messages.daysSwapped(first.day, second.day),
      describeDroppedItems(turn, turn.trip, trip),
    ],
  };
}
