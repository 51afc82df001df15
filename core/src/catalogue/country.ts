export interface Country {
  code: string;
  name: string;
  nameKo: string;
  aliases: string[];
  currency: string;
  schengen: boolean;
  eurail: boolean;
  emergencyNumber: string;
  plugTypes: string[];
  tapWater: boolean;
  tipping: string;
  tippingKo: string;
  hello: string;
  helloKo: string;
  thanks: string;
  thanksKo: string;
  /** One adult's food for a day. */
  foodEurLow: number;
  foodEurHigh: number;
  priceYear: number;
  source: string;
}
