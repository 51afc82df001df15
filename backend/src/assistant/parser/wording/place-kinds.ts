import type { PlaceKind } from '@duru/core/catalogue/place';

import type { PatternTable } from '../../../requests/text/patterns';

/** Words for a kind of place, by which a message can ask for places without naming one. */
export const PLACE_KINDS: PatternTable<PlaceKind[]> = [
  [['bar'], /\b(?:pubs?|bars?|beers?|pints?|cocktails?|drinks?)\b|펍|술집|맥주|칵테일|와인 ?바/],
  [['dessert'], /\b(?:gelato|ice cream|desserts?)\b|젤라[또토]|아이스크림|디저트/],
  [['bakery'], /\b(?:baker(?:y|ies)|croissants?|pastr(?:y|ies))\b|빵|베이커리|크루아상/],
  [['cafe'], /\b(?:coffee|cafes?|espresso)\b|카페|까페|커피/],
  [['department_store', 'mall'], /\b(?:department stores?|malls?)\b|백화점|쇼핑몰/],
  [['outlet'], /\boutlets?\b|아[울웃]렛/],
  [['bookshop'], /\bbook ?(?:shop|store)s?\b|서점|책방/],
  [['market'], /\bmarkets?\b|시장|마켓/],
  [
    ['viewpoint', 'tower'],
    /\b(?:views?|viewpoints?|sunsets?|panoramas?)\b|야경|전망|노을|일몰|인생 ?샷|포토 ?스[팟폿]/,
  ],
  [['museum', 'gallery'], /\b(?:museums?|galler(?:y|ies))\b|박물관|미술관/],
  [['church', 'monastery'], /\b(?:church(?:es)?|cathedrals?)\b|성당|교회/],
  [['palace', 'castle'], /\b(?:palaces?|castles?)\b|궁전|고성/],
  [['theme_park'], /\b(?:theme|amusement) parks?\b|놀이 ?공원|테마 ?파크/],
  [['park', 'garden'], /\b(?:parks?|gardens?|picnic)\b|공원|정원|피크닉/],
  [['spa'], /\b(?:spas?|thermal baths?|hot springs?)\b|온천|스파(?!게)/],
  [['beach'], /\bbeach(?:es)?\b|해변|바다|해수욕/],
  [['theatre'], /\b(?:musicals?|theat(?:re|er)s?|concerts?|opera)\b|뮤지컬|공연|오페라/],
  [['zoo', 'aquarium'], /\b(?:zoos?|aquariums?)\b|동물원|수족관/],
];
