import { regex, type PatternTable } from '../../../requests/text/patterns';

// Wordings of requests to change the trip. P, C, D and T stand for a place, city, day and time.

export const REFERENCE = regex`\b(?:it|that|this|there|them)\b(?!'s| (?:trip|city|route))
  |그거|그걸|그건|그것|거기|거긴|그곳|그 ?(?:곳|집|근처|주변|장소)|이거|여기|저기|^[^PCD]*T ?으?로`;

export const WHOLE_TRIP = regex`\b(?:trip|everything|all|every|whole|entire|overall|total|holiday|vacation|days)\b
  |전체|전부|여행|모든|매일|전반|전 ?일정|총|(?<![가-힣])다(?= |$)`;

export const ADD = regex`\b(?:add|put|include|insert|visit|see|do|go|fit|squeeze|slot|schedule|pencil|stop (?:by|at|in)
  |check out|throw in|swing by|hit|want|wanna|like|love|stay|spend|tack on|miss|stick|pop|chuck|throw|work in
  |(?:make|find|there|have|got) (?:time|room|space)|must|bucket list|unmissable|dying to|dream|recommended|keen|interested in|head to|try)\b
  |넣|추가|포함|끼워|껴|가고|가자|갈래|갈까|갈 수|갈게|가 ?[보볼봐]|가면|가야|보고|볼래|보러|보자|들[르를러리렀]|방문|잡아|싶|담아
  |구경|봐야|볼 ?수|[PC]도 ?(?:부탁|좀|꼭)|껴|붙여|타[고자]|올라[가갈]`;

export const MOVE = regex`\b(?:move|shift|push|bring|reschedule|postpone|change|set|switch|bump|slide|send|transfer)\b
  |옮|이동|바[꿔꾸꿀]|변경|미[뤄루]|당[겨기]|늦[춰추]|보내|넘겨|땡겨`;

export const REMOVE = regex`\b(?:remove|delete|drop(?! by)|skip|cancel|ditch|scrap|scratch(?= (?:the )?[PC])|cut|forget|exclude|without|lose
  |get rid|pass on|(?:take|get|cross|strike|knock|leave|pull|kick)\b.*\b(?:off|out)|axe|bin|nix|erase|omit|dump
  |[PC] (?:can go|is out|has to go)|(?:do|live) without|already (?:been|seen|saw|visited|did|done)|(?:not|n'?t) bother
  |changed (?:my|our) minds?|hate|overrated|no (?:need|point|interest)|(?:did|saw|visited|been to)\b.*\b(?:last (?:year|time|trip)|already)
  |not worth|tourist trap|no(?: more| need(?: for)?)?(?= (?:the )?[PC])
  |(?:not|don'?t|won'?t|no longer|rather not)(?: really| that)? (?:interested|want|wanna|need|go|going|visit|see|do|care|feel like|keen|like|into|fussed|fancy|doing|a fan))\b
  |빼|뺄|삭제|지[워우울]|제외|취소|없애|생략|스킵|[PC](?:[은는도]|.*그냥)? ?패스(?:$|[하할해])|안 ?[가갈볼봐]|[가보]기 ?싫|(?:관심|필요) ?없|지 ?(?:말|않)
  |없어도|없이|건너 ?[뛰뛸]|넘어가|포기|제거|날려|치워|거르|거를|못 ?[가갈]|안 ?(?:땡|끌|내[키켜]|해도|할)|[PC][은는]? ?(?:별로|됐)|이미 ?[가봤갔]
  |(?<![가-힣])됐어|(?:가 ?봐|갔다 ?와|다녀와)서|굳이|싫[어대다]`;

export const NEGATED_REMOVE = regex`(?:\b(?:not|never|no way|cannot|dont|cant)|n't)\b.*\b(?:miss|skip|forget|without|drop|remove)\b
  |빼(?:지|먹지|놓지|놓을 ?수|면 ?안)|안 ?(?:가|보)면|안 ?[갈볼] ?수[가는]? ?없|놓[치칠]`;

export const CLEAR = regex`\b(?:clear|wipe|reset|free up)\b|^(?:please )?empty\b|\b(?:keep|leave) D (?:free|empty|open)
  |\b(?:free|day off|nothing) on D|\bD (?:as )?a (?:free day|day off)|비[워우]|초기화|리셋|아무것도 ?(?:안|하지)`;
export const ALL_ITEMS = /\b(?:everything|all|plans?|schedule|itinerary)\b|일정(?!에서)|전부|모두/;

export const SWAP = regex`\b(?:swap|switch|exchange|replace|flip|trade|substitute|instead|rather than|in place of|change)\b
  |바[꿔꾸꿀]|교체|교환|대신|말고|변경|스왑|체인지|대체|\bother way a?round|[PD] before (?:the )?[PD]|\b(?:rather|prefer)\b.*\b(?:than|over)\b|[PCD]보다.*[PCD]`;
