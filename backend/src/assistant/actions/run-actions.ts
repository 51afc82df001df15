import { getCityIdOfPlace } from '@duru/core/catalogue/place';
import { EditRejectedError } from '@duru/core/edits/rejection';
import { LIMITS } from '@duru/core/limits';
import type { TripContent } from '@duru/core/trip/trip';

import type { Action, ActionKind, Focus, Memory } from '../parser/action';
import { listSubjects } from '../subjects/subject';
import { answerBooking } from './booking-answers';
import { findClarification } from './clarifications';
import { answerDirections } from './directions-answers';
import { removePlace, schedulePlace } from './edit-places';
import { addCity, changeNights, removeCity } from './edit-route';
import { findNearby } from './find-nearby';
import { answerUnknown, listExamples, showSchedule } from './general-answers';
import { answerCost, answerPass, answerTickets } from './money-answers';
import { answerHours, describePlace } from './place-answers';
import { planDayTrip } from './plan-day-trip';
import { clearDays, planDays } from './plan-days';
import { runSwap } from './swap';
import type { Handler, Outcome, Turn } from './turn';

/** Bounds the scheduler runs that one message can cause. */
const MAX_ACTIONS = 6;

const HANDLERS: Record<ActionKind, Handler> = {
  plan: planDays,
  schedule: schedulePlace,
  remove: removePlace,
  swap: runSwap,
  clear: clearDays,
  dayTrip: planDayTrip,
  nights: changeNights,
  addCity,
  removeCity,
  nearby: findNearby,
  show: showSchedule,
  about: describePlace,
  hours: answerHours,
  directions: answerDirections,
  cost: answerCost,
  pass: answerPass,
  booking: answerBooking,
  tickets: answerTickets,
  decide: ({ messages }) => ({ lines: [messages.useButtons] }),
  help: turn => ({
    lines: [turn.messages.greeting, turn.messages.abilities],
    choices: listExamples(turn),
  }),
  thanks: ({ messages }) => ({ lines: [messages.welcome] }),
  unsupported: turn => ({
    lines: [turn.messages.unsupported, turn.messages.abilities],
    choices: listExamples(turn),
  }),
  unknown: answerUnknown,
};

/** These handlers take one place or city, so an action that lists several runs once for each. */
function expandAction(action: Action, { stops }: TripContent): Action[] {
  const { kind, subjectIds, subjectOptions, cityIds } = action;
  if (['schedule', 'remove', 'hours', 'about'].includes(kind) && subjectIds.length > 1) {
    return subjectIds.map(id => ({
      ...action,
      subjectIds: [id],
      subjectOptions: subjectOptions.includes(id) ? subjectOptions : [],
    }));
  }
  const newCityIds = cityIds.filter(id => !stops.some(({ cityId }) => cityId === id));
  const listedCityIds = kind === 'addCity' ? newCityIds : cityIds;
  return ['addCity', 'nights'].includes(kind) && listedCityIds.length > 1
    ? listedCityIds.map(id => ({ ...action, cityIds: [id] }))
    : [action];
}

async function runAction(turn: Turn, action: Action): Promise<Outcome> {
  const cityIds = [...action.subjectIds, ...action.subjectOptions].map(getCityIdOfPlace);
  const subjects =
    action.subjectIds.length > 0 ? listSubjects(turn.trip, turn.tools.catalogue, cityIds) : [];
  const findSubjects = (ids: string[]) =>
    ids.flatMap(id => subjects.find(subject => subject.id === id) ?? []);
  const clarification = findClarification(turn, action, findSubjects(action.subjectOptions));
  try {
    return (
      clarification ?? (await HANDLERS[action.kind](turn, action, findSubjects(action.subjectIds)))
    );
  } catch (error) {
    if (error instanceof EditRejectedError) {
      return { lines: [turn.messages.overLimit(LIMITS)] };
    }
    throw error;
  }
}

/** Runs `actions` in order, each on the trip that the one before it proposed. */
export async function runActions(turn: Turn, actions: Action[], focus: Focus) {
  const expandedActions = actions.flatMap(action => expandAction(action, turn.trip));
  const memory: Memory = { focus, lastAction: null, isAwaitingAnswer: false };
  const paragraphs: string[] = [];
  let choices: string[] = [];
  let { trip } = turn;

  for (const action of expandedActions.slice(0, MAX_ACTIONS)) {
    const outcome = await runAction({ ...turn, trip }, action);
    trip = outcome.trip ?? trip;
    paragraphs.push(outcome.lines.filter(Boolean).join('\n'));
    // The first open question keeps the choices, whatever follows it.
    if (!memory.isAwaitingAnswer) {
      choices = [...new Set(outcome.choices)];
      memory.focus = { ...memory.focus, ...outcome.focus };
      memory.lastAction = action;
      memory.isAwaitingAnswer = outcome.isQuestion ?? false;
    }
  }
  if (expandedActions.length > MAX_ACTIONS) {
    paragraphs.push(turn.messages.tooManyRequests(MAX_ACTIONS));
  }
  return { trip, paragraphs: [...new Set(paragraphs)], choices, memory };
}
