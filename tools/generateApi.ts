import { readFile, writeFile } from 'node:fs/promises';

import openapiTypeScript, { astToString } from 'openapi-typescript';

const DOCUMENT_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/constants/generated';
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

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

async function generateApi(): Promise<void> {
  const document = JSON.parse(await readFile(DOCUMENT_PATH, 'utf8'));
  const types = await openapiTypeScript(document);
  await writeFile(`${OUTPUT_DIRECTORY}/api.ts`, HEADER + astToString(types));
  await writeFile(
    `${OUTPUT_DIRECTORY}/limits.ts`,
    HEADER + formatLimitsModule(document.components.schemas),
  );
}

void generateApi();
