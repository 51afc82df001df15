import { splitList } from '../../requests/text/patterns';
import * as changes from '../parser/wording/changes';
import { STYLES } from '../parser/wording/day-styles';
import * as hints from '../parser/wording/hints';
import * as questions from '../parser/wording/questions';
import * as searches from '../parser/wording/searches';
import * as smallTalk from '../parser/wording/small-talk';
import * as unsupported from '../parser/wording/unsupported';

// Model-written.

/** Words that say what kind of place something is, and the articles between them. */
export const GENERIC_WORDS = new Set(
  splitList(`the, of, and, a, al, at, in, on, to, for, with, from, by, de, del, della, dei, des, di,
    da, do, du, d, l, la, le, les, el, els, il, s, st, saint, sainte, san, sant, santa, museum,
    museums, musee, museo, museu, gallery, galleria, galeries, cathedral, basilica, church, chapel,
    abbey, palace, palais, palau, palazzo, castle, castel, tower, bridge, pont, ponte, square, place,
    placa, plaza, piazza, park, parc, garden, gardens, fountain, market, marche, mercato, mercado,
    street, via, rue, quarter, hill, beach, lake, monument, casa, villa, cafe, caffe, restaurant,
    trattoria, bar, 박물관, 미술관, 대성당, 성당, 교회, 사원, 수도원, 궁전, 궁, 성, 탑, 타워, 다리, 광장, 공원,
    정원, 분수, 시장, 거리, 지구, 언덕, 해변, 호수, 전망대, 온천, 백화점, 유람선, 카페, 식당, 카사, 산, 산타, 드, 데,
    델, 라, 르, 엘`),
);

/** Words of names that a message more often uses in their ordinary sense. */
const ORDINARY_WORDS = new Set(
  splitList(`train, station, central, city, town, old, new, great, grand, little, petit, royal,
    national, art, arts, modern, history, house, hall, centre, center, view, walk, tour, trip, day,
    days, night, morning, evening, time, free, rest, food, lunch, dinner, breakfast, coffee, wine,
    beer, pizza, gelato, shop, shopping, store, book, ticket, tickets, pass, hotel, airport, flight,
    check, visit, meet, move, plan, open, close, start, first, second, last, long, high, more, good,
    best, near, light, kids, children, family, company, site, magic, truth, steps, village, spanish,
    french, italian, english, swiss, monday, tuesday, wednesday, thursday, friday, saturday, sunday,
    my, our, we, go, see, get, buy, up, out, one, two, three, four, five, would, does, really, ll, very, some, also, then,
    over, where, which, while, right, still, other, their, these, those, think, maybe, may, 오늘, 내일, 모레,
    국립, 왕립, 현대, 역사, 중앙, 마을, 구시가,
    투어, 여행, 일정, 시간, 자유, 휴식, 아침, 점심, 저녁, 식사, 맛집, 쇼핑, 산책, 야경, 기차, 호텔, 숙소, 공항,
    이동, 예약, 아이, 어린이, 갤러리, 도로, 마리, 병원, 계단, 스페인, 프랑스, 스위스, 영국, 독일, 네, 다`),
);

/** The literal words of the wording patterns, so that "money" is never a misspelt Monet. */
const REQUEST_WORDS = new Set(
  [changes, questions, searches, smallTalk, unsupported, hints, { STYLES }]
    .flatMap((wordings): unknown[] => Object.values(wordings))
    .flat(2)
    .filter(value => value instanceof RegExp)
    .flatMap(({ source }) => source.replace(/\\[a-z]/g, ' ').match(/[a-z]{3,}|[가-힣]{2,}/g) ?? [])
    .flatMap(word => [word, word.replace(/s$/, '')]),
);

export function isCommonWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || ORDINARY_WORDS.has(word) || REQUEST_WORDS.has(word);
}
