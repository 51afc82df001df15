import { EditRejectedError } from './rejection';

interface Entity {
  id: string;
}

export function requireEntity<T extends Entity>(entities: readonly T[], id: string): T {
  const entity = entities.find(candidate => candidate.id === id);
  if (!entity) {
    throw new EditRejectedError('target_missing', `id ${id} is not in the trip`);
  }
  return entity;
}

export function assertCanAddEntity(
  entities: readonly Entity[],
  id: string,
  maxCount: number,
): void {
  if (entities.some(entity => entity.id === id)) {
    throw new EditRejectedError('duplicate_id', `id ${id} is already in the trip`);
  }
  if (entities.length >= maxCount) {
    throw new EditRejectedError('too_many_items', `the list is at its limit of ${maxCount}`);
  }
}

export function removeEntity<T extends Entity>(entities: readonly T[], id: string): T[] {
  return entities.filter(entity => entity.id !== id);
}

export function replaceEntity<T extends Entity>(entities: readonly T[], replacement: T): T[] {
  return entities.map(entity => (entity.id === replacement.id ? replacement : entity));
}

export function updateEntity<T extends Entity>(
  entities: readonly T[],
  id: string,
  changes: Partial<NoInfer<T>>,
): T[] {
  return replaceEntity(entities, { ...requireEntity(entities, id), ...changes });
}

export function addEntityIfAbsent<T extends Entity>(
  entities: T[],
  entity: T,
  maxCount: number,
): T[] {
  if (entities.some(({ id }) => id === entity.id)) {
    return entities;
  }
  assertCanAddEntity(entities, entity.id, maxCount);
  return [...entities, entity];
}

/** Appends when `beforeId` is not in `entities`. */
export function insertEntity<T extends Entity>(
  entities: readonly T[],
  entity: T,
  beforeId: string | null | undefined,
): T[] {
  const index = entities.findIndex(candidate => candidate.id === beforeId);
  return index < 0
    ? [...entities, entity]
    : [...entities.slice(0, index), entity, ...entities.slice(index)];
}
