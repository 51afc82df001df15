/** A named part of one country. */
export interface Area {
  /** An element of `Conditions.areas`. */
  id: string;
  name: string;
  nameKo: string;
  country: string;
  /** Catalogue ids, the most typical first. */
  cityIds: string[];
}

function defineArea(name: string, nameKo: string, country: string, cityIds: string): Area {
  const id = name.toLowerCase().replace(/ /g, '-');
  return { id, name, nameKo, country, cityIds: cityIds.split(/\s+/) };
}

export const AREAS: Area[] = [
  defineArea(
    'Andalusia',
    '안달루시아',
    'ES',
    `seville granada malaga ronda cordoba nerja cadiz jerez-de-la-frontera tarifa marbella
    mijas antequera ubeda almeria arcos-de-la-frontera`,
  ),
  defineArea(
    'Catalonia',
    '카탈루냐',
    'ES',
    'barcelona girona sitges montserrat tarragona figueres cadaques tossa-de-mar',
  ),
  defineArea(
    'Northern Spain',
    '스페인 북부',
    'ES',
    `san-sebastian bilbao santiago-de-compostela santander oviedo burgos leon pamplona logrono
    vitoria-gasteiz santillana-del-mar gijon a-coruna vigo lugo`,
  ),
  defineArea('Basque Country', '바스크', 'ES', 'san-sebastian bilbao vitoria-gasteiz'),
  defineArea('Balearic Islands', '발레아레스 제도', 'ES', 'palma ibiza soller alcudia ciutadella'),
  defineArea(
    'Canary Islands',
    '카나리아 제도',
    'ES',
    'santa-cruz-de-tenerife las-palmas-de-gran-canaria puerto-de-la-cruz lanzarote costa-adeje',
  ),
  defineArea('Algarve', '알가르브', 'PT', 'lagos faro albufeira tavira sagres portimao'),
  defineArea(
    'South of France',
    '남프랑스',
    'FR',
    `nice cannes antibes eze menton saint-paul-de-vence saint-tropez avignon aix-en-provence
    marseille arles gordes saint-remy-de-provence moustiers-sainte-marie cassis nimes
    montpellier carcassonne`,
  ),
  defineArea(
    'Provence',
    '프로방스',
    'FR',
    `avignon aix-en-provence marseille arles gordes saint-remy-de-provence
    moustiers-sainte-marie cassis nimes`,
  ),
  defineArea(
    'French Riviera',
    '코트다쥐르',
    'FR',
    'nice cannes antibes eze menton saint-paul-de-vence saint-tropez',
  ),
  defineArea('Alsace', '알자스', 'FR', 'strasbourg colmar riquewihr mulhouse'),
  defineArea(
    'Normandy',
    '노르망디',
    'FR',
    'mont-saint-michel rouen etretat honfleur deauville bayeux caen le-havre giverny',
  ),
  defineArea('Brittany', '브르타뉴', 'FR', 'saint-malo rennes dinan'),
  defineArea('Loire Valley', '루아르', 'FR', 'tours amboise blois angers'),
  defineArea('Burgundy', '부르고뉴', 'FR', 'dijon beaune'),
  defineArea('French Alps', '프랑스 알프스', 'FR', 'chamonix annecy grenoble evian-les-bains'),
  defineArea(
    'Tuscany',
    '토스카나',
    'IT',
    'florence siena pisa lucca san-gimignano pienza montepulciano montalcino arezzo cortona',
  ),
  defineArea(
    'Northern Italy',
    '이탈리아 북부',
    'IT',
    `venice milan verona bologna como cinque-terre turin ortisei bolzano cortina-dampezzo
    sirmione genoa bergamo bellagio varenna stresa padua trento parma modena`,
  ),
  defineArea(
    'Southern Italy',
    '이탈리아 남부',
    'IT',
    `naples positano amalfi sorrento ravello salerno capri pompeii ischia procida bari
    alberobello polignano-a-mare monopoli ostuni lecce matera tropea palermo taormina catania
    syracuse cefalu agrigento trapani ragusa noto`,
  ),
  defineArea('Amalfi Coast', '아말피 해안', 'IT', 'positano amalfi sorrento ravello salerno capri'),
  defineArea(
    'Puglia',
    '풀리아',
    'IT',
    'bari alberobello polignano-a-mare monopoli ostuni lecce matera',
  ),
  defineArea(
    'Sicily',
    '시칠리아',
    'IT',
    'palermo taormina catania syracuse cefalu agrigento trapani ragusa noto',
  ),
  defineArea('Sardinia', '사르데냐', 'IT', 'cagliari alghero olbia'),
  defineArea('Dolomites', '돌로미티', 'IT', 'ortisei cortina-dampezzo bolzano dobbiaco'),
  defineArea(
    'Italian Lakes',
    '이탈리아 호수 지방',
    'IT',
    'como sirmione bellagio varenna stresa riva-del-garda',
  ),
  defineArea(
    'Bavaria',
    '바이에른',
    'DE',
    `munich nuremberg fussen rothenburg-ob-der-tauber wurzburg bamberg regensburg
    garmisch-partenkirchen berchtesgaden augsburg lindau passau`,
  ),
  defineArea(
    'Romantic Road',
    '로맨틱 가도',
    'DE',
    'rothenburg-ob-der-tauber fussen wurzburg augsburg',
  ),
  defineArea(
    'Tyrol',
    '티롤',
    'AT',
    'innsbruck kitzbuhel seefeld st-anton mayrhofen solden kufstein',
  ),
  defineArea(
    'Salzkammergut',
    '잘츠카머구트',
    'AT',
    'hallstatt st-wolfgang st-gilgen bad-ischl gmunden mondsee',
  ),
  defineArea(
    'Scotland',
    '스코틀랜드',
    'GB',
    'edinburgh glasgow inverness isle-of-skye fort-william oban stirling st-andrews aberdeen',
  ),
  defineArea(
    'England',
    '잉글랜드',
    'GB',
    `london oxford cambridge bath york liverpool manchester brighton cotswolds bristol windsor
    canterbury salisbury stratford-upon-avon birmingham chester windermere keswick durham leeds
    newcastle-upon-tyne whitby nottingham winchester portsmouth bournemouth eastbourne st-ives
    penzance plymouth exeter norwich`,
  ),
  defineArea('Wales', '웨일스', 'GB', 'cardiff llandudno'),
  defineArea('Northern Ireland', '북아일랜드', 'GB', 'belfast derry'),
  defineArea(
    'Greek islands',
    '그리스 섬',
    'GR',
    `santorini mykonos zakynthos chania heraklion rhodes corfu naxos paros milos rethymno hydra
    kos kefalonia syros`,
  ),
  defineArea('Crete', '크레타', 'GR', 'chania heraklion rethymno'),
  defineArea(
    'Dalmatia',
    '달마티아',
    'HR',
    'dubrovnik split zadar hvar trogir sibenik korcula makarska bol omis vis',
  ),
  defineArea('Istria', '이스트라', 'HR', 'rovinj pula porec motovun opatija'),
  defineArea('Transylvania', '트란실바니아', 'RO', 'brasov sibiu sighisoara cluj-napoca'),
  defineArea('Lapland', '라플란드', 'FI', 'rovaniemi saariselka levi'),
];

export function findArea(id: string): Area | undefined {
  return AREAS.find(area => area.id === id);
}
