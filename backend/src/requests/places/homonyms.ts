import { regex, splitList } from '../text/patterns';

/** Names that are also ordinary words or first names. They count only where a place is expected. */
export const AMBIGUOUS_NAMES = new Set(
  splitList(`nice, split, bath, bled, cork, nancy, leon, levi, alba, vis, bol, kas, nis, brig, alta,
    angers, limerick, hydra, essen, troy, bran, santiago, 비스, 레비, 로빈, 루카, 오번, 보스,
    고조, 메스, 리기, 로즈, 고다, 소예, 칸, 릴, 렌, 툰, 캉, 본, 님, 니시, 우치, 피라, 이아, 카스, 카시,
    파로, 데리, 리즈, 코크, 레온, 브란, 트로이, 티라노, 모노폴리, 에비앙`),
);

/** Names whose ordinary meaning is itself common in trip requests. They need the most context. */
export const TRAVEL_WORD_NAMES = new Set(
  splitList(`tours, bar, spa, side, champagne, victoria, constance, zara, thorn, trent, gent, rabat,
    angora, 코스, 보도, 알바, 비고, 볼, 포, 바`),
);

const NATIONALITY = /[a-z]+(?:ish|ian|ese)|french|german|greek|dutch|swiss|czech/;

/** Phrases that contain or resemble a place name without naming a destination. */
export const FALSE_NAME = regex`
  \b${NATIONALITY}[ -](?:speak[a-z]*|language|lessons?|restaurants?|air(?:lines?|ways)?|museum|steps
    |fries|toast|francs?|pounds?|baths?)\b
  |\b(?:speak|learn|study|say|translate)[a-z]* (?:[a-z]+ ){0,3}?${NATIONALITY}\b
  |\b${NATIONALITY}(?= (?:food|cuisine) in )
  |\bair france|\bparis baguette|\bnordic walking
  |(?<!\b(?:in|from|and) )\bsplit(?= (?:it|up|the|my|our|evenly|equally)\b
    |(?: [a-z\d]+){0,3} (?:between|across|among|into)\b)
  |(?<=\b(?:want|how|like|need) to )split\b
  |^nice(?= \d+[ -](?:day|night|week)\b)|\bnice(?= and (?:slow|easy|quiet|warm|relax|cheap|sunny))
  |테니스|비즈니스|피트니스|사파리|해파리|파리 ?바게[뜨트]|파리지앵|아로마|로마네스크|그리스도|에어 ?프랑스
  |중(?= 유럽)|스위트|딸린|프라다|아야 ?소피아|hagia sofia|(?:터키|영국|스위스|폴란드) ?항공(?!권)
  |(?:프랑스|독일|스페인|이탈리아)어(?![른린때디])
  |텅 ?빈|빈(?= ?(?:방|시간|자리|날|일정|좌석|곳|틈|손|집))
  |(?<=(?:가|서|해|와|못|안) ?)본(?= )|본(?= (?:적|곳|것|거))|세부(?= ?(?:일정|계획|사항))|교통 ?수단`;

/** Real words within typo distance of a place name. */
export const NAME_LOOKALIKES = new Set(
  splitList(`parks, parts, pairs, parish, plague, ports, grease, walks, whales, waves, create, based,
    bases, province, provinces, palms, canoes, canned, munch, swims, franc, francs, frances, roman,
    romans, sprain, slain, stain, spin, turnkey, brighter, hamburger, grandad, siesta, logos, sites,
    walls, wages, wakes, basil, bagel, crepe, crate, assist, collar, mortar, brighten, meteor, polka,
    sickly, scavenger, italic, fussed, fusses, gaudy, canes, meteors, swish,
    토끼, 사우스, 포스트, 브레드, 그라스, 그리그`),
);
