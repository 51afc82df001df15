import { anyOf, regex, words, type PatternTable } from '../../../requests/text/patterns';
import { Scanner } from '../../../requests/text/scanner';
import type { DayStyle } from '../action';

const TOO =
  /\b(?:too|(?<!thanks |thank you )so|way|bit|kinda|quite|pretty|really|very|less|not as|looks|feels|seems|is)/;

const LESS_WALKING = anyOf({
  walking: regex`(?:\b(?:easy on the|too much|tired of|so much|less|cut (?:down|back)(?: on)?(?: the)?) )?
    \bwalk(?:ing|s)?\b(?: (?:too|so) much| less)?`,
  body: words`(?:(?:easy|easier|less time) on [a-z]+ )?(?:knees?|feet|(?<=my )foot|legs)|blisters?|ankle|hip`,
  aid: words`wheelchair|stroller|pram|crutches|cane|mobility|stairs|hills`,
  distance: words`on foot|(?:fewer|many|less) steps|walkable|trekking|close(?:r)? together|far apart
    |back and forth|zig-?zag[a-z]*|spread out|compact|distances|all over the (?:place|city|map)|[\dk]+ (?:steps|km|miles)`,
  travel: words`(?:less|much) (?:travel|travell?ing|moving|running) ?(?:around|time)?`,
  walkingKo: regex`(?:덜 |적게 |너무 많이 )?(?:걷|걸[어을었음으]|도보)[^ ]*(?: ?[거게건])?
    (?: ?(?:좀|너무))?(?: ?(?:줄|힘들|많))?`,
  bodyKo:
    /(?:다리|무릎|발|발목|허리)[가이도을]? ?(?:너무 ?)?(?:아[파프픈]|안 ?좋|불편|다[쳐쳤]|삐)/,
  aidKo:
    /휠체어|유모차|지팡이|목발|거동|물집|관절|오래 ?(?:못 ?)?서 ?[있계]|만 ?보(?![고여자러게면])(?:.{0,8}줄)?|오르막|계단/,
  distanceKo: regex`(?:동선|이동).{0,6}(?:줄|짧|적게|최소|길어|많)|가까운 ?[곳데](?:끼리| ?위주|만)
    |왔다 ?갔다|덜 ?(?:돌아|움직)`,
});

const LATER = anyOf({
  start: words`later|late (?:start|morning)|start\b.*\blate|no(?:t|thing) (?:before|until|till)
    |push\b.*\bback|delay|(?:start|begin)\b.*\b(?:afternoon|after lunch)`,
  notEarly: words`too early|(?:not|n'?t|hate|no)\b[^,.]*\bearly`,
  sleep: words`sleep(?:ing)?|lie[ -]in|(?:in|out of) bed|hungover|alarms?|night owls?
    |(?:lazy|slow|no) mornings?|clubbing|hangover|(?:late|big) night|up late|morning (?:off|free|person|people)`,
  startKo: regex`늦게|늦[춰추]|느[지즈]막|천천히 ?(?:시작|출발|나[가갈])|(?:오후|점심)(?: ?때)?부터
    |(?:점심|오후|낮)(?: ?먹고|때|쯤|에)+ ?(?:시작|출발|나[가갈])`,
  notEarlyKo: /너무 ?(?:일찍|이르|일러)|일찍.{0,8}(?:못|싫|힘들)|오전.{0,3}(?:쉬|비[워우])/,
  sleepKo:
    /늦잠|아침.{0,5}(?:자고|잘래|잠|여유|힘들|못 ?일어)|푹 ?자|알람|과음|숙취|아침형|조식|늦은 ?(?:시작|출발)/,
});

