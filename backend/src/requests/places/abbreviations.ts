import { splitList } from '../text/patterns';

const COUNTRY_NAMES =
  splitList(`영국, 프랑스, 스위스, 이탈리아, 독일, 오스트리아, 체코, 헝가리, 포르투갈,
  네덜란드, 벨기에, 룩셈부르크, 크로아티아, 슬로베니아, 폴란드, 노르웨이, 덴마크, 핀란드`);

/** Most pairs of initials, such as 오프 and 포크, are ordinary words, so only these count. */
const KNOWN_PAIRS =
  splitList(`영프, 프영, 스포, 프스, 스이, 이스, 프이, 이프, 체오, 오체, 오헝, 헝오, 체헝,
  독오, 독체, 독프, 프독, 독스, 네벨, 벨네, 크슬, 슬크`);

/** 스 is Spain next to Portugal, Sweden among Nordic countries, and otherwise Switzerland. */
function expandInitial(word: string, index: number): string | undefined {
  const initial = word.charAt(index);
  if (initial === '스' && [word[index - 1], word[index + 1]].includes('포')) {
    return '스페인';
  }
  if (initial === '스' && /[노덴핀]/.test(word)) {
    return '스웨덴';
  }
  if (initial === '스' && word.indexOf('스') < index) {
    return '스페인';
  }
  return COUNTRY_NAMES.find(name => name.startsWith(initial));
}

/** The country names that a word of initials, such as 프스이, stands for; empty for other words. */
export function expandAbbreviation(word: string): string[] {
  if (word.length < 3 && !KNOWN_PAIRS.includes(word)) {
    return [];
  }
  const names = [...word].flatMap((_, index) => expandInitial(word, index) ?? []);
  return new Set(names).size === word.length ? names : [];
}
