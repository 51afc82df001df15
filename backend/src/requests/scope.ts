import type { Conditions } from '@duru/core/requests/conditions';

import type { Mention } from './places/mentions';
import { regex } from './text/patterns';

const TRAVEL_WORD = regex`\b(?:trips?|travel[a-z]*|itinerar[a-z]+|routes?|vacation|holidays?|getaway
  |tour|sightseeing|somewhere|anywhere|city break|where (?:should|to|can)(?: i| we)? go)\b
  |여행|루트|코스|휴가|투어|관광|어디.{0,4}[가갈]|가고 ?싶|떠나|갈 ?만한|갈 ?곳|아무 ?데`;

const OTHER_TOPIC = regex`\b(?:weather|forecast|recipes?|cook|roast|translate|password|log ?in|account
  |refund|cancel|stocks?|bitcoin|exchange rate|capital of|population|president|who (?:is|won|was)
  |what time|score|news|joke|poem|essay|homework|python|javascript|diet|workout|lose weight
  |write|resume|jobs?|salary|mortgage|citizenship|meaning|history of|oven|dinner ideas)\b
  |날씨|레시피|만드는 ?법|번역|비밀번호|로그인|계정|탈퇴|환불|주식|주가|코인|환율|수도[가는]|인구|대통령|몇 ?시
  |시차|뉴스|숙제|다이어트|경기 ?결과|메뉴|여권|코딩|취업|이민|연봉|자소서|무슨 ?뜻|써 ?줘`;

/** Interests that people also talk about when they plan no trip. */
const EVERYDAY_INTERESTS = ['art', 'history', 'food', 'wine', 'shopping', 'music', 'football'];

const ORIGIN_BEFORE = /\b(?:from|via|live in|based in|back to|leaving) $/;
const ORIGIN_AFTER = /^(?:에서)? ?(?:출발|출국|경유|발|직항)/;

interface PlaceEvidence {
  namesEurope: boolean;
  uncoveredMentions: readonly Mention[];
}

/** True for a trip that is wholly outside the catalogue, and for text that asks for no trip. */
export function isOutOfScope(
  text: string,
  conditions: Omit<Conditions, 'outOfScope'>,
  { namesEurope, uncoveredMentions }: PlaceEvidence,
): boolean {
  const { nights, month, season, tripType, travellers, budgetKrw, interests } = conditions;
  const [exclusion] = [...conditions.excludeCountries, ...conditions.excludeCities];
  const detailCount = [
    nights,
    month ?? season,
    tripType,
    travellers,
    budgetKrw,
    interests[0],
  ].filter(Boolean).length;
  const hasTravelWord =
    TRAVEL_WORD.test(text) || tripType === 'honeymoon' || tripType === 'backpack';
  if (namesEurope) {
    return OTHER_TOPIC.test(text) && !hasTravelWord && nights === null && detailCount < 2;
  }
  if (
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