const INDOORS = anyOf({
  shelter: words`indoors?|inside|under ?cover|(?:stay|keep) dry|air[ -]?con[a-z]*
    |(?:no|not|nothing|avoid|less) (?:being )?(?:outdoors?|outside)`,
  rain: words`(?:rain|storm|snow|drizzl|thunder)[a-z]*|pour(?:ing)?|wet|showers?|downpour|bad weather|umbrellas?|soaked|roof
    |(?:chuck|bucket|tip)[a-z]*(?: it)? down|hail|sleet|wash-?out|lightning|gales?|(?:weather|forecast).* (?:awful|terrible|grim|bad)`,
  temperature: words`(?<!with )(?:the|this) (?:heat|cold|sun)|scorching|boiling|freezing|heat ?wave
    |too (?:hot|cold)|\d+ degrees|sweltering|scorcher|windy`,
  shelterKo: /실내|(?:야외|바깥|밖).{0,6}[빼말싫피줄]|시원한|에어컨/,
  rainKo: regex`(?<![가-힣])[비눈][가이]? ?(?:많이 ?)?(?:[오온와올맞]|예보|소식|피[할해하]|내[리려린]|때문)
    |비(?:래|라[고는네던서])|우천|우산|태풍|젖|소나기|천둥|번개|우박|강풍|장마|폭[우설]|날씨가? ?(?:안 ?좋|나[쁘빠])`,
  temperatureKo:
    /폭염|땡볕|햇[빛볕]|[34]\d ?도|영하|[덥춥][대다]|너무 ?[더추][워울]|한파|더위|추위|미세 ?먼지/,
});

const CHILDREN = anyOf({
  english: words`kids?|child|children|toddlers?|baby|son|daughter|little (?:1|ones)
    |family[ -]friendly|twins|boys|girls|niece|nephew|grandkids?|teens?|teenagers?|kiddos?|(?:our|my) youngest|years?[ -]olds?`,
  korean:
    /아이(?!스|디)|애들|애기|아기|막내|어린이|꼬마|초[등딩]|키즈|조카|유치원|손[주자녀]|쌍둥이|아들|(?<![가-힣])(?:딸|애[랑가 ])|\d ?살/,
});

const TOO_EMPTY = anyOf({
  complaint: regex`${TOO} (?:empty|light|thin|sparse|slow|relaxed|boring|quiet|bare)\b`,
  spareTime: words`too much (?:free|spare|down) ?time|to spare|gaps?|(?:extra|spare) (?:time|energy)
    |not much|handle more|(?:done|finish(?:es|ed)?|ends?|over) (?:by|at) T|time (?:left|to kill)|half[ -]empty|is that(?: really)? (?:all|it)|only has
    |twiddl[a-z]+|loose end|sitting around|(?:hours|afternoon) to kill|dead time`,
  complaintKo:
    /너무 ?(?:널널|널럴|한가|여유|느슨|헐렁|비어|비었|적)|허전|심심|휑|아쉬[워운]|아쉽|뿐이|부족|빈약/,
  spareTimeKo:
    /(?:시간|체력)이? ?(?:많이 ?)?(?:남|아[깝까]|[뜨떠뜬])|붕 ?[뜨떠]|(?:오후|저녁)[가이에] ?(?:비[어는네었]|할 ?게 ?없)|[곳개데]밖에|[이그]게 ?(?:다|끝|전부)[야이예]|달랑|나면 ?할 ?게 ?없/,
});

