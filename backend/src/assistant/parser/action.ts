import type { PlaceCategory, PlaceKind } from '@duru/core/catalogue/place';

export type ActionKind =
  | 'plan'
  // Adding, moving and timing a place all put it on a day.
  | 'schedule'
  | 'remove'
  | 'swap'
  | 'clear'
  | 'dayTrip'
  | 'nights'
  | 'addCity'
  | 'removeCity'
  | 'nearby'
  | 'show'
  | 'about'
  | 'hours'
  | 'directions'
  | 'cost'
  // Rail passes, city transit tickets, and when to book.
  | 'pass'
  | 'tickets'
  | 'booking'
  | 'decide'
  | 'help'
  | 'thanks'
  | 'unsupported'
  | 'unknown';

export type DayStyle =
  'lighter' | 'fuller' | 'indoors' | 'children' | 'later' | 'earlier' | 'lessWalking';

/** One request, with its references resolved against the trip. */
export interface Action {
  kind: ActionKind;
  /** Guide place ids, and item ids for the user's own items. */
  subjectIds: string[];
  cityIds: string[];
  days: number[];
  /** The candidates for an ambiguous name. `subjectIds` holds the first of them meanwhile. */
  subjectOptions: string[];
  /** The same for a weekday that occurs more than once. */
  dayOptions: number[];
  /** True when a named day is not in the trip. */
  hasUnknownDay: boolean;
  /** The day that the conversation was about. */
  contextDay: number | null;
  time: string | null;

  // plan
  styles?: DayStyle[];
  /** True when no wording asked for a plan, and the message only named its days. */
  isGuess?: boolean;
  isReplan?: boolean;
  isWholeTrip?: boolean;
  excludesSubjects?: boolean;
  // schedule
  shiftMin?: number;
  // nearby
  category?: PlaceCategory;
  isSnack?: boolean;
  addsResult?: boolean;
  // nearby, and a plan that avoids them
  placeKinds?: PlaceKind[];
  // cost
  asksForSavings?: boolean;
  // nights and addCity
  nights?: number;
  nightChange?: number;
  position?: 'before' | 'after';
}

/** What "that one", "that day" and "there" mean. */
export interface Focus {
  subjectId: string | null;
  day: number | null;
  cityId: string | null;
  /** The places of the last list shown, for "the second one". */
  listedIds: string[];
}

export interface Memory {
  focus: Focus;
  /** A message that only names a day, place, city or time repeats this action with it. */
  lastAction: Action | null;
  /** True when the reply asked for an argument of `lastAction`. */
  isAwaitingAnswer: boolean;
}

export const EMPTY_MEMORY: Memory = {
  focus: { subjectId: null, day: null, cityId: null, listedIds: [] },
  lastAction: null,
  isAwaitingAnswer: false,
};
