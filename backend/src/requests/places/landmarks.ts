// Model-written. The catalogue's aliases already name some sights, such as the Alhambra.

/** Sights and events that imply their city, as comma-separated lists by city id. */
export const CITY_LANDMARKS: Record<string, string> = {
  amsterdam:
    'keukenhof, anne frank, rijksmuseum, van gogh museum, 큐켄호프, 쾨켄호프, 반 고흐 미술관',
  athens: 'acropolis, parthenon, 아크로폴리스, 파르테논',
  barcelona: `sagrada familia, sagrada, gaudi, park guell, camp nou, 사그라다 파밀리아, 사그라다, 가우디,
    구엘 공원, 캄프 누`,
  berlin: 'brandenburg gate, 브란덴부르크 문',
  billund: 'legoland, 레고랜드',
  brasov: "dracula's castle, dracula castle, 드라큘라 성",
  budapest: 'szechenyi, sziget, 세체니, 어부의 요새',
  copenhagen: 'nyhavn, 뉘하운',
  doolin: 'cliffs of moher, 모허 절벽',
  edinburgh: 'fringe festival, hogmanay, 프린지 페스티벌',
  florence: 'uffizi, ponte vecchio, 우피치, 베키오 다리',
  fussen: 'neuschwanstein, 노이슈반슈타인',
  inverness: 'loch ness, 네스호',
  istanbul: 'hagia sophia, blue mosque, 블루 모스크',
  krakow: 'auschwitz, wieliczka, 아우슈비츠, 비엘리치카',
  lisbon: 'belem tower, 벨렝탑',
  london: `big ben, buckingham palace, tower bridge, wimbledon, wembley, premier league, 빅벤, 버킹엄,
    타워 브리지, 대영 박물관, 윔블던, 토트넘, 프리미어리그`,
  madrid: 'prado, bernabeu, 프라도, 베르나베우',
  manchester: 'old trafford, 올드 트래포드',
  milan: 'last supper, san siro, la scala, 최후의 만찬, 산시로',
  munich: 'oktoberfest, octoberfest, allianz arena, 옥토버 페스트, 알리안츠 아레나',
  pamplona: 'san fermin, running of the bulls, 산 페르민',
  paris: `eiffel, louvre, orsay, mona lisa, montmartre, roland garros, 에펠탑, 루브르, 오르세, 모나리자,
    몽마르트, 샹젤리제, 롤랑가로스`,
  pisa: 'leaning tower',
  prague: 'charles bridge, 카를교, 까를교',
  rome: 'colosseum, coliseum, trevi fountain, sistine chapel, 콜로세움, 트레비 분수',
  salisbury: 'stonehenge, 스톤헨지',
  stavanger: 'preikestolen, pulpit rock, 프레이케스톨렌',
  valencia: 'tomatina, las fallas, 토마티나, 토마토 축제',
  venice: 'rialto, 리알토, 산 마르코 광장',
};

/** Name keys that fit several cities, and so yield to another city or country in the request. */
export const SHARED_LANDMARKS = new Set(['premierleague', '프리미어리그', 'legoland', '레고랜드']);
