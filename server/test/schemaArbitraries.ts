import fc from 'fast-check';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  enum?: unknown[];
  example?: unknown;
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  allOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minItems?: number;
  maxItems?: number;
  format?: string;
  pattern?: string;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

/** Strings that have broken SQL, JSON, path or regular expression handling elsewhere. */
const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'",
  '"',
  '\\',
  '%',
  '(',
  'a:*&|!',
  '__proto__',
  'constructor',
  'दाल',
  '🍛',
];

const dateArbitrary = fc
  .date({ min: new Date('1960-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const invalidValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(...EDGE_STRINGS, 1e308, -1, 2 ** 53, '0000-01-01', '9999-12-31T23:59:59-23:59'),
);

function createStringArbitrary({ format, pattern, minLength, maxLength }: JsonSchema) {
  if (format === 'date') return dateArbitrary.map((instant) => instant.slice(0, 10));
  if (format === 'date-time') return dateArbitrary;
  if (format === 'email') return fc.emailAddress();
  if (format === 'uuid') return fc.uuid();
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ unit: 'grapheme', minLength, maxLength }),
    fc.constantFrom(...EDGE_STRINGS),
  );
}

/**
 * Generates values near `schema`. Most match it, so that they reach the handler; about one part
 * in 30 is replaced with an arbitrary value.
 */
export function createSchemaArbitrary(
  schema: JsonSchema,
  components: Record<string, JsonSchema>,
): fc.Arbitrary<unknown> {
  const createChild = (child: JsonSchema) => createSchemaArbitrary(child, components);

  function createTypedArbitrary(type: string | undefined): fc.Arbitrary<unknown> {
    const { minimum: min, maximum: max, minItems, maxItems = 4 } = schema;
    switch (type) {
      case 'object': {
        const entries = Object.entries(schema.properties ?? {});
        const fields = Object.fromEntries(
          entries.map(([name, child]) => [name, createChild(child)]),
        );
        return fc.record(fields, { requiredKeys: schema.required ?? [] });
      }
      case 'array':
        return fc.array(createChild(schema.items ?? {}), {
          minLength: minItems,
          maxLength: maxItems,
        });
      case 'string':
        return createStringArbitrary(schema);
      case 'integer':
        return fc.integer({ min, max });
      case 'number':
        return fc.double({ min, max, noNaN: true });
      case 'boolean':
        return fc.boolean();
      default:
        return fc.constant(null);
    }
  }

  if (schema.$ref) return createChild(components[schema.$ref.split('/').at(-1)!]);
  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf?.slice(0, 1);
  if (alternatives) return fc.oneof(...alternatives.map(createChild));

  const knownValues = schema.enum ?? (schema.example === undefined ? undefined : [schema.example]);
  const valid = knownValues
    ? fc.constantFrom(...knownValues)
    : fc.oneof(...[schema.type].flat().map(createTypedArbitrary));
  return fc.oneof(
    { arbitrary: valid, weight: 29 },
    { arbitrary: invalidValueArbitrary, weight: 1 },
  );
}
