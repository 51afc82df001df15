import { cityTagSchema, type CityTag } from '@duru/core/catalogue/city';

const INTEREST_WORDINGS: Record<CityTag, RegExp> = {
  capital: /\bcapitals\b|capital cities|수도 ?(?:위주|투어|만)/,
  art: /\barts?\b|museum|galler|미술|박물관|예술|전시/,
  history: /histor|castle|\bruins\b|ancient|medieval|역사|유적|고성|중세/,
  food: /\bfood|cuisine|gourmet|culinary|\btapas|맛집|먹방|미식|음식|식도락/,
  wine: /\bwine|vineyard|와인|와이너리/,
  nightlife: /night ?life|clubbing|partying|\b(?:pubs|bars|clubs)\b|클럽|나이트라이프|밤문화/,
  shopping: /shopping|outlet|쇼핑|아울렛|아웃렛|명품/,
  beach: /beach|seaside|해변|바다|휴양|해수욕/,
  island: /\bislands?\b|(?<![가-힣])섬/,
  lake: /\blakes?\b|호수/,
  mountain: /mountain|설산|산악/,
  ski: /\bski(?:ing)?\b|snowboard|(?<!위)스키|스노보드/,
  hiking: /\bhik(?:e|es|ing)\b|\btrek|하이킹|트[레래]킹|등산/,
  nature: /\bnature|scenery|national park|자연|풍경/,
  village: /village|small towns?|countryside|소도시|마을|시골/,
  spa: /\bspas?\b|thermal|hot springs?|온천|스파(?![게이])/,
  christmas_market: /(?:christmas|x-?mas) market|크리스마스 ?마켓|크마/,
  aurora: /aurora|northern lights|오로라/,
  fjord: /fjord|피오르|피요르/,
  music: /music|\bopera\b|concert|음악|오페라|클래식|공연|뮤지컬/,
  football: /football|soccer|premier league|축구|직관|프리미어 ?리그/,
  theme_park: /theme park|disney|legoland|테마 ?파크|놀이공원|디즈니|레고랜드/,
};

const REFUSED_INTEREST =
  /\b(?:no|not into|without|skip|avoid|hate) [a-z]+|(?<![가-힣])[가-힣]+ ?(?:말고|빼고|제외|싫|별로|관심 ?없)/g;

export function findInterests(text: string): CityTag[] {
  const affirmedText = text.replace(REFUSED_INTEREST, '');
  return cityTagSchema.options.filter(tag => INTEREST_WORDINGS[tag].test(affirmedText));
}
