import { containsBox, doBoxesOverlap, type Box } from './projection';

const CELL_SIZE = 64;
/** Cells this many rows apart share a bucket, which costs only a few extra comparisons. */
const ROW_COUNT = 1024;

function listCellKeys({ left, top, right, bottom }: Box): number[] {
  const keys: number[] = [];
  for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE <= right; column++) {
    for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE <= bottom; row++) {
      keys.push(column * ROW_COUNT + row);
    }
  }
  return keys;
}

/** A spatial hash of the boxes that symbols and labels already occupy. */
export class CollisionIndex {
  private readonly boxesByCell = new Map<number, Box[]>();
  private readonly bounds: Box | undefined;

  /** Everything outside `bounds` counts as occupied. */
  constructor(bounds?: Box) {
    this.bounds = bounds;
  }

  isFree(box: Box): boolean {
    if (this.bounds && !containsBox(this.bounds, box)) {
      return false;
    }
    return !listCellKeys(box).some(key =>
      this.boxesByCell.get(key)?.some(occupiedBox => doBoxesOverlap(box, occupiedBox)),
    );
  }

  addBox(box: Box): void {
    for (const key of listCellKeys(box)) {
      this.boxesByCell.set(key, [...(this.boxesByCell.get(key) ?? []), box]);
    }
  }
}
