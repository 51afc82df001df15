import { anyOf, regex, words } from '../../../requests/text/patterns';

// Wordings of what the assistant cannot do or does not know.

export const TASK = anyOf({
  purchase: regex`^(?:(?:and|please|pls|can|could|you|u|just) )*
    (?:book|reserve|buy|pay|order|call|phone|ring|contact|rent|hire|email|text)\b`,
  bookingChange: words`(?:cancel|change|rebook|upgrade)\b.*\b(?:flight|hotel|booking|reservation|seat)s?`,
  table: words`(?:me|us) an? (?:table|room|seat)`,
  purchaseKo:
    /(?:예[약매]|결제|구매|발권|주문|전화|연락|문의) ?(?:좀 ?)?(?:해 ?[줘주줄]|부탁)|(?:끊어|불러) ?[줘주]/,
  bookingChangeKo: /(?:항공|비행기|호텔|숙소).*(?:취소|변경|잡아)/,
});

export const TOPIC = anyOf({
  paperwork: words`visas?|passport|etias|insurance|embassy|refund|customs|vat`,
  language: words`translate|how do (?:you|i) say|speak english|joke|poem|who won`,
  money: words`exchange (?:rate|money)|atm|cash|credit cards?|tipping|(?:i|we|to|you) tip`,
  safety: words`pickpockets?|safe|scams?|dangerous|police|stolen|strikes|tap water|pharmacy|hospital|doctor`,
  services: words`e-?sim|sim card|wi-?fi|plug|adapter|airport|taxi|cab|uber|rental|luggage|laundry
    |(?:leave|store|drop)(?: off)? (?:my|our|the) (?:bags|suitcases?)|lockers?|roaming|socket
    |toilets?|restrooms?|dress code|time difference|(?:what|should) (?:to|i|we) (?:wear|pack|bring)`,
  paperworkKo: /비자|여권|보험|대사관|체크인|택스|면세|입국 ?심사/,
  languageKo: /번역|통역|[어말]로 ?(?:뭐|어떻게)|영어.{0,4}통/,
  moneyKo: /환[율전불]|현금|카드.{0,4}[돼되]|(?<![가-힣])팁[은을]? ?(?:문화|줘|주|얼마)/,
  safetyKo: /소매치기|치안|위험|안전|파업|약국(?! ?(?:화장품|쇼핑))|병원|잃어버|분실|수돗물/,
  servicesKo:
    /[유이]심|로밍|와이파이|콘센트|렌[터트]|공항|택시(?! ?말고)|우버|짐 ?(?:보관|맡)|캐리어|화장실|빨래|전압/,
  clothesKo: /옷차림|복장|입고 ?(?:가|들어)|뭐 ?입|챙겨|준비물/,
});
/** Unsupported unless the message also says how to change a day, or asks for a cost or a way. */
export const OTHER_TOPIC =
  /\b(?:weather|forecast|temperature|hotels?|hostels?|airbnb|flights?)\b|날씨|기온|호텔|숙소|민박|호스텔|에어비앤비|항공/;
export const FORECAST =
  /^(?:will it|is it going to|is it gonna) (?:rain|snow)|[비눈] ?(?:올까|오나|와요?\?)/;
