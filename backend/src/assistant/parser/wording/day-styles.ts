import { regex, type PatternTable } from '../../../requests/text/patterns';
import { Scanner } from '../../../requests/text/scanner';
import type { DayStyle } from '../action';

const TOO = /\b(?:too|so|way|bit|kinda|quite|pretty|really|very|less|not as|looks|feels|seems|is)/;

// A row removes the words that it reads, so complaints ("too packed") precede wishes ("packed").
export const STYLES: PatternTable<DayStyle> = [
  [
    'lessWalking',
    regex`(?:\b(?:easy on the|too much|tired of|so much|less|cut (?:down|back)(?: on)?(?: the)?) )?\bwalk(?:ing|s)?\b
      (?: (?:too|so) much| less)?
      |\b(?:on foot|knees?|feet|legs hurt|wheelchair|stroller|(?:fewer|many|less) steps|mobility|blisters?|ankle|crutches|walkable|trekking
      |close(?:r)? together|(?:less|much) (?:travel|travelling|traveling|moving|running) ?(?:around|time)?|back and forth|spread out|compact)\b
      |(?:덜 |적게 |너무 많이 )?(?:걷|걸어|걸을|걸음|도보)[^ ]*(?: ?[거게건])?(?: ?(?:좀|너무))?(?: ?(?:줄|힘들|많))?
      |(?:다리|무릎|발)[가이도]? ?(?:너무 ?)?(?:아[파프픈]|안 ?좋|불편)|휠체어|유모차|(?:동선|이동).{0,6}(?:줄|짧|적게|최소|길어|많)
      |가까운 ?(?:곳|데)(?:끼리|위주| 위주|만)|왔다 ?갔다|거동|물집|덜 ?(?:돌아|움직)`,
  ],
  [
    'later',
    regex`\b(?:too early|not so early|no early|later|late (?:start|morning)|start\b.*\blate|sleep(?:ing)? (?:in|late)|lie[ -]in
      |(?:lazy|slow) morning|no(?:t|thing) (?:before|until|till)|morning (?:off|free|person|people)
      |(?:not|n'?t|hate|no)\b[^,.]*\bearly|push\b.*\bback|delay|(?:start|begin)\b.*\b(?:afternoon|after lunch)|stay in bed|hungover|alarms?)\b
      |늦잠|늦게|늦[춰추]|느지막|느즈막|천천히 ?(?:시작|출발|나[가갈])|너무 ?(?:일찍|이르|일러)|오전.{0,3}(?:쉬|비[워우])|(?:오후|점심)(?: ?때)?부터
      |아침.{0,5}(?:자고|잘래|잠|여유|힘들|못 ?일어)|푹 ?자|알람|일찍.{0,8}(?:못|싫|힘들)|(?:점심 ?먹고|오후에) ?(?:시작|출발|나[가갈])`,
  ],
  ['earlier', /\b(?:earlier|early)\b|일찍|이르게/],
  [
    'indoors',
    regex`\b(?:indoors?|inside|rain[a-z]*|pour(?:ing)?|storm[a-z]*|snow[a-z]*|wet|showers?|drizzl[a-z]*|thunder[a-z]*|downpour|under ?cover|(?:stay|keep) dry
      |(?:no|not|nothing|avoid|less) (?:being )?(?:outdoors?|outside)|(?:the|this) (?:heat|cold|sun)|scorching|air[ -]?con[a-z]*|boiling|freezing|heat ?wave|bad weather|too (?:hot|cold))\b
      |실내|(?<![가-힣])[비눈][가이]? ?(?:많이 ?)?(?:[오온와올]|예보|소식|피[할해하]|맞|내[리려린]|때문)|우천|소나기|폭염|날씨[가]? ?(?:안 ?좋|나[쁘빠])|[덥춥]대|너무 ?[더추][워울]
      |(?:야외|바깥|밖).{0,6}(?:빼|말|싫|피|줄)|장마|시원한|에어컨|폭[우설]|한파|더위|추위|미세 ?먼지`,
  ],
  [
    'children',
    regex`\b(?:kids?|child|children|toddlers?|baby|son|daughter|little (?:1|ones)|family[ -]friendly|years?[ -]olds?)\b
      |아이(?!스|디)|애들|애기|아기|어린이|꼬마|초등|키즈|아들|(?<![가-힣])(?:딸|애[랑가])|\d ?살`,
  ],
  [
    'fuller',
    regex`${TOO} (?:empty|light|thin|sparse|slow|relaxed|boring|quiet|bare)\b|too much (?:free|spare|down) ?time
      |\b(?:to spare|gaps?|(?:extra|spare) (?:time|energy)|not much|handle more)\b
      |너무 ?(?:널널|널럴|한가|여유|느슨|헐렁|비어|비었|적)|허전|심심|휑|(?:시간|체력)이? ?(?:많이 ?)?남|아쉬[워운]|부족|빈약`,
  ],
  [
    'lighter',
    regex`${TOO} (?:much|many|busy|packed|full|tight|hectic|intense|heavy|rushed|crammed|ambitious|long|crowded|hard|demanding)\b
      |\b(?:light(?:er|en)?|(?:more )?(?:relax[a-z]*|chill[a-z]*|leisurely|laid[ -]back|rest|free time|breaks)|easy|easier|slow(?:er)?
      |tir(?:ed|ing)|exhaust[a-z]*|overwhelm[a-z]*|fewer|less|calm(?:er)?|gentler?|trim|(?:tone|cut|scale|dial|pare|wind|slim)\b.*\b(?:down|back)|breathing room|jet ?lag[a-z]*
      |(?:more )?(?:down ?time|breathing space)|low[ -]key|mellow|nap|siesta|slack|buffer|unwind|recover|lazy|thin out|ease|simplify|overload[a-z]*|overkill|marathon|keep up|gruel+ing|non-?stop|jam[ -]?packed|brutal|insane|worn out|(?:is|looks like|seems like) a lot)\b
      |(?:너무|덜|좀|넘) ?(?:빡[세센셈빡]|빽빽|타이트|많)(?!하?게)|덜 ?빡[^ ]*|빡[세센셈](?!게)|빡빡[해한]|여유|느긋|널널하게|가볍|가벼|한가하게
      |힘[들드든]|피곤|무리|쉬엄|쉬고|쉬는|쉴|천천히|줄[여이]|덜어|편하게|지[쳐치칠]|살살|느슨
      |과[한해하]|벅[차찬찰]|버[거겁]|부담|강행군|쓰러|죽겠|몸살|(?<!최)소화|감당|극기 ?훈련|휴식|낮잠|자유 ?시간|숨 ?돌|힐링|간단하게|슬슬|헐렁하게|시차|컨디션|체력.{0,4}(?:안|없|딸)|(?:몇|\d) ?(?:개|군데|곳)만? ?빼|바[빠쁘쁜]`,
  ],
  [
    'fuller',
    regex`\b(?:fuller|busier|packed|pack|cram|not enough|as much as|(?:see|do|add|fit|some|few|couple|squeeze|me|us|want|need)(?: in)? more(?! (?:about|info|nights?|days?))|only \d (?:things?|places?|sights?)|(?:make|get) the most|max(?:imi[sz]e)?|beef up|another sight
      |more (?:things|stuff|sights|places|activities|to do|to see|sightseeing))\b
      |알차|알찬|빡세게|빡빡하게|빽빽하게|타이트하게|꽉|더 ?(?:많이|넣|채[워우]|추가|보고|돌)|많이 ?(?:보|볼|돌|넣)
      |(?:군데|개|곳)만? ?더|최대한 ?많|부지런|뽕 ?뽑`,
  ],
];

export function findDayStyles(text: string): DayStyle[] {
  const scanner = new Scanner(text);
  const rows = STYLES.filter(([, pattern]) => scanner.takeAll(pattern).length > 0);
  return [...new Set(rows.map(([style]) => style))];
}
