import { toGlobal } from '../../requests/text/patterns';
import type { SubjectMatch } from '../subjects/find-subjects';

export type DayReference =
  | { by: 'number'; day: number }
  /** From 0, or from the end when negative. */
  | { by: 'index'; index: number }
  | { by: 'weekday'; weekdayIndex: number }
  | { by: 'date'; date: string | null }
  | { by: 'dayOfMonth'; dayOfMonth: number }
  | { by: 'today' | 'focus'; offset: number };

/** Wording patterns see a place as `P`, a city as `C`, a day as `D` and a time as `T`. */
export type Entity =
  | { symbol: 'P'; matches: SubjectMatch[] }
  | { symbol: 'C'; cityId: string }
  | { symbol: 'D'; reference: DayReference }
  | { symbol: 'T'; time: string };

export interface Clause {
  /** Lower-case text in which each entity is its symbol. */
  text: string;
  places: SubjectMatch[][];
  cityIds: string[];
  days: DayReference[];
  times: string[];
}

// Each entity stands in the text as one private-use character, which no later pattern can match.
const FIRST_TAG_CODE = 0xe000;
const TAG = /[\ue000-\uf8ff]/g;

/** A message whose entities are replaced with tags, one kind at a time. */
export class TaggedText {
  private readonly entitiesByTag = new Map<string, Entity>();

  constructor(public text: string) {}

  createTag(entity: Entity): string {
    const tag = String.fromCharCode(FIRST_TAG_CODE + this.entitiesByTag.size);
    this.entitiesByTag.set(tag, entity);
    return tag;
  }

  /** A match for which `readEntities` returns nothing is left as it is. */
  tagMatches(pattern: RegExp, readEntities: (groups: (string | undefined)[]) => Entity[]): void {
    this.text = this.text.replace(toGlobal(pattern), (match, ...groups: (string | undefined)[]) => {
      const tags = readEntities(groups).map(entity => this.createTag(entity));
      return tags.join(' ') || match;
    });
  }

  /** `spans` must be in order and must not overlap. */
  tagSpans(spans: { start: number; end: number; entity: Entity }[]): void {
    for (const { start, end, entity } of spans.toReversed()) {
      this.text = this.text.slice(0, start) + this.createTag(entity) + this.text.slice(end);
    }
  }

  /** Splits at the empty matches of `boundary`, which sees each entity as its symbol. */
  splitClauses(boundary: RegExp): Clause[] {
    const symbolText = this.text.replace(TAG, tag => this.entitiesByTag.get(tag)?.symbol ?? ' ');
    let end = 0;
    return symbolText.split(boundary).map(text => {
      end += text.length;
      const entities = [...this.text.slice(end - text.length, end)].flatMap(
        tag => this.entitiesByTag.get(tag) ?? [],
      );
      return {
        text: text.trim(),
        places: entities.flatMap(entity => (entity.symbol === 'P' ? [entity.matches] : [])),
        cityIds: entities.flatMap(entity => (entity.symbol === 'C' ? entity.cityId : [])),
        days: entities.flatMap(entity => (entity.symbol === 'D' ? entity.reference : [])),
        times: entities.flatMap(entity => (entity.symbol === 'T' ? entity.time : [])),
      };
    });
  }
}

export function joinClauses(first: Clause, second: Clause): Clause {
  return {
    text: `${first.text} ${second.text}`,
    places: [...first.places, ...second.places],
    cityIds: [...first.cityIds, ...second.cityIds],
    days: [...first.days, ...second.days],
    times: [...first.times, ...second.times],
  };
}
