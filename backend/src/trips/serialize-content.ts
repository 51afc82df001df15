import type { TripContent } from '@duru/core/trip/trip';

const encoder = new TextEncoder();
const COMMA = encoder.encode(',');
/** The reducer keeps the identity of unchanged entries, so an edit encodes only what it changed. */
const encodedEntries = new WeakMap<object, Uint8Array>();

function encodeEntry(entry: object): Uint8Array {
  let bytes = encodedEntries.get(entry);
  if (!bytes) {
    bytes = encoder.encode(JSON.stringify(entry));
    encodedEntries.set(entry, bytes);
  }
  return bytes;
}

/** `content` as UTF-8 JSON. */
export function serializeContent(content: TripContent): Buffer {
  const { schedule, bookings, expenses, checklist, ...otherFields } = content;
  const chunks: Uint8Array[] = [];
  let pendingText = JSON.stringify(otherFields).slice(0, -1);
  for (const [name, entries] of Object.entries({ schedule, bookings, expenses, checklist })) {
    chunks.push(Buffer.from(`${pendingText},"${name}":[`));
    entries.forEach((entry, index) => {
      if (index > 0) {
        chunks.push(COMMA);
      }
      chunks.push(encodeEntry(entry));
    });
    pendingText = ']';
  }
  return Buffer.concat([...chunks, Buffer.from(']}')]);
}
