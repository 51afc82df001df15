import { regex } from '../text/patterns';

// Korean attaches particles to names and is often typed without spaces, so a name also starts or
// ends where it touches a word that is usual in a request.

const REQUEST_WORD = regex`여행|신혼|신행|허니문|가족|배낭|자유|우정|효도|혼자|친구|부모님|엄마|아빠|아이|커플|부부
  |일주|여름|가을|겨울|봄|방학|휴가|연휴|연말|추석|설날|내년|올해|다음|이번|크리스마스|보름|열흘|한달|두달|둘이|셋이
  |일정|루트|코스|투어|근교|소도시|맛집|쇼핑|미술관|박물관|야경|오로라|축구|기차|렌터카|예산|추천|위주|포함|제외
  |빼고|말고|시작|출발|도착|입국|출국|아웃|경유|왕복|남부|북부|그리고`;
const PARTICLE = regex`이랑|랑|하고|이나|이요|에서|부터|까지|으로|[은는이가을를와과에로도만의나요쪽인]`;
const VERB_STEM =
  /가[고는려요자서기면볼보봤족]|갈|갔|간다|다녀|들[어러르렀]|거쳐|찍고|보[고러]|빼|뺀|안가|꼭/;

const WORD_START = regex`(?:^|[^가-힣]|\d(?:박|일|일간|주|주일|주간|월|월[초말]|명|인|달|만원)${PARTICLE}?
  |(?:${REQUEST_WORD}|일주일)${PARTICLE}?)$`;
const WORD_END = regex`^${PARTICLE}{0,2}(?:$|[^가-힣]|${REQUEST_WORD}|${VERB_STEM})`;
const LONE_PARTICLE = regex`^${PARTICLE}?$`;
const MAX_CONTEXT_LENGTH = 10;

export function isHangul(character: string): boolean {
  return character >= '가' && character <= '힣';
}

export function isWordStart(text: string, index: number): boolean {
  return isHangul(text.charAt(index))
    ? WORD_START.test(text.slice(Math.max(0, index - MAX_CONTEXT_LENGTH), index))
    : !/[a-z]/.test(text.charAt(index - 1));
}

/** `index` is that of the first character after the word. */
export function isWordEnd(text: string, index: number): boolean {
  return isHangul(text.charAt(index - 1))
    ? WORD_END.test(text.slice(index, index + MAX_CONTEXT_LENGTH))
    : !/[a-z]/.test(text.charAt(index));
}

/** True when `gap`, the text between two names, is empty or only a particle. */
export function isNameJoint(gap: string): boolean {
  return LONE_PARTICLE.test(gap);
}
