import type { PlaceCategory } from '@duru/core/catalogue/place';

import { regex, type PatternTable } from '../../../requests/text/patterns';

// Wordings of questions and small talk. P, C, D and T stand for a place, city, day and time.

export const RAIL_PASS =
  /\b(?:eu-?rail|euro ?rail|inter-?rail|(?:rail|train|swiss(?: travel)?) pass)|point[ -]to[ -]point|half[ -]fare|유레일|유로 ?패스|구간권|반액 ?카드|(?:기차|철도|열차|스위스|트래블) ?패스/;
export const ANY_PASS = /\bpass(?:es)?\b(?! (?:on|by|through))|(?<!P.{0,6})패스(?![하할해])/;
export const CITY_TICKETS = regex`\b(?:metro|subway|tube|transit|transport|transportation|travel|bus|tram|day|city) ?(?:pass|card|ticket|fare)
  |\b(?:navigo|oyster|carnet|single tickets)
  |교통 ?(?:권|카드|패스)|(?:지하철|메트로|버스|트램) ?(?:패스|표|티켓|요금)|나비고|오이스터|까르네|(?:일|회|시간|정기)권`;

const BOOK =
  /\b(?:book(?:ed|ing)?|pre-?book|reserve|reservations?|(?:buy|get|purchase)\b.*\b(?:tickets?|flights?))\b/;
export const BOOKING = regex`\b(?:when|how (?:early|soon|far|long)|should|need|have to|must|time to|too (?:early|late))\b.*${BOOK}
  |\b(?:when|how (?:early|soon|far ahead))\b.*\b(?:buy|sort|get|lock|grab)\b.*\b(?:hotels?|flights?|trains?|accommodation)\b
  |\bin advance\b|\bhow far ahead|\b(?:just )?(?:turn|show) up\b|\bwalk[ -]in\b(?! C)
  |${BOOK}.*\b(?:advance|ahead|required|needed|necessary|open|timing)\b|\bsell out|\bon sale
  |(?:언제|미리|며칠|얼마나|전에).*(?:예[약매]|사[야는면]|살까|끊|구매|발권)|(?:예[약매]|발권|구매).*(?:언제|필수|필요|해야|시기|시점|타이밍|오픈|열[려리]|없이|안 ?해도)
  |(?:숙소|호텔|항공|비행기|기차|표|티켓).*(?:언제|(?:사|끊어|잡아)[야도])|현장 ?(?:구매|발권|에서)|매진`;

export const UNSUPPORTED = regex`^(?:(?:and|please|pls|can|could|you|u|just) )*(?:book|reserve|buy|pay|order|call|rent|hire|email|text)\b
  |\b(?:cancel|change|rebook|upgrade)\b.*\b(?:flight|hotel|booking|reservation|seat)s?\b
  |\b(?:visas?|passport|etias|translate|how do (?:you|i) say|exchange rate|insurance|e-?sim|sim card|refund|pickpockets?|safe|tipping|joke|airport|tap water|taxi|cab|uber|rental|luggage|toilets?|pharmacy|hospital|atm|wi-?fi|plug|adapter|embassy
  |what to (?:wear|pack))\b
  |(?:예[약매]|결제|구매|발권|주문) ?(?:좀 ?)?(?:해 ?[줘주줄]|부탁)|(?:끊어|불러) ?[줘주]|(?:항공|비행기|호텔|숙소).*(?:취소|변경|잡아)
  |비자|여권|번역|통역|환[율전불]|보험|유심|이심|소매치기|치안|렌[터트]|공항|옷차림|체크인|택시|우버|짐 ?(?:보관|맡)|화장실|약국|와이파이|콘센트|대사관|팁 ?(?:문화|줘야)|[어말]로 ?(?:뭐|어떻게)`;
/** Unsupported unless the message also says how to change a day, or asks for a cost or a way. */
export const OTHER_TOPIC =
  /\b(?:weather|forecast|temperature|hotels?|hostels?|flights?)\b|날씨|기온|호텔|숙소|항공/;
