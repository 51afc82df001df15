import type { PlaceCategory } from '@duru/core/catalogue/place';

import { anyOf, words, type PatternTable } from '../../../requests/text/patterns';

// Wordings of searches for food, shops and sights. P stands for a place.

export const NEAR = anyOf({
  english: words`near|nearby|nearest|closest|around|close (?:to|by)|next to|walking distance
    |(?:by|after) (?:the )?P`,
  korean: /근처|주변|가까[운이]|인근|부근|근방|주위|옆에?|P ?[쪽앞]/,
});

export const SEARCH = anyOf({
  english: words`where|bite|fancy|craving|somewhere|anywhere|find|recommend|suggest|spots?|options|ideas`,
  korean:
    /어디|추천|찾아|알려|맛집|[을실할] ?(?:만한 ?)?[곳데]|뭐 ?먹|(?:보고|갔다가|끝나고|나서|나오면).*(?:먹|배|출출|허기)/,
});

export const TOP_SIGHTS = anyOf({
  english: words`must[ -](?:see|do|visit)s?|(?:top|best|main) (?:\d+ )?(?:sights|attractions)`,
  korean: /꼭 ?(?:가|봐|가 ?봐)야 ?(?:할|하는|되는|될)|필수 ?(?:명소|관광지)|대표 ?명소/,
});
export const SIGHTS =
  /\b(?:sees?|do|visit|sights?|attractions?|museums?|else)\b|볼|봐야|구경|관광|명소|갈 ?만한/;
export const SNACK = anyOf({
  english: words`coffee|espresso|cafes?|desserts?|gelato|ice cream|baker(?:y|ies)|croissants?
    |pastr(?:y|ies)|churros|cake|snacks?|something sweet`,
  korean: /카페|까페|커피|디저트|젤라[또토]|아이스크림|빵|간식|[츄추]러스|마카롱|케이크|당 ?떨어/,
});

const FOOD = anyOf({
  snack: SNACK,
  meal: words`eat|eats|food|lunch|dinner|breakfast|brunch|bite|meal|dine|dining|supper`,
  hunger: words`hungry|starving|peckish|thirsty|famished|ravenous|hangry|refuel|caffeine`,
  venue: words`restaurants?|bistros?|eater(?:y|ies)|bars?|pubs?`,
  dish: words`tapas|pizza|pasta|carbonara|paella|steak|seafood|vegan|vegetarian
    |sandwich(?:es)?|burgers?|sushi|noodles|ramen|salad|crepes?|cheese|sangria|halal|gluten|michelin|drinks?|wine|beer`,
  mealKo:
    /먹(?!고 (?!싶))|밥|식사|요기|끼니|때[울우]|야식|브런치|(?:점심|저녁)(?! ?(?:에|먹고|후|부터|으로|때|T))/,
  hungerKo: /배고|배가 ?고|허기|목 ?[마말]|카페인|출출|마실|한잔|맛있/,
  venueKo: /맛집|식당|음식|레스토랑|술집|[한중일]식|미[슐쉐][랭린]|비건|채식/,
  dishKo:
    /파스타|피자|빠에야|타파스|스테이크|해산물|[까카]르보나라|하몽|크레페|에스카르고|슈니첼|굴라[쉬시]|퐁듀|라멘|국물|고기|찌개|김치|라면|떡볶이|삼겹살/,
});
const SHOPPING = anyOf({
  venue: words`shops?|shopping|stores?|markets?|malls?|boutiques?|outlets?`,
  goods: words`souvenirs?|gifts?|presents|clothes|fashion|luxury|(?:hand)?bags?|perfume|cosmetics|shoes|vintage|(?:to|i|we) buy(?!\W*$)
    |(?:bring|take) (?:something|anything|stuff) (?:back|home)|retail therapy|keepsakes?|magnets?|postcards?`,
  venueKo: /매장|아[울웃]렛|편집[샵숍]|쇼핑|백화점|가게|상점|시장|살 ?(?:곳|데|만한)/,
  goodsKo:
    /명품|소품|기념품|선물|가방|향수|화장품|신발|빈티지|사고 ?싶|사려|어디서 ?[사살](?![진람])|사 ?[가갈]|사다 ?[주줄드]|(?:드릴|줄) ?(?:거|것).*[사살]/,
});

export const CATEGORIES: PatternTable<PlaceCategory> = [
  ['eat', FOOD],
  ['shop', SHOPPING],
];

/** A message about a whole day that merely mentions a meal. */
export const MEAL_AS_TIME = /\b(?:after|before|until) (?:lunch|dinner|breakfast)/;
