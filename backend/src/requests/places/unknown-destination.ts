import { anyOf, regex, toGlobal, words } from '../text/patterns';

const LENGTH = /\d+ ?(?:박|일|주|달|days)/;
const PLACE_NOUN = /city|islands?|earth|land|beach|valley|coast|kingdom/;
const PHRASE_END = regex`$|[,.!?]| \d| (?:for|with|in|on|and|this|next|during|please)\b`;

/** The positions in which a request names its destination. Each captures one word. */
const DESTINATION_SLOT = anyOf({
  afterPreposition: regex`\b(?:in|around|across|visit|(?:trip|go|going|travel|fly|flying) to)
    [ ]([a-z]{4,})(?=(?: ${PLACE_NOUN})?${PHRASE_END})`,
  // In English, a word before the length is too often an adjective, as in `scenic 8 days`.
  beforeLengthKo: regex`^([가-힣]{2,}?)(?:에서|으?로)?(?: 여행)? ${LENGTH}`,
});

/** Words that fill those positions without being a destination or any other condition. */
const ORDINARY_WORD = anyOf({
  anywhere: words`(?:some|any|every|wher)[a-z]+|abroad|overseas|countries|cities|towns|places`,
  manner: words`total|style|luxury|comfort|mind|advance|general|peace|cheap|budget|slow|quick|short
    |romantic|easy|chill|fun|warm|sunny|sunshine|snow|relax|adventure|culture|[a-z]+(?:ing|ly|ed)`,
  logistics: words`hotels?|hostels?|trains?|rail|cruise|business|economy|school|college|work`,
  anywhereKo: /어디|아무|해외|외국|나라|도시|추천|랜덤/,
  mannerKo:
    /힐링|가성비|럭셔리|감성|낭만|여유|알뜰|저렴|휴식|사진|야경|기차|렌[터트]|크루즈|패키지|뚜벅|자유/,
  occasionKo: /기념|퇴사|졸업|은퇴|전역|생일|연차|연휴|방학|휴[학직]|출장|처음|순례|직장인|학생/,
  fillerKo: /^(?:대충|대략|그냥|무조건|일단|최[소대]|기간|일정|예산|전체|올해|내년|이번|[여남]자)/,
  inflectionKo: /(?:[게서고는은한랑에요면히]|없이|까지|부터)$/,
});

/** The words of `text` that stand where a destination would. Numbers must be digits already. */
export function listDestinationWords(text: string): string[] {
  return [...text.matchAll(toGlobal(DESTINATION_SLOT))]
    .flatMap(match => match.slice(1).find(Boolean) ?? [])
    .filter(word => !ORDINARY_WORD.test(word));
}
