import { regex } from '../text/patterns';
import type { Mention } from './mentions';

const ROUND_TRIP_BEFORE = regex`\b(?:in(?:to)? ?(?:and|&|/) ?out(?: of)?|(?:round[ -]?trip|loop) from
  |start(?:ing)? and (?:end|finish)(?:ing)? (?:in|at)) $`;
const ROUND_TRIP_AFTER = /^ ?(?:인[ /·-]?아웃|in ?(?:and|[&/-])? ?out\b|round[ -]?trip|왕복)/;
const FIRST_BEFORE = regex`\b(?:into|in to|fly(?:ing)? (?:to|in)|first(?: stop| city)?(?: is|:)?
  |(?:start|begin|beginn|land|arriv)(?:e|es|s|ing|al)?(?: off)?(?: (?:in|at|from|with))?:?) $`;
const FIRST_AFTER = regex`^ ?(?:(?:으?로 ?)?인(?![가-힣](?<![해하으]))|first\b(?! (?:time|trip|visit|week|class))
  |[은는을를]? ?(?:제일 |맨 )?먼저|[은는을를] ?(?:맨 )?처음에
  |(?:에서|부터|으?로|에)? ?(?:시작|입국|들어가|들어갔))`;
const LAST_BEFORE = regex`\b(?:out(?: of| from)?|(?:home|back)(?: from| via)|last(?: stop| city)(?: is|:)?
  |(?:leav|depart|return)(?:e|ing)? (?:from|via)|depart(?:ing|ure:?)?
  |(?:end|finish)(?:s|es|ing)?(?: up)?(?: (?:in|at|with))?:?) $
  |마지막(?:은|에|엔|으로| 도시는)? $`;
const LAST_AFTER = regex`^ ?(?:(?:for |till |until )?last\b(?! (?:week|year|time|minute))|[은는이가을를] ?(?:맨 |제일 )?마지막(?! ?주)
  |(?:에서|으?로)? ?(?:아웃|out\b(?! of| from)|출국|귀국|끝|마무리|마치|종료|나[오와올가]))`;
/** `from` and 출발 name the first city only when nothing more explicit does. */
const ORIGIN_BEFORE = /\bfrom $/;
const ORIGIN_AFTER = /^(?:에서)? ?출발|^부터/;
const IN_ORDER_AFTER = /^ ?순(?:서대?로|으로)|^,? in (?:that|this) order/;
const ARRIVAL_AFTER = /^에? ?도착/;

function findByWording(mentions: readonly Mention[], before: RegExp, after: RegExp) {
  return (
    mentions.find(mention => after.test(mention.after)) ??
    mentions.find(mention => before.test(mention.before))
  );
}

/** The two ends of `London to Rome`, `Paris in, Rome out`, `파리에서 로마까지` or a list in order. */
function findSpan(cities: readonly Mention[]): [Mention?, Mention?] {
  if (cities.length > 1 && IN_ORDER_AFTER.test(cities.at(-1)?.after ?? '')) {
    return [cities[0], cities.at(-1)];
  }
  const isLink = ({ after, end }: Mention, index: number) => {
    const next = cities[index + 1];
    return (
      next?.start === end + after.length &&
      (/^ (?:(?:down|up|over|across|all the way) )?to $|→ ?$/.test(after) ||
        (/^(?:에서|부터) ?(?:(?:출발|시작)[가-힣]* ?)?$/.test(after) &&
          next.after.startsWith('까지')) ||
        (/^ ?in\b/.test(after) && /^ ?out\b/.test(next.after)))
    );
  };
  const firstIndex = cities.findIndex(isLink);
  return firstIndex < 0 ? [] : [cities[firstIndex], cities[cities.findLastIndex(isLink) + 1]];
}

export function findRouteEnds(mentions: readonly Mention[]) {
  const cities = mentions.filter(({ destination }) => destination.kind === 'city');
  const roundTrip = findByWording(cities, ROUND_TRIP_BEFORE, ROUND_TRIP_AFTER);
  const [spanStart, spanEnd] = findSpan(cities);
  const arrival = cities.find(({ after }) => ARRIVAL_AFTER.test(after));
  const statedLast = roundTrip ?? findByWording(cities, LAST_BEFORE, LAST_AFTER) ?? spanEnd;
  const origin = findByWording(
    cities.filter(city => city !== statedLast),
    ORIGIN_BEFORE,
    ORIGIN_AFTER,
  );
  // `취리히 도착 제네바 출발` names the flights in and out.
  const departure = arrival && origin && arrival.start < origin.start ? origin : undefined;
  const first =
    roundTrip ??
    findByWording(cities, FIRST_BEFORE, FIRST_AFTER) ??
    spanStart ??
    (departure ? arrival : (origin ?? arrival));
  const last = statedLast ?? (arrival === first ? departure : arrival);
  return { firstCity: first?.destination.id ?? null, lastCity: last?.destination.id ?? null };
}
