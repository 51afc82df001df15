import { anyOf, regex, words, type PatternTable } from '../../../requests/text/patterns';

// Wordings of questions. P, C, D and T stand for a place, city, day and time.

export const RAIL_PASS = anyOf({
  pass: /\b(?:eu-?rail|euro ?rail|inter-?rail|(?:rail|train|swiss(?: travel)?) pass)/,
  alternative: /point[ -]to[ -]point|half[ -]fare|구간권|반액 ?카드/,
  passKo: /유레일|(?:유로|기차|철도|열차|스위스|트래블) ?패스/,
});
export const ANY_PASS = /\bpass(?:es)?\b(?! (?:on|by|through))|(?<!P.{0,6})패스(?![하할해])/;

/** The city of each transit card that travellers ask about by name. */
export const TRANSIT_CARDS: PatternTable<string> = [
  ['paris', /\b(?:navigo|carnet)|나비고|까르네/],
  ['london', /\boyster|오이스터/],
  ['barcelona', /\b(?:t-? ?casual|hola C)\b|[t티][ -]?캐주얼/],
];
export const CITY_TICKETS = anyOf({
  ...Object.fromEntries(TRANSIT_CARDS),
  english: regex`\b(?:metro|subway|tube|transit|transport|transportation|travel|bus|tram|day|city)
    [ ]?(?:pass|card|ticket|fare)`,
  frequentRides:
    /\b(?:metro|subway|tube|bus(?:es)?|trams?) (?:a lot|loads|all the time|every day)\b/,
  korean:
    /교통 ?(?:권|카드|패스)|(?:지하철|메트로|버스|트램) ?(?:패스|표|티켓|요금)|(?:일|회|시간|정기)권/,
});

const BOOK = words`book(?:ed|ing)?|pre-?book|reserve|reservations?
  |(?:buy|get|purchase|lock in|sort|grab)\b.{0,40}\b(?:tickets?|flights?)`;
const WHEN = words`when|how (?:early|soon|far|long)`;

export const BOOKING = anyOf({
  whether: regex`(?:${WHEN}|\b(?:should|needs?|have to|must|time to|too (?:early|soon|late))\b).*${BOOK}`,
  whenToBuy: regex`${WHEN}.{0,40}\b(?:buy|sort|get|lock|grab)\b.*
    \b(?:hotels?|flights?|trains?|accommodation)\b`,
  ahead: regex`${BOOK}.*\b(?:advance|ahead|required|needed|necessary|open|timing)\b`,
  availability: words`in advance|how far ahead|(?:turn|show) up|walk[ -]in(?! C)|sells? out|be sold out
    |on sale|released?|(?:at|on) the (?:door|gate)|without an? (?:slot|booking|reservation)`,
  whenKo:
    /(?:언제|미리|며칠|얼마나|전에).*(?:예[약매]|사[야는면도]|살까|끊|구매|발권)|(?:숙소|호텔).*전에 ?잡/,
  whetherKo: regex`(?:예[약매]|발권|구매).*
    (?:언제|필수|필요|해야|시기|시점|타이밍|오픈|열[려리]|없이|안 ?(?:해도|하고|하면))`,
  whatKo: /(?:숙소|호텔|항공|비행기|기차|표|티켓).*(?:언제|(?:사|끊어|잡아)[야도])/,
  availabilityKo: /현장 ?(?:구매|발권|에서)|매진|당일에? ?(?:표|티켓|입장)/,
});

export const HOURS = anyOf({
  state: words`open|opens|opening|closed|closes|closing|shuts?|close(?! (?:to|by))|(?<!\d )hours`,
  limit: words`last (?:entry|admission)|(?:until|till) (?:when|what time)|how late|have a late (?:night|opening)`,
  entry: words`(?:what time|when|how early) can (?:we|i|you) (?:enter|get in(?:to)?|go in|visit)`,
  admittance: words`let (?:us|me|people|you) in|too late (?:for|to (?:see|visit|get into)) (?:the )?P
    |wasted (?:trip|journey)|cutting it (?:fine|close)|(?:kick|throw) (?:us|me|you|people) out`,
  admittanceKo:
    /들여 ?보내|헛걸음|허탕|쫓겨|(?:T|새벽|밤|저녁)(?:에| ?넘어서?) ?(?:가|도착[하해])[도면].*(?:늦|입장|들어|볼 ?수)/,
  stateKo:
    /영업|운영|[개폐][장관]|휴[관무일]|오픈(?!런)|마감|(?:관람|입장) ?시간|닫|[열여][어나는니려고]/,
  limitKo: /몇 ?시 ?(?:까지|부터)|마지막 ?입장|언제까지 ?(?:해|하|입장)/,
  closingDayKo: regex`쉬[는어나].{0,4}(?:언제|\?|이야|인가)
    |P.*(?:쉬는 ?날|(?:언제|요일에?|D에?) ?쉬|(?:D|밤|저녁)(?:에|에?도) ?(?:해요?\?|하나|하는지|함))`,
});

