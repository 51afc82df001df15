/** Storage whose writes fail, changing nothing, when its values would exceed `maxLength` in all. */
export function createMemoryStorage(initialValues = {}, maxLength = Infinity) {
  let values = new Map(Object.entries(initialValues));
  const setMany = newValues => {
    const nextValues = new Map([...values, ...Object.entries(newValues)]);
    if ([...nextValues.values()].join('').length > maxLength) {
      return Promise.reject(new Error('database or disk is full'));
    }
    values = nextValues;
    return Promise.resolve();
  };
  return {
    getItem: key => Promise.resolve(values.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...values.keys()]),
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeMany: keys => Promise.resolve(keys.forEach(key => values.delete(key))),
  };
}