const TOO_FULL = anyOf({
  complaint: regex`${TOO} (?:much|many|busy|packed|full|tight|hectic|intense|heavy|rushed|crammed
    |ambitious|long|crowded|hard|demanding)\b|\b(?:is|looks like|seems like) a lot\b`,
  overload: words`overload[a-z]*|overkill|marathon|keep up|gruel+ing|non-?stop|jam[ -]?packed
    |brutal|insane|crazy|unrealistic|no way we|(?:do|manage|fit) all (?:of )?(?:that|this)|kill (?:us|me)|rush(?:ing)?`,
  fatigue: words`tir(?:ed|ing)|exhaust[a-z]*|overwhelm[a-z]*|jet ?lag[a-z]*|worn out`,
  complaintKo: regex`(?:너무|덜|좀|넘) ?(?:빡[세센셈빡]|빽빽|타이트|많)(?!하?게)|덜 ?빡[^ ]*
    |빡[세센셈](?!게)|빡빡[해한]|바[빠쁘쁜]`,
  overloadKo:
    /무리|과[한해하]|벅[차찬찰]|버[거겁]|부담|강행군|(?<!최)소화|감당|극기 ?훈련|욕심|정신 ?없|숨 ?막|다 ?못 ?[돌보가]|다 ?[돌볼] ?수/,
  fatigueKo: /힘[들드든]|피곤|지[쳐치칠]|쓰러|죽겠|몸살|감기|시차|컨디션|체력.{0,4}[안없딸]/,
});

const LIGHTER = anyOf({
  complaint: TOO_FULL,
  pace: words`light(?:er|en)?|(?:more )?(?:relax[a-z]*|chill[a-z]*|leisurely|laid[ -]back)|easy
    |easier|slow(?:er)?|calm(?:er)?|gentler?|low[ -]key|mellow|lazy`,
  reduction: words`fewer|less|trim|thin out|ease|simplify
    |(?:tone|cut|scale|dial|pare|wind|slim)\b.*\b(?:down|back)`,
  rest: words`(?:more )?(?:rest(?! of)|free time|breaks|down ?time|breathing (?:room|space))|nap
    |siesta|slack|buffer|unwind|recover`,
  paceKo:
    /여유|느긋|(?:널널|한가|편|간단|헐렁)하게|가[볍벼]|쉬엄|천천히|살살|느슨|슬슬|설렁|루즈|널[널럴]|릴[렉랙]스|슬로우|라이트|편안/,
  reductionKo:
    /줄[여이]|덜어|(?:몇|\d) ?(?:개|군데|곳)만? ?빼|(?:군데|곳|조금)만 ?(?:[가갈돌]|다[니닐녀])/,
  restKo: /쉬[고는어자엄게]|쉴|휴식|낮잠|자유 ?시간|숨 ?돌|힐링/,
});

const FULLER = anyOf({
  pace: words`fuller|busier|packed|pack|cram|as much as|(?:make|get) the most|max(?:imi[sz]e)?|beef up`,
  more: words`(?:see|do|add|fit|some|few|couple|squeeze|me|us|want|need|for|take)(?: in)? more
    (?! (?:about|info|nights?|days?))`,
  moreSights: words`more (?:things|stuff|sights|places|activities|to do|to see|sightseeing)
    |another sight|not enough|only \d (?:things?|places?|sights?)`,
  paceKo: /알[차찬]|빡세게|(?:빡빡|빽빽|타이트)하게|꽉|최대한 ?많|부지런|뽕 ?뽑/,
  moreKo: /더 ?(?:많이|넣|채[워우]|추가|보고|돌)|많이 ?[보볼돌넣]|(?:군데|개|곳)만? ?더/,
});

// A row removes the words that it reads, so complaints ("too packed") precede wishes ("packed").
export const STYLES: PatternTable<DayStyle> = [
  ['lessWalking', LESS_WALKING],
  ['later', LATER],
  [
    'earlier',
    /\b(?:earlier|early|dawn|sunrise|beat the crowds?)\b|일찍|이르게|새벽|아침부터|(?:몰리|붐비)기 ?전|[눈해] ?뜨(?:자|기 ?전)/,
  ],
  ['indoors', INDOORS],
  ['children', CHILDREN],
  ['fuller', TOO_EMPTY],
  ['lighter', LIGHTER],
  ['fuller', FULLER],
];

export function findDayStyles(text: string): DayStyle[] {
  const scanner = new Scanner(text);
  const rows = STYLES.filter(([, pattern]) => scanner.takeAll(pattern).length > 0);
  return [...new Set(rows.map(([style]) => style))];
}