export const FORECAST =
  /^(?:will it|is it going to|is it gonna) (?:rain|snow)|[비눈] ?(?:올까|오나|와요?\?)/;

export const HOURS = regex`\b(?:open|opens|opening|closed|closes|closing|shuts?|last (?:entry|admission)|(?:until|till) (?:when|what time)|how late)\b
  |\b(?:what time|when|how early) can (?:we|i|you) (?:enter|get in|go in|visit)\b|(?<!\d )\bhours\b|\bclose\b(?! (?:to|by))
  |영업|운영|개장|폐장|개관|폐관|휴[관무일]|오픈|마감|관람 ?시간|입장 ?시간|닫|[열여][어나는니려고]|쉬[는어나].{0,4}(?:언제|\?|이야|인가)|몇 ?시 ?(?:까지|부터)
  |마지막 ?입장|언제까지 ?(?:해|하|입장)|P.*(?:쉬는 ?날|(?:언제|요일에?|D에?) ?쉬|D에?도 ?(?:해|하나)요?\?)`;

export const FREE_DAY = /D(?:'s| is| looks) (?:wide |still |totally )?open/;

export const DIRECTIONS = regex`\b(?:how|way)\b.*\b(?:get|go|reach|travel)\b.*(?:[PC]|\bthere\b)|\bdirections?\b|\bhow far\b
  |\bhow (?:long|many)\b.*\b(?:from|to (?:the )?[PC]|between)\b|\b(?:which|what) (?:metro|line|bus|train|subway|tram)
  |\b(?:route|getting|way) (?:from|to (?:the )?[PC])|\bwalk (?:from|to)\b|^(?:from )?(?:the )?[PC] (?:to|→) (?:the )?[PC][ ?]*$
  |\b(?:take|get|guide) (?:me|us) (?:to|from)\b|\bnavigate\b|\b(?:walkable|far|distance|travel time)\b.*\b(?:from|between)\b
  |(?:[PC]|숙소|호텔)에서 ?[PC] ?까지|[PC]까지.*(?:지하철|버스|도보|거리|길)|이동 ?(?:방법|수단|시간.*[?얼])
  |\b(?:train|bus|fly|plane|ferry|metro)\b.*\bfrom (?:the )?[PC] to\b|(?:빠른|편한) ?(?:길|방법)|경로|C에서 C.*(?:기차|버스|비행기)
  |어떻게 ?(?:가|갈|이동)|어케 ?가|가는 ?(?:법|방법|길|교통)(?!에)|(?:얼마나|몇 ?(?:분|시간)).*(?:걸[려리릴]|멀)|길 ?(?:찾|안내|알려)|호선|뭐 ?타|교통편|멀어|걸어(?:서| ?갈 ?(?:수|만))`;

export const COST = regex`\bhow much\b(?! (?:time|walking))|\b(?:costs?|prices?|budget|expensive|fees?|admission|spending|money|estimate|afford|damage|pricey|set (?:us|me) back|expenses|come to|add up)\b
  |\bis (?:the )?P free|\b(?:the|our|my|in) total\b
  |얼마(?!나)|얼마나 ?(?:들|드|나[와오올]|해|필요)|비용|경비|예산|가격|요금|입장료|견적|비[싸쌀]|무료|총액|돈|금액|[표켓] ?값|공짜|유료`;

export const PRICE_COMPLAINT =
  /^(?!is |will |would ).*\btoo (?:pricey|expensive)|비싸(?:네|서|니까)/;

export const SHOW = regex`\bwhat(?:'?s| is| do (?:we|i) have| have (?:we|i) got)\b.*\b(?:on|planned|plan|scheduled?|happening|itinerary)\b
  |\bwhat (?:are we|am i) doing|\bwhat do (?:we|i) have|\b(?:show|list|remind)\b|\blook like\b|\b(?:when|(?:what|which) day) (?:is|are|am|do)\b
  |보여|뭐(?:였|야|지|더라|예요|에요| ?있)|뭔[가데]|확인|어떻게 ?[돼되]|일정 ?(?:좀 ?)?알려|(?:언제|며칠에) ?(?:가|였)`;

export const ABOUT = regex`\b(?:tell me|what(?:'?s| is) (?:the )?P|worth|info|information|how (?:long|much time))\b
  |어떤 ?(?:곳|데)|설명|정보|[볼갈] ?만[해한]|소요|보는 ?데`;

export const NEAR = regex`\b(?:near|nearby|nearest|closest|around|close (?:to|by)|next to|walking distance)\b|\b(?:by|after) (?:the )?P
  |근처|주변|가까[운이]|인근|부근|근방|주위|옆에?|P ?(?:쪽|앞)`;

export const SEARCH =
  /\b(?:where|bite|fancy|craving|somewhere|anywhere|find|recommend|suggest|spots?|options|ideas)\b|어디|추천|찾아|알려|맛집|[을실할] ?(?:만한 ?)?(?:곳|데)|뭐 ?먹|(?:보고|갔다가|끝나고|나서).*먹/;

export const SIGHTS =
  /\b(?:see|do|visit|sights?|attractions?|museums?|else)\b|볼|구경|관광|명소|갈 ?만한/;
export const SNACK =
  /\b(?:coffee|cafes?|desserts?|gelato|ice cream|baker(?:y|ies)|snacks?)\b|카페|까페|커피|디저트|젤라[또토]|빵|간식/;

export const CATEGORIES: PatternTable<PlaceCategory> = [
  [
    'eat',
    regex`${SNACK}|\b(?:eat|eats|food|restaurants?|lunch|dinner|breakfast|brunch|hungry|bite|meal|tapas|pizza|pasta|drinks?|bars?
      |starving|peckish|dine|dining|supper|bistros?|paella|steak|seafood|wine|beer|eater(?:y|ies))\b
      |맛집|식당|음식|레스토랑|먹(?!고 (?!싶))|밥|식사|배고|술집|출출|요기|끼니|마실|한잔|맛있|파스타|피자|빠에야|타파스|스테이크|브런치|(?:점심|저녁)(?! ?(?:에|먹고|후|부터|으로|때|T))`,
  ],
  [
    'shop',
    /\b(?:shops?|shopping|souvenirs?|gifts?|stores?|markets?|malls?|boutiques?|outlets?|presents|clothes|fashion|luxury)\b|명품|매장|아[울웃]렛|편집[샵숍]|소품|쇼핑|기념품|선물|백화점|가게|상점|시장|살 ?(?:곳|데|만한)/,
  ],
];

/** A message about a whole day that merely mentions a meal. */
export const MEAL_AS_TIME = /\b(?:after|before|until) (?:lunch|dinner|breakfast)/;

export const DECISION = regex`^(?:(?:yes|yeah|yep|ok|okay|sure|no|nope|accept|reject|apply|confirm|do it|go ahead|(?:sounds|looks) good|never ?mind
  |please|it|that|응|네|넵|예|그래|좋아요?|오케이|아니[요야]?|됐어요?|그렇게|해 ?줘|(?:수락|거절|적용)[가-힣]*)[ ,.!]*)+$
  |\b(?:undo|revert)\b|되돌[려리]|원래대로|실행 ?취소|방금.*취소`;
export const THANKS =
  /\b(?:thanks?|thx|cheers|perfect|awesome|great)\b|고마[워웠]|고맙|감사|땡큐|최고/;
export const HELP = regex`\b(?:help|hi|hello|hey|what (?:else )?(?:can|do) (?:you|u) do|who are you|how does this work|what can i ask)\b
  |안녕|하이|도움|도와|사용법|기능|(?:뭐|뭘|무엇을|어떤 ?[거걸]) ?(?:할|해 ?줄) ?수`;
