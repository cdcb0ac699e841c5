import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { readRecipeData } from './readRecipeData.ts';

const VALID_DISH = `
- name: Toast
  ingredients: { bread: 30 }
  cookedGrams: 27
  servings: { slice: 27 }
  popularity: 1
`;

function createDataDirectory(dishYaml) {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'ritu-recipes-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true }));
  const files = {
    'ingredients/usda.yaml': '{ vegan: {}, veg: {}, egg: {}, non_veg: {} }',
    'ingredients/bases.yaml': '[]',
    'ingredients/staples.yaml': '[]',
    'recipes/indian/breads.yaml': '[]',
    'recipes/international/breakfasts.yaml': dishYaml,
  };
  for (const [relativePath, content] of Object.entries(files)) {
    const path = join(dataDirectory, relativePath);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
  return dataDirectory;
}

describe('readRecipeData', () => {
  it('takes the region of a dish from its directory', () => {
    const { dishes } = readRecipeData(createDataDirectory(VALID_DISH));
    expect(dishes).toMatchObject([{ name: 'Toast', region: 'international' }]);
  });

  it('names the file and field of an invalid value', () => {
    const dataDirectory = createDataDirectory(VALID_DISH.replace('bread: 30', 'bread: -1'));
    expect(() => readRecipeData(dataDirectory)).toThrow(/breakfasts\.yaml.*ingredients\.bread/s);
  });

  it('rejects a typed nutrient value', () => {
    const dataDirectory = createDataDirectory(`${VALID_DISH}  kcal: 80\n`);
    expect(() => readRecipeData(dataDirectory)).toThrow('Unrecognized key: "kcal"');
  });

  it('names the file of a YAML syntax error', () => {
    expect(() => readRecipeData(createDataDirectory('- { name'))).toThrow('breakfasts.yaml');
  });
});
