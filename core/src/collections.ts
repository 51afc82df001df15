/** Reads an element that the caller knows to exist. A negative `index` counts from the end. */
export function getElement<T>(elements: readonly T[], index: number): T {
  const element = elements[index < 0 ? elements.length + index : index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${elements.length}`);
  }
  return element;
}

export function sumBy<T>(elements: readonly T[], getValue: (element: T) => number): number {
  return elements.reduce((total, element) => total + getValue(element), 0);
}

/** The first element with the highest value. `elements` must not be empty. */
export function maxBy<T>(elements: readonly T[], getValue: (element: T) => number): T {
  let maxIndex = 0;
  let maxValue = -Infinity;
  elements.forEach((element, index) => {
    const value = getValue(element);
    if (value > maxValue) {
      maxIndex = index;
      maxValue = value;
    }
  });
  return getElement(elements, maxIndex);
}

/** `Map.groupBy` is missing from Node 20. */
export function groupBy<T, Key>(elements: Iterable<T>, getKey: (element: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) {
      group.push(element);
    } else {
      groups.set(key, [element]);
    }
  }
  return groups;
}

export function listAdjacentPairs<T>(elements: readonly T[]): [T, T][] {
  return elements.slice(1).map((element, index) => [getElement(elements, index), element]);
}
