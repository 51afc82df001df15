import type { City } from '@duru/core/catalogue/city';
import { groupBy } from '@duru/core/collections';

/** A large table that is read one country at a time, on first use, to keep start-up short. */
export class LazyTable<Row extends { cityId: string }> {
  private readonly rowsByCountry = new Map<string, Map<string, Row[]>>();

  constructor(private readonly readCountry: (countryCode: string) => Row[]) {}

  listRows({ id, country }: City): Row[] {
    const rowsByCityId =
      this.rowsByCountry.get(country) ?? groupBy(this.readCountry(country), row => row.cityId);
    this.rowsByCountry.set(country, rowsByCityId);
    return rowsByCityId.get(id) ?? [];
  }
}
