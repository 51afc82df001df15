import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/** Resolves to null when the value is missing, unreadable or does not match `schema`. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (error) {
    console.warn(`stored value ${key} is unreadable: ${String(error)}`);
    return null;
  }
}

/** An upper bound: every character outside ASCII counts three bytes, as Hangul does. */
export function estimateUtf8Bytes(text: string): number {
  return text.length + 2 * text.replace(/[ -~]+/g, '').length;
}
