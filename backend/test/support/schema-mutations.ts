import { z } from 'zod';

// The first is also a valid title and note.
const STRING_EXAMPLES = [
  'Europe/Paris',
  'paris',
  '0b0e8a0e-6f6c-4a35-9d55-0d5c1e7f3a11',
  '2027-04-13',
  '2027-04-13T09:30:00Z',
  '09:30',
  'FR',
  'EUR',
];

function listBranches(schema) {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listBranches) ?? [schema];
}

function createExample(unionSchema) {
  const [schema] = listBranches(unionSchema);
  if ('const' in schema || schema.enum) {
    return schema.const ?? schema.enum[0];
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map(key => [key, createExample(schema.properties[key])]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 0 }, () => createExample(schema.items));
    case 'string':
      return STRING_EXAMPLES.find(example => new RegExp(schema.pattern ?? '').test(example));
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

function* mutateValue(unionSchema, invalidValue, sample) {
  yield invalidValue;
  const branches = listBranches(unionSchema);
  for (const schema of branches) {
    for (const [key, property] of Object.entries(schema.properties ?? {})) {
      for (const mutation of mutateValue(property, invalidValue, undefined)) {
        yield { ...createExample(schema), ...(branches.length === 1 && sample), [key]: mutation };
      }
    }
    if (schema.propertyNames) {
      yield { [invalidValue]: invalidValue };
    }
    for (const mutation of schema.items ? mutateValue(schema.items, invalidValue, undefined) : []) {
      yield [mutation];
    }
  }
}

/** One body for each field of `bodySchema`, at any depth and in every union branch, set to `invalidValue`. */
export function listMutatedBodies(bodySchema: z.ZodType, invalidValue: unknown, sample?: object) {
  const jsonSchema = z.toJSONSchema(bodySchema, { io: 'input', unrepresentable: 'any' });
  return [...mutateValue(jsonSchema, invalidValue, sample)];
}
