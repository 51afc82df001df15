import fc from 'fast-check';
import { expect, test } from 'vitest';

import { serializeContent } from './serialize-content';

const text = fc.string({ unit: 'binary' });
const entries = fc.array(fc.record({ id: fc.uuid(), title: text }), { maxLength: 3 });
const contents = fc.record({
  title: text,
  schedule: entries,
  bookings: entries,
  expenses: entries,
  checklist: entries,
});

test('any content parses back to itself, also when its entries were encoded before', () => {
  fc.assert(
    fc.property(contents, content => {
      serializeContent({ ...content, schedule: content.schedule.slice(1) });
      expect(JSON.parse(serializeContent(content).toString())).toEqual(content);
    }),
  );
});
