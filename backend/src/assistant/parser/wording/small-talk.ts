import { anyOf, regex, words } from '../../../requests/text/patterns';

const DECISION_WORD = anyOf({
  english: words`yes|yeah|yep|ok|okay|sure|no|nope|accept|reject|apply|confirm|do it|go ahead|go on|go for it|then|why not|fine|alright|works|deal|actually
    |(?:sounds|looks) good|never ?mind|please|it|that`,
  korean:
    /응|네|넵|예|그래|좋아요?|오케이|아니[요야]?|됐어요?|그렇게|콜|그걸로(?: ?[가하]자)?|아냐|해 ?[줘주](?:세요)?/,
  // The lookahead leaves one way to match a word, which keeps the repetition below linear.
  verbKo: /(?:수락|거절|적용)[가-힣]*(?![가-힣])/,
});
export const DECISION = anyOf({
  onlyDecision: regex`^(?:${DECISION_WORD}[ ,.!]*)+$`,
  prefersPrevious:
    /\b(?:way it was|better before|put it back(?! (?:on|to|in)))\b|(?:아까|이?전|원래)(?:가|이|게| ?[게거]가?) ?(?:더 )?[나낫]/,
  undo: /\b(?:undo|revert|scratch that$)\b|^[^PCD]*없던 ?[일걸]로|되돌[려리]|원래대로|실행 ?취소|방금.*취소/,
});
export const THANKS =
  /\b(?:thanks?|thx|ty|cheers|perfect|awesome|great|appreciated?|(?:big|huge) help)\b|고마[워웠]|고맙|감사|땡큐|최고|수고/;
export const HELP = anyOf({
  greeting: /\b(?:hi|hello|hey)\b|안녕|하이/,
  english: words`(?<!(?:big|huge) )help|what (?:else )?(?:can|do) (?:you|u) do|(?:who|what) are you
    |how (?:does this work|do i use)|(?:can|do) i (?:ask|say)|what are my options|commands|features|capable`,
  korean:
    /도움|도와|사용법|기능|누구|어떻게 ?(?:[쓰써]|[사이]용)|[뭐뭘] ?물어|(?:뭐|뭘|무엇을|어떤 ?[거걸]) ?(?:할|해 ?줄) ?[수줄]/,
});