/** The place or city to drop is named second. */
export const REVERSED_SWAP = /(?:instead of|than|over|in place of) (?:the )?[PC][^PC]*$/;

export const REPLAN = regex`\b(?:re-?plan|re-?do|rework|rethink|revise|revamp|overhaul|rebuild|regenerate|reshuffle|re-?arrange|start over|from scratch|(?<!(?:go|visit|see|it) )again
  |different|(?:new|another|other) (?:plan|itinerary|schedule|version|options?|route|ideas?)
  |(?:not feeling|not happy with|hate) D|something else|alternative|mix\b.*\bup|shake up|a?fresh|new 1|have another go)\b
  |다시|새로|처음부터|갈아 ?엎|다르게|다른(?! ?날)|[맘음]에 ?안|별로|딴 ?[걸거데]|새롭게|재구성|새 ?(?:일정|코스)`;

export const PLAN_VERB = regex`(?<!\b(?:the|my|our|to|i|we|any|'s) )\bplan\b(?! to)|\b(?:fill|organi[sz]e|arrange|sort out|map out|figure out
  |optimi[sz]e|put together|build|generate|create|come up with|draft|draw up|design|work out)\b
  |(?<![진가공날])짜(?!리|증)|짤|채[워우]|세[워우]|만들|구성|최적화|정리해`;

export const PLAN = regex`${PLAN_VERB}|${REPLAN}
  |\b(?:plan|planning|itinerary|schedule|suggest|suggestions?|recommend|ideas?|things to do|what (?:should|can|could|to)\b.*\b(?:do|see)|where should)\b
  |일정|코스|계획|스케[줄쥴]|동선|추천|뭐 ?(?:하|할|해|보|볼|없)|어디 ?[가갈]|루트|플랜|알아서`;

export const PLAN_HINT =
  /\b(?:do|see|go|spend|visit|something|anything|sights|highlights|help|sort|handle|prepare)\b|어떻게|뭐|뭘|어디|부탁|[볼갈]만한|명소|관광|준비/;

export const DAY_TRIP =
  /\b(?:day ?-?trip|excursion|for the day|side trip)|당일|근교|다녀[오올와]|갔다 ?[오올와]/;

export const NIGHT_COUNT = regex`(\d+) ?(?:(?:more|extra|less|fewer|additional) )?(?:nights?\b|days?\b|박|일|밤)`;
export const NIGHTS = regex`\b(?:\d+|an?|another|extra|more|less|fewer|additional) nights?\b|\d ?[박밤]|숙박.*(?:늘|줄|추가)`;
export const STAY_LENGTH = regex`\b(?:\d+|an?|another|extra|more|less|fewer) days?\b|\d일
  |\b(?:extend|shorten|longer|shorter|(?:more|less) time)\b|연장|더 ?(?:오래|있|머[물무]|묵)`;
export const STAY_PLAN =
  /\b(?:itinerary|schedule|what to do|ideas)\b|(?:박|일|days) ?(?:일정|코스|동안)/;
export const MORE_NIGHTS =
  /\b(?:add|more|extra|another|additional|extend|longer)\b|\+|추가|더|늘|연장/;
export const FEWER_NIGHTS =
  /\b(?:less|fewer|cut|reduce|shorten|shorter|remove|drop|take|trim)\b|줄[여이일]|빼|덜|단축/;
export const EXACT_NIGHTS =
  /\b(?:to|only|just) \d+(?! (?:more|extra|less))|\bmake (?:it|that|C) \d+(?! (?:\w+ )?(?:more|less|longer|shorter))|(?:박|일|days) ?(?:으?로|만(?! ?(?:더|줄|빼|추가|늘)))/;

export const POSITIONS: PatternTable<'before' | 'after'> = [
  ['before', /\bbefore C|C ?(?:가기 ?)?(?:전|앞)/],
  ['after', /\b(?:after|between) C|C ?(?:다음|뒤|후|이후|사이)/],
];

export const SHIFT_SIGNS: PatternTable<number> = [
  [-1, /\b(?:earlier|sooner|forward)\b|[당땡][겨기]|일찍|빨리|앞으로/],
  [1, /\b(?:later|delay|postpone|push)\b|\b(?:move|shift)\b.*\bback\b|늦[게춰추]|미[뤄루]|뒤로/],
];

export const PARTS_OF_DAY: PatternTable<string> = [
  ['10:00', /\b(?:morning|first thing)\b|오전|아침/],
  ['14:30', /\b(?:afternoon|after lunch)\b|오후|점심 ?(?:먹고|후)/],
  ['12:30', /\blunch|점심/],
  ['20:30', /night\b|\bafter dinner|밤|야경|저녁 ?먹고/],
  ['19:00', /\b(?:evening|dinner|sunset)\b|저녁/],
];
