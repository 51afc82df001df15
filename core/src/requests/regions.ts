/** A group of countries that travellers name as one destination. */
export interface Region {
  /** The value of `Conditions.region`. */
  name: string;
  nameKo: string;
  /** As Korean travellers mean the region, the most typical first. */
  countries: string[];
}

function defineRegion(name: string, nameKo: string, countryCodes: string): Region {
  return { name, nameKo, countries: countryCodes.split(' ') };
}

export const REGIONS: Region[] = [
  defineRegion('Western Europe', '서유럽', 'FR CH IT GB DE NL BE ES PT AT LU IE MC LI'),
  defineRegion('Eastern Europe', '동유럽', 'CZ AT HU PL HR SI SK RO BG'),
  defineRegion('Central Europe', '중부 유럽', 'DE AT CZ HU CH PL SK SI LI'),
  defineRegion('Northern Europe', '북유럽', 'NO SE DK FI IS'),
  defineRegion('Southern Europe', '남유럽', 'IT ES PT GR HR MT SM'),
  defineRegion('Scandinavia', '스칸디나비아', 'NO SE DK'),
  defineRegion('Baltics', '발트 3국', 'EE LV LT'),
  defineRegion('Balkans', '발칸', 'HR SI ME BA RS AL MK BG RO XK'),
  defineRegion('Iberia', '이베리아반도', 'ES PT AD'),
  defineRegion('Benelux', '베네룩스', 'NL BE LU'),
  defineRegion('Alps', '알프스', 'CH AT FR IT DE SI LI'),
  defineRegion('Mediterranean', '지중해', 'IT ES GR FR HR MT TR ME CY MC'),
  defineRegion('Adriatic', '아드리아해', 'HR ME SI IT AL'),
  defineRegion('British Isles', '영국·아일랜드', 'GB IE'),
];

export function findRegion(name: string | null): Region | undefined {
  return REGIONS.find(region => region.name === name);
}
