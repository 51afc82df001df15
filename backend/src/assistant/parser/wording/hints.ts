import { anyOf, words } from '../../../requests/text/patterns';

// Words that only lean towards a kind of request. They are counted when no wording decides.

export const OPEN_QUESTION =
  /\b(?:what|which|why|who|where|when|how)s?\b|어디|언제|왜 |몇|누가|얼마|무슨/;
export const QUESTION = anyOf({
  mark: /\?/,
  open: OPEN_QUESTION,
  english: /^(?:is|are|does|will|any|do (?:we|i|they|you|kids))\b/,
  korean: /(?:[나까가]요|[까냐니]|어때|인가|[는은한]지|있어요?|뭐야)$/,
});

const TRANSPORT = anyOf({
  english: words`metro|subway|tube|bus(?:es)?|trams?|trains?|fly|plane|ferry|station|transport|transit`,
  korean: /지하철|메트로|버스|트램|기차|열차|비행기|대중 ?교통|환승|정류장/,
});

export const DIRECTIONS = anyOf({
  transport: TRANSPORT,
  english: words`walk|far|near each other|distance|quickest|fastest|faster|journey|ride|get off|reach`,
  korean: /도보|거리|멀|먼가|가깝|내려|타[고야면]|[빠빨][르른라를]|이동|넘어가|찾아가/,
});

export const TICKETS = anyOf({
  transport: TRANSPORT,
  english: words`tickets?|cards?|cheapest|contactless|tap|unlimited|singles?|get(?:ting)? around`,
  korean: /끊|티켓|승차권|충전|무제한|교통비|뭐 ?사/,
});

export const BOOKING = anyOf({
  english: words`tickets?|queues?|lines?|slots?|timed|rock up|wait|online|ahead|beforehand|book`,
  korean: /예[약매]|티켓|입장권|(?<![가-힣])[표줄](?![여이])|대기|웨이팅|그냥 ?가도|오픈런/,
});

export const COST = anyOf({
  english: words`pay|charge|cheap|bill|euros?|won(?!')|spent|figure|ballpark`,
  korean: /값|내야|유로|지출|적자|부담|계산/,
});

export const HOURS = anyOf({
  english: words`on an? D|what time|times|running|operat[a-z]+|still get in|doors|kick`,
  korean: /가도 ?[돼되될]|들어갈 ?수|입장 ?(?:가능|[돼되])|몇 ?시|문 |하는 ?날|[해하][요나]+\?/,
});

export const ABOUT = anyOf({
  english: words`why|famous|history|story|built|about|good|interesting|like\?|inside|explain|describe
    |hype|expect`,
  korean:
    /가치|유명|역사|누가|지[은어]|어때|어떤|어떰|괜찮|좋아\?|궁금|소개|재[미밌]|후기|뭐가 ?있|볼 ?[게거]|관람/,
});

export const SHOW = anyOf({
  english: words`read|view|look at|so far|current|overview|summar[a-z]+|rundown|go over|i forg[eo]t
    |(?:which|what) day|did we|where'?s|when'?s`,
  korean:
    /지금까지|현재|짠 ?거|짜 ?[둔놓논]|읽어|까먹|기억|더라|였[지나]|했[지었]|들어 ?(?:가 ?)?있|한눈/,
});

export const CLEAR = anyOf({
  english: words`nothing|no plans?|unplanned|free|(?<!(?:us|me) )off|wing it|by ear`,
  korean: /빈 ?(?:날|채|칸)|아무 ?것|자유|무계획|없는 ?걸로|없이|놔 ?둬/,
});

export const PLAN = anyOf({
  english: words`(?:have|got)(?: [a-z]+)? no(?:thing)?|still|yet|empty|surprise|needs?|structure|ideas?`,
  korean: /비[었어]|아직|없[네는어]|핵심|최선|막막|모르겠|맡[길겨]/,
});

export const SWAP = anyOf({
  english: words`vice versa|reversed?|order|opposite`,
  korean: /반대|거꾸로|순서|서로|뒤집/,
});

export const REMOVE = anyOf({
  english: words`off|out|nope|nah|meh|boring|waste|pass|bye|unnecessary|crowded|no thanks`,
  korean: /노노|노잼|아웃|다음 ?기회|시간 ?낭비|아깝|지루|아닌 ?[것거듯]|그닥|접[자을어]/,
});

export const NEARBY = anyOf({
  english: words`where|places?|spots?|best|local|good`,
  korean: /잘하는|유명한|괜찮은|파는|좋은 ?[데곳]|(?<![가-힣])집/,
});

export const THANKS = anyOf({
  english: words`lifesaver|brilliant|amazing|nice|lovely|cool|love it|(?:good|nice) (?:job|work)
    |helpful|legend|star|bye`,
  korean: /덕분|굿|짱|대박|완벽|훌륭|똑똑|잘[했한]|[맘음]에 ?[들든]|좋[네다]/,
});
