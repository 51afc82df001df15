export interface Currency {
  /** The ISO 4217 code. */
  id: string;
  name: string;
  nameKo: string;
  /** Other ways in which people write it beside an amount, in lower case. */
  symbols?: string[];
}

/** The currencies that the server has rates for, most used first. */
export const CURRENCIES: readonly Currency[] = [
  { id: 'KRW', name: 'Won', nameKo: '원', symbols: ['₩', 'won'] },
  { id: 'EUR', name: 'Euro', nameKo: '유로', symbols: ['€', 'euro', 'euros'] },
  { id: 'CHF', name: 'Swiss franc', nameKo: '스위스 프랑', symbols: ['프랑'] },
  { id: 'GBP', name: 'Pound', nameKo: '파운드', symbols: ['£'] },
  { id: 'CZK', name: 'Czech koruna', nameKo: '체코 코루나', symbols: ['kč', '코루나'] },
  { id: 'HUF', name: 'Forint', nameKo: '헝가리 포린트', symbols: ['ft', '포린트'] },
  { id: 'USD', name: 'US dollar', nameKo: '달러', symbols: ['$'] },
  { id: 'PLN', name: 'Złoty', nameKo: '폴란드 즈워티', symbols: ['zł'] },
  { id: 'TRY', name: 'Turkish lira', nameKo: '튀르키예 리라', symbols: ['₺', '리라'] },
  { id: 'DKK', name: 'Danish krone', nameKo: '덴마크 크로네' },
  { id: 'SEK', name: 'Swedish krona', nameKo: '스웨덴 크로나' },
  { id: 'NOK', name: 'Norwegian krone', nameKo: '노르웨이 크로네' },
  { id: 'ISK', name: 'Icelandic króna', nameKo: '아이슬란드 크로나' },
  { id: 'RON', name: 'Romanian leu', nameKo: '루마니아 레우' },
  { id: 'RSD', name: 'Serbian dinar', nameKo: '세르비아 디나르' },
  { id: 'BAM', name: 'Bosnian mark', nameKo: '보스니아 마르카' },
  { id: 'MKD', name: 'Macedonian denar', nameKo: '북마케도니아 데나르' },
  { id: 'ALL', name: 'Albanian lek', nameKo: '알바니아 레크' },
];
