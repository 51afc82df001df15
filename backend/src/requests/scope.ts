import type { Conditions } from '@duru/core/requests/conditions';

import type { Mention } from './places/mentions';
import { anyOf, regex, words } from './text/patterns';

const TRAVEL_WORD = regex`\b(?:trips?|travel[a-z]*|itinerar[a-z]+|routes?|vacation|holidays?|getaway
  |tour|sightseeing|somewhere|anywhere|city break|where (?:should|to|can)(?: i| we)? go)\b
  |여행|루트|코스|휴가|투어|관광|어디.{0,4}[가갈]|가고 ?싶|떠나|갈 ?만한|갈 ?곳|아무 ?데`;

const OTHER_TOPIC = anyOf({
  facts: words`weather|forecast|capital of|population|president|who (?:is|won|was)|what time|score
    |news|meaning|people live|what language|currency|time zone|history of`,
  account: words`password|log ?in|account|refund|cancel`,
  money: words`stocks?|bitcoin|exchange rate|credit cards?|resume|jobs?|salary|mortgage|citizenship`,
  writing: words`translate|joke|poem|essay|homework|python|javascript|write`,
  home: words`recipes?|cook|roast|oven|dinner ideas|diet|workout|lose weight`,
  factsKo: /날씨|수도[가는]|인구|대통령|몇 ?시|시차|뉴스|경기 ?결과|무슨 ?뜻/,
  accountKo: /비밀번호|로그인|계정|탈퇴|환불|여권/,
  moneyKo: /주식|주가|코인|환율|취업|이민|연봉/,
  writingKo: /번역|숙제|코딩|자소서|써 ?줘/,
  homeKo: /레시피|만드는 ?법|다이어트|메뉴/,
});

/** Interests that people also talk about when they plan no trip. */
const EVERYDAY_INTERESTS = ['art', 'history', 'food', 'wine', 'shopping', 'music', 'football'];

const ORIGIN_BEFORE = /\b(?:from|via|live in|based in|back to|leaving) $/;
const ORIGIN_AFTER = /^(?:에서)? ?(?:출발|출국|경유|발|직항)/;

interface PlaceEvidence {
  namesEurope: boolean;
  uncoveredMentions: readonly Mention[];
  hasUnknownDestination: boolean;
}

type StatedConditions = Omit<Conditions, 'outOfScope'>;

function countDetails(conditions: StatedConditions): number {
  const { nights, month, season, tripType, travellers, budgetKrw, interests } = conditions;
  return [nights, month ?? season, tripType, travellers, budgetKrw, interests[0]].filter(Boolean)
    .length;
}

/** True when `text`, which gave `conditions`, says anything about a trip other than where. */
export function describesTrip(text: string, conditions: StatedConditions): boolean {
  return TRAVEL_WORD.test(text) || countDetails(conditions) > 0;
}

/** True for a trip that is wholly outside the catalogue, and for text that asks for no trip. */
export function isOutOfScope(
  text: string,
  conditions: StatedConditions,
  { namesEurope, uncoveredMentions, hasUnknownDestination }: PlaceEvidence,
): boolean {
  const { nights, tripType, interests } = conditions;
  const [exclusion] = [...conditions.excludeCountries, ...conditions.excludeCities];
  const detailCount = countDetails(conditions);
  const hasTravelWord =
    TRAVEL_WORD.test(text) || tripType === 'honeymoon' || tripType === 'backpack';
  if (namesEurope) {
    return OTHER_TOPIC.test(text) && !hasTravelWord && nights === null && detailCount < 2;
  }
  if (
    hasUnknownDestination ||
    uncoveredMentions.some(
      ({ before, after }) => !ORIGIN_BEFORE.test(before) && !ORIGIN_AFTER.test(after),
    )
  ) {
    return true;
  }
  if (OTHER_TOPIC.test(text)) {
    return !(hasTravelWord && detailCount > 0);
  }
  const hasTravelInterest = interests.some(tag => !EVERYDAY_INTERESTS.includes(tag));
  return !(hasTravelWord || hasTravelInterest || exclusion || nights || detailCount >= 2);
}
