import { readFile, writeFile } from 'node:fs/promises';

import openapiTypeScript, { astToString } from 'openapi-typescript';

const DOCUMENT_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/constants/generated';
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';
const RECORD_SCHEMA_NAMES = ['WireRecord', 'RecordDataByType', 'DatedRecordType'];

interface JsonSchema {
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  enum?: string[];
  properties?: Record<string, JsonSchema>;
}

type Limits = Record<string, { min: number; max: number }>;

/** The value range of each number, and the length range of each string and array. */
function extractLimits({ properties = {} }: JsonSchema): Limits {
  const limits: Limits = {};
  for (const [name, field] of Object.entries(properties)) {
    const max = field.maximum ?? field.maxLength ?? field.maxItems;
    const min = field.minimum ?? field.minLength ?? field.minItems ?? 0;
    if (max !== undefined) limits[name] = { min, max };
  }
  return limits;
}

function formatLimitsModule(schemas: Record<string, JsonSchema>): string {
  const lines = Object.entries(schemas)
    .map(([name, schema]) => [name, extractLimits(schema)] as const)
    .filter(([, limits]) => Object.keys(limits).length > 0)
    .map(([name, limits]) => `  ${name}: ${JSON.stringify(limits)},\n`);
  return `export const FIELD_LIMITS = {\n${lines.join('')}};\n`;
}

/** `rootNames` and every schema that they reference, at their paths in the OpenAPI document. */
function formatSchemasModule(schemas: Record<string, JsonSchema>, rootNames: string[]): string {
  const names = new Set(rootNames);
  for (const name of names) {
    const references = JSON.stringify(schemas[name]).matchAll(/#\/components\/schemas\/(\w+)/g);
    for (const [, referencedName] of references) names.add(referencedName!);
  }
  const lines = [...names].map((name) => `  ${name}: ${JSON.stringify(schemas[name])},\n`);
  return `export const RECORD_JSON_SCHEMAS = {\n${lines.join('')}};\n`;
}

async function generateApi(): Promise<void> {
  const document = JSON.parse(await readFile(DOCUMENT_PATH, 'utf8'));
  const types = await openapiTypeScript(document);
  await writeFile(`${OUTPUT_DIRECTORY}/api.ts`, HEADER + astToString(types));
  await writeFile(
    `${OUTPUT_DIRECTORY}/limits.ts`,
    HEADER + formatLimitsModule(document.components.schemas),
  );
  await writeFile(
    `${OUTPUT_DIRECTORY}/recordSchemas.ts`,
    HEADER + formatSchemasModule(document.components.schemas, RECORD_SCHEMA_NAMES),
  );
}

void generateApi();