export const FREE_DAY = /D(?:'s| is| looks) (?:wide |still |totally )?open/;

export const DIRECTIONS = anyOf({
  how: /\b(?:how|way)\b.{0,40}\b(?:get|go|reach|travel)\b.*(?:[PC]|\bthere\b)/,
  request: words`directions?|navigate|(?:take|get|guide) (?:me|us) (?:to|from)|walk (?:from|to)`,
  route: /\b(?:route|getting|way) (?:from|to (?:the )?[PC])/,
  onlyEnds: /^(?:from )?(?:the )?[PC] ?(?:to|→) ?(?:the )?[PC][ ?]*$/,
  duration: /\bhow (?:long|many)\b.*\b(?:from|to (?:the )?[PC]|between)\b/,
  distance: words`how far(?! out)|(?:walkable|far|distance|travel time)\b.*\b(?:from|between)`,
  mode: regex`\b(?:which|what) (?:metro|line|bus|train|subway|tram|stop|station)|\b(?:nearest|closest) (?:metro|subway|station|stop)
    |\b(?:train|bus|fly|plane|ferry|metro)\b.*\b(?:from (?:the )?[PC] to|or [a-z ]+ to [PC])\b`,
  howKo:
    /(?:어떻게|어케) ?(?:가|갈|이동)|가는 ?(?:법|방법|길|교통)(?!에)|가려면|길 ?(?:찾|안내|알려)/,
  routeKo: /(?:[PC]|숙소|호텔)에서 ?[PC] ?까지|(?:빠른|편한) ?(?:길|방법)|경로/,
  durationKo: /(?:얼마나|몇 ?(?:분|시간)).*(?:걸[려리릴림]|멀)|이동 ?시간.*[?얼]/,
  distanceKo: /멀어|가까워|걸어(?:서| ?갈 ?[수만])/,
  modeKo: regex`호선|뭐 ?타|교통편|이동 ?(?:방법|수단)|(?:무슨|어느) ?역
    |[PC]까지.*(?:지하철|버스|도보|거리|길)|C에서 C.*(?:기차|버스|비행기)`,
});

/** Asks whether two places are close, rather than for places near them. */
export const PROXIMITY =
  /^is (?:the )?P (?:[a-z]+ )?(?:near|close to|next to) (?:the )?P|P.*P.*(?:붙어 ?있|가깝)/;

export const SAVING =
  /\b(?:cheaper|save money|cut costs?|over budget)\b|싸게|저렴하게|절약|아[끼낄껴]/;
export const COST = anyOf({
  question: /\bhow much\b(?! (?:time|walking))|\bis (?:it|(?:the )?P) free|\bhave to pay\b/,
  price: words`costs?|prices?|fares?|expensive|pricey|fees?|discounts?|admission|damage|set (?:us|me) back`,
  total: words`budget|spending|money|estimate|afford|expenses|come to|add up|per (?:person|head)|\d+ (?:million |k )?(?:won|euros?|dollars)
    |(?:the|our|my|in) total`,
  saving: SAVING,
  idiom: words`break the bank|(?:be|go|going) broke|bankrupt|wallet(?! (?:was|got))|a fortune|arm and a leg|save up|shell out|fork out`,
  idiomKo:
    /통장|거덜|텅장|파산|카드 ?(?:값|한도)|몇 ?[백천]|지갑.{0,4}[털얇]|\d{3}(?:이?면|으?로) ?(?:모자|부족|충분|[돼되될]|가능)/,
  questionKo: /얼마(?!나)|얼마나 ?(?:들|드|나[와오올]|해|필요|깨)/,
  priceKo: /가격|요금|할인|입장료|비[싸쌀]|무료|유료|공짜|[표켓차기] ?값|[차통스]비/,
  totalKo: /비용|경비|예산|견적|총액|돈|금액|\d ?[백천만]+ ?원|인당/,
});

export const PRICE_COMPLAINT =
  /^(?!is |will |would ).*\btoo (?:pricey|expensive)|비싸(?:네|서|니까)|안 ?갈[래란게]/;

export const SHOW = anyOf({
  command: words`show|(?:let me|can i) see (?:the |my |our )?(?:C days|D|plan|schedule|itinerary)
    |list|remind|recap|pull up|(?:run|walk|talk) me through|look like`,
  whatIsPlanned: words`what(?:'?s| is| do (?:we|i) have| have (?:we|i) got)\b.*
    \b(?:on|planned|plan|scheduled?|happening|itinerary|lined up|agenda)`,
  whatDoWeDo: /\bwhat (?:are we|am i) doing|\bwhat do (?:we|i) have|\bwhere (?:are we|am i)\b/,
  isPlanned:
    /\b(?:have we got|do we have|did (?:we|i|you) (?:add|include)) (?:the )?P|\bis (?:the )?P (?:already|[io]n (?:the|our|my))/,
  whichDay: words`(?:what|which) day'?s|(?:when|(?:what|which) day) (?:is|are|am|do)|what time (?:are we|am i)`,
  commandKo: /보여|확인|브리핑|요약|일정 ?(?:좀 ?)?알려/,
  questionKo:
    /뭐(?:였|야|지|더라|[예에]요| ?있| ?하기로)|뭔[가데]|어떻게 ?[돼되]|어디 ?가(?:기로|더라|는 ?날)/,
  whichDayKo: /(?:언제|며칠에|며칠 ?날|몇 ?일차에?|무슨 ?요일에) ?(?:가|였|야|있)/,
});

export const ABOUT = anyOf({
  description: words`tell me|what(?:'?s| is) (?:the )?P|info|information|famous for|known for
    |special|big deal|never heard|background|details|facts|tips|highlights of|know (?:more )?about`,
  worth: words`worth|any good|how (?:long|much time)|(?:hours?|minutes|day) (?:be )?enough`,
  descriptionKo:
    /어떤|뭐 ?하는|에 ?[대관]해|P ?알려|소개|꿀팁|포인트|설명|정보|유명[해한].*\?|왜 ?유명|P[이가] ?뭐/,
  worthKo:
    /[볼갈] ?만[해한함]|소요|(?:보는|도는|관람하는) ?데|몇 ?시간|시간이?면 ?(?:충분|[돼되될다])|^P ?(?:어때|괜찮아)/,
});
