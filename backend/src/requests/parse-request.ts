import { LIMITS } from '@duru/core/limits';
import type { Rates } from '@duru/core/money/money';
import {
  MAX_STATED_NIGHTS,
  MAX_STATED_TRAVELLERS,
  type Conditions,
} from '@duru/core/requests/conditions';
import { DEFAULT_TRAVELLERS } from '@duru/core/trip/new-trip';

import { extractTiming } from './dates/extract-timing';
import { extractBudget, type Budget } from './extract-budget';
import { extractNights } from './extract-nights';
import { findInterests } from './find-interests';
import { countTravellers, extractParty } from './party/extract-party';
import { extractPlaces } from './places/extract-places';
import type { Gazetteer } from './places/gazetteer';
import { listDestinationWords } from './places/unknown-destination';
import { describesTrip, isOutOfScope } from './scope';
import { normalizeRequest } from './text/normalize-request';
import { replaceNumberWords } from './text/number-words';
import { correctRequestKeywords } from './text/request-keywords';
import { Scanner } from './text/scanner';

interface ParserContext {
  gazetteer: Gazetteer;
  /** The date in Korea, from which relative dates count. */
  today: string;
  rates: Rates;
}

function getTotalBudget(
  budget: Budget,
  travellers: number | null,
  nights: number | null,
): number | null {
  if (budget.isPerDay && nights === null) {
    return null;
  }
  const personCount = budget.isPerPerson ? (travellers ?? DEFAULT_TRAVELLERS) : 1;
  const dayCount = budget.isPerDay ? (nights ?? 0) + 1 : 1;
  return Math.min(Math.round(budget.amountKrw * personCount * dayCount), LIMITS.priceKrw);
}

function limitValue(value: number | null, maxValue: number): number | null {
  return value === null ? null : Math.min(value, maxValue);
}

function readConditions(text: string, { gazetteer, today, rates }: ParserContext) {
  const places = extractPlaces(text, gazetteer);

  // Each extractor removes what it reads, so the least ambiguous wordings go first.
  const scanner = new Scanner(replaceNumberWords(places.remainingText));
  const budget = extractBudget(scanner, rates);
  const party = extractParty(scanner);
  const timing = extractTiming(scanner, text, today);
  const travellers = limitValue(countTravellers(scanner, party), MAX_STATED_TRAVELLERS);
  const nights = limitValue(timing.nights ?? extractNights(scanner), MAX_STATED_NIGHTS);

  const conditions = {
    ...places.conditions,
    ...timing,
    nights,
    tripType: party.tripType,
    travellers,
    budgetKrw: budget && getTotalBudget(budget, travellers, nights),
    interests: findInterests(text),
  };
  return { conditions, places };
}

/** Reads a one-line trip request in English, Korean or both. */
export function parseRequestText(request: string, context: ParserContext): Conditions {
  const text = correctRequestKeywords(normalizeRequest(request));
  const { conditions, places } = readConditions(text, context);
  const hasUnknownDestination =
    !places.namesEurope &&
    listDestinationWords(replaceNumberWords(places.remainingText)).some(
      word => !describesTrip(word, readConditions(word, context).conditions),
    );
  const evidence = { ...places, hasUnknownDestination };
  return { ...conditions, outOfScope: isOutOfScope(text, conditions, evidence) };
}
