import { anyOf, regex, words, type PatternTable } from '../../../requests/text/patterns';

// Wordings of requests to change the trip. P, C, D and T stand for a place, city, day and time.

export const REFERENCE = anyOf({
  pronoun: /\b(?:it|that|this|there|them)\b(?!'s| (?:trip|city|route))/,
  pronounKo: /그거|그걸|그건|그것|거기|거긴|그 ?(?:곳|집|근처|주변|장소)|이거|여기|저기/,
  onlyVerdict: /^(?:(?:meh|nah|hm+),? )?not (?:for (?:me|us)|(?:my|our) thing|interested)\W*$/,
  onlyVerdictKo: regex`^(?:(?:[음흠오와아]|그럼|별로|딱히|그닥|꼭) )*
    (?:안 ?(?:[끌땡갈]|내[키켜])|관심 ?없|가 ?볼래|갈래|가(?: ?보)?고 ?싶)[가-힣]*[.!]*$`,
  onlyTimeKo: /^[^PCD]*T ?으?로/,
});

export const WHOLE_TRIP = anyOf({
  english: words`trip|everything|all|every|whole|entire|overall|total|holiday|vacation|days`,
  korean: /전체|전부|여행|모든|매일|전반|전 ?일정|총|(?<![가-힣])다(?= |$)/,
});

export const ADD_COMMAND = anyOf({
  english: words`add|put|include|insert|fit|squeeze|slot|schedule|pencil|tack on|stick|pop|chuck
    |throw|work in|(?:make|find|there|have|got) (?:time|room|space)`,
  korean: /넣|추가|포함|끼워|껴|잡아|담아|붙여|[PC]도 ?(?:부탁|좀|꼭)/,
});

export const ADD = anyOf({
  command: ADD_COMMAND,
  visit: words`visit|see|do|go|stop (?:by|at|in)|check out|swing by|hit|stay|spend|head to|try`,
  wish: words`want|wanna|like|love|miss|must|bucket list|unmissable|dying to|dream|recommended
    |keen|interested in`,
  visitKo: /가[고자면야]|갈[래까게]|갈 수|가 ?[보볼봐]|들[르를러리렀]|방문|타[고자]|올라[가갈]/,
  seeKo: /보[고러자]|볼래|구경|봐야|볼 ?수|싶/,
});

/** Said of the place in focus, without naming it. */
export const AGREES_TO_VISIT =
  /\b(?:sounds|looks) (?:nice|good|great|fun|cool)|\blet'?s go\b|D에? ?(?:갈[래게]|가[자고]|볼[래게])/;

export const MOVE = anyOf({
  english: words`move|shift|push|bring(?! (?:something|anything|stuff))|reschedule|postpone|change|set|switch|bump|slide|send|transfer`,
  korean: /옮|이동|바[꿔꾸꿀]|변경|미[뤄루]|당[겨기]|늦[춰추]|(?<!들여 ?)보내|넘겨|땡겨/,
});

const NEGATION = /(?:not|don'?t|doesn'?t|won'?t|no longer|rather not)(?: really| that| too| so)?/;

export const REMOVE = anyOf({
  command: words`remove|delete|drop(?! by)|skip|cancel|ditch|scrap|scratch(?= (?:the )?[PC])|cut
    |forget|exclude|without|lose|get rid|pass on|axe|bin|nix|erase|omit|dump`,
  phrasalVerb: words`(?:take|get|cross|strike|knock|leave|pull|kick|come)\b.*\b(?:off|out)(?! to\b| at\b| for\b)
    |give (?:the )?[PC] a miss|[PC] (?:can go(?! (?:on|to|in|at))|is out|has to go)`,
  refusal: words`${NEGATION} (?:interested|want|wanna|need|go|going|visit|see|do|care|feel like
    |keen|like|into|fussed|fancy|doing|a fan|big on)|(?:not|n'?t)(?: be)? bother(?:ed)?`,
  doubt: words`(?:no|(?:do|wo)n'?t have(?: enough)?) time|(?:don'?t think|doubt) (?:we|i)|do without|(?:can|ha(?:ve|s) to) wait(?! (?:in|at|long))
    |(?:isn'?t|not) (?:needed|necessary|happening|a priority)|can'?t (?:make|do)`,
  dislike: words`changed (?:my|our) minds?|hates?|overrated|no (?:need|point|interest)|not worth
    |tourist trap|(?:sick|enough) of|(?:not|n'?t)(?: really)? (?:my|our) thing|not for (?:me|us)
    |[PC][ :,-]+no$|no(?: more| need(?: for)?)?(?= (?:the )?[PC])`,
  visited: words`already (?:been|seen|saw|visited|did|done)
    |(?:did|done|saw|seen|visited|been to)\b.*\b(?:last (?:year|time|trip)|already|before$)`,
  commandKo:
    /빼|뺄|삭제|지[워우울]|제외|취소|없애|생략|스킵|제거|날려|치워|들어내|잘라|드[랍롭]|캔슬/,
  skipKo:
    /[PC](?:[은는도]|.*그냥)? ?패스(?:$|[하할해요])|건너 ?[뛰뛸]|넘어가|포기|P[은는] ?다음에|[PC][은는] ?다음 ?(?:번|기회)|거[르를]/,
  refusalKo:
    /안 ?(?:[가갈볼봐땡끌할탈]|올라|들[어를러]|내[키켜]|해도)|못 ?[가갈]|지 ?[말않]|없어도|없이/,
  dislikeKo: regex`[가보]기 ?싫|싫[어대다]|(?:관심|필요)[이가]? ?없|[PC][은는]? ?(?:별로|됐)
    |(?<![가-힣])됐어|굳이|질렸|지겨|안 ?좋아[해하]|시간이? ?(?:없|안 ?[돼되될])|취향이? ?아[니냐님]`,
  visitedKo:
    /이미 ?[가봤갔]|(?:가 ?봐|갔다 ?와|다녀와)서|(?:번에|전에|작년에) ?(?:가 ?봤|봤|갔|다녀왔)/,
});

export const KEEP =
  /\b(?:keep|stays?|is fine|just C|only C)\b|그대로|유지|남[기겨]|(?:놔 ?| )[두둬]/;

/** A night goes from the first city to the second. */
export const TRANSFER =
  /C.*(?:\bgive (?:it|that) to|\bput it in) C|\bfrom C to C|C.*C(?:으?로|에) ?(?:옮|넘|돌|줘|주)/;

/** Refuses a kind of place, as in "no more churches". */
export const TOO_MANY =
  /\b(?:no|too many|fewer|less|enough|fed up|if (?:i|we) see (?:1 more|another))\b|너무 ?많|그만|지긋지긋|말고|별로/;

export const NEGATED_REMOVE = anyOf({
  english:
    /(?:\b(?:not|never|no way|cannot|dont|cant)|n't)\b.*\b(?:miss|skip|forget|without|drop|remove)\b/,
  korean: /빼(?:지|먹지|놓지|놓을 ?수|면 ?안)|안 ?[가보]면|안 ?[갈볼] ?수[가는]? ?없|놓[치칠]/,
});

export const CLEAR = anyOf({
  command: /\b(?:clear|wipe|reset|free up)\b|^(?:please )?empty\b/,
  dayOff: words`(?:keep|leave) D (?:[a-z]+ly )?(?:free|empty|open|unplanned|blank)|D [a-z]+ly blank
    |(?:free|day off|nothing) on D|D (?:as )?a (?:free day|day off)`,
  korean:
    /비[워우]|초기화|리셋|백지|밀어 ?버|(?:싹|다) 밀어|계획 ?없애|발길 ?닿|클리어|아무 ?(?:것|일정|계획)도 ?(?:안|[하넣잡]지|없이)/,
});
export const ALL_ITEMS = /\b(?:everything|all|plans?|schedule|itinerary)\b|일정(?!에서)|전부|모두/;

export const SWAP = anyOf({
  command: words`swap|switch|exchange|replace|flip|trade|substitute|change|other way a?round`,
  preference: words`instead|rather than|in (?:its place|place of)|(?:rather|prefer)\b.*\b(?:than|over)`,
  order: /[PD] before (?:the )?[PD]|^D ?→ ?D$|D first\b.*D (?:after|second)/,
  korean:
    /맞바|바[꿔꾸꿀]|교체|교환|대신|말고|변경|스왑|체인지|대체|[PCD]보[다단].*[PCD]|[PC].*[PC]보다 ?(?:먼저|나중)|(?:P|그) ?자리에/,
});
/** A replacement whose second place may be missing from the guides. */
export const REPLACES_PLACE = /P ?대신|\b(?:replace|instead of) (?:the )?P/;
/** The place or city to drop is named second. */
export const REVERSED_SWAP = /(?:instead of|than|over|in place of) (?:the )?[PC][^PC]*$/;

export const REPLAN = anyOf({
  command: words`re-?plan|re-?do|rework|rethink|revise|revamp|overhaul|rebuild|regenerate|reshuffle
    |re-?arrange|mix\b.*\bup|shake up`,
  again: words`start over|from scratch|(?<!(?:go|visit|see|it) )again|a?fresh|have another go`,
  different: words`different|something else|alternative|new 1
    |(?:new|another|other) (?:plan|itinerary|schedule|version|options?|route|ideas?)`,
  dislike: words`(?:not feeling|not happy with|hate) D`,
  againKo: /다시|새로|처음부터(?! ?끝)|갈아 ?엎|새롭게|재구성|새 ?(?:일정|코스)/,
  differentKo: /다르게|다른(?! ?날)|[맘음]에 ?안|별로(?! ?안 ?[끌땡])|딴 ?[걸거데]/,
});

export const PLAN_VERB = anyOf({
  plan: /(?<!\b(?:the|my|our|to|i|we|any|'s) )\bplan\b(?! to)/,
  synonym: words`fill|organi[sz]e|arrange|sort out|map out|figure out|optimi[sz]e|put (?:[a-z]+ ){0,2}together|whip up|cook up|lay out|sketch
    |build|generate|create|come up with|draft|draw up|design|work out`,
  korean:
    /(?<![진가공날])짜(?!리|증)|짤|채[워우]|세[워우]|만들|구성|최적화|정리해(?!서)|알아서|[뭐뭘] ?넣/,
});

export const PLAN = anyOf({
  verb: PLAN_VERB,
  again: REPLAN,
  noun: words`plan|planning|itinerary|schedule|suggest|suggestions?|recommend|ideas?|things to do`,
  question: words`what (?:should|can|could|to)\b.*\b(?:do|see)|where should`,
  nounKo: /일정|코스|계획|스케[줄쥴]|동선|추천|루트|플랜|알아서/,
  questionKo: /뭐 ?[하할해보볼없]|어디 ?[가갈]/,
});

export const PLAN_HINT = anyOf({
  english: words`do|see|go|spend|visit|something|anything|sights|highlights|help|sort|handle|prepare`,
  korean: /어떻게|뭐|뭘|어디|부탁|[볼갈]만한|명소|관광|준비|맡길/,
});

export const DAY_TRIP = anyOf({
  english:
    /\b(?:day ?-?trip|excursion|for the day|side trip|town near|out of (?:town|the city)|out to C|C and back|C.* in (?:a|1) day)/,
  korean: /당일|근교|다녀[오올와]|갔다(?:가| ?[가-힣]+에)? ?[오올와]/,
});

export const NIGHT_COUNT =
  /(\d+) ?(?:(?:more|extra|less|fewer|additional) )?(?:nights?\b|days?\b|박|일|밤)/;
export const NIGHTS =
  /\b(?:\d+|an?|another|extra|more|less|fewer|additional) nights?\b|\d ?[박밤]|숙박.*[늘줄추]/;
export const STAY_LENGTH = anyOf({
  count: /\b(?:\d+|an?|another|extra|more|less|fewer) days?\b|\d일/,
  change: words`extend|shorten|longer|shorter|(?:more|less) time|C by a night`,
  changeKo: /연장|C.*(?:길게|짧게)|더 ?(?:오래|있|머[물무]|묵)/,
});
export const STAY_PLAN =
  /\b(?:itinerary|schedule|what to do|ideas)\b|(?:박|일|days) ?(?:일정|코스|동안)/;
export const MORE_NIGHTS =
  /\b(?:add|more|extra|another|additional|extend|longer)\b|\+|추가|더|늘|연장/;
export const FEWER_NIGHTS = anyOf({
  english: words`less|fewer|cut|reduce|shorten|shorter|remove|drop|take|trim|shave|knock|lose|early|earlier|sooner`,
  korean: /줄[여이일]|짧게|일찍|빼|덜|단축/,
});
export const EXACT_NIGHTS = anyOf({
  target: /\b(?:to|only|just) \d+(?! (?:more|extra|less))/,
  makeIt: /\bmake (?:it|that|C) \d+(?! (?:\w+ )?(?:more|less|longer|shorter))/,
  korean: /(?:박|일|days) ?(?:으?로|만(?! ?(?:더|줄|빼|추가|늘))|이?면 ?(?:충분|[돼되될]))/,
});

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
  ['20:30', /night\b|\bafter (?:dinner|dark)|밤|야경|저녁 ?먹고/],
  ['19:00', /\b(?:evening|dinner|sunset|dusk)\b|저녁|노을|일몰|해 ?질/],
];
