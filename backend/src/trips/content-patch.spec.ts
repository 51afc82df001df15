import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyPatch, createPatch } from './content-patch';

const [first, second, third] = ['a', 'b', 'c'].map(id => ({ id }));
const contents = fc.record({
  title: fc.string({ unit: 'binary' }),
  budgetKrw: fc.option(fc.nat()),
  ages: fc.array(fc.nat(2)),
  schedule: fc.shuffledSubarray([first, second, third, { id: 'd' }]),
});

test('a stored patch turns any content into any other', () => {
  fc.assert(
    fc.property(contents, contents, (before, after) => {
      const content = structuredClone(before);

      applyPatch(content, JSON.parse(JSON.stringify(createPatch(before, after))));

      expect(content).toEqual(after);
    }),
    { numRuns: 1000 },
  );
});

test('a patch leaves out unchanged fields and entries', () => {
  const before = { title: 'Paris', schedule: [first, second, third] };
  const changed = { ...second, note: 'Book ahead' };

  const patch = createPatch(before, { ...before, schedule: [first, changed, third] });

  expect(patch).toEqual({ fields: {}, splices: { schedule: [1, 1, [changed]] } });
});
