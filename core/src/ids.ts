import { v4, v5, validate, version } from 'uuid';

export function createId(): string {
  return v4();
}

/** A name-based UUID: the same `name` always gives the same id. */
export function createDerivedId(name: string): string {
  return v5(name, v5.URL);
}

export function isDerivedId(id: string): boolean {
  return validate(id) && version(id) === 5;
}
