import type pg from 'pg';

import type { FoodRow } from '../repository.ts';
import { type ExpandedTerm, MAX_COST_WITHOUT_TYPO, type QueryTerm } from './queryTerms.ts';

export const RESULT_COUNT = 20;

/** The SQL functions are defined in the migration `food_search`. */
async function selectCandidates(
  pool: pg.Pool,
  functionName: 'find_full_food_matches' | 'find_partial_food_matches',
  values: unknown[],
): Promise<FoodRow[]> {
  const placeholders = values.map((_value, index) => `$${index + 1}`).join(', ');
  const { rows } = await pool.query<FoodRow>({
    name: functionName,
    text: `
      select id, name, brand, barcode, region, diet_tag as "dietTag", kcal, protein, carb, fat,
        fibre, iron_mg as "ironMg", calcium_mg as "calciumMg", serving_units as "servingUnits",
        popularity, source, to_json(search_names) as "searchNames"
      from foods where id = any (array(select ${functionName}(${placeholders})))`,
    values,
  });
  return rows;
}

/** Matches the readings of `term` up to `maxCost`. Normalized words need no escaping. */
function toTsQuery({ text, wordCosts, prefixCost }: QueryTerm, maxCost: number): string {
  const words = [...wordCosts].filter(([, cost]) => cost <= maxCost).map(([word]) => `'${word}'`);
  const prefixes = prefixCost !== null && prefixCost <= maxCost ? [`'${text}':*`] : [];
  return `(${[...words, ...prefixes].join(' | ')})`;
}

function listRequiredTermQueries(terms: QueryTerm[], maxCost = Infinity): string[] {
  return terms.filter((term) => !term.isOptional).map((term) => toTsQuery(term, maxCost));
}

export async function expandQuery(
  pool: pg.Pool,
  query: string,
  { shouldCorrectKnownWords }: { shouldCorrectKnownWords: boolean },
): Promise<ExpandedTerm[]> {
  const { rows } = await pool.query<{ terms: ExpandedTerm[] }>({
    name: 'expand_food_query',
    text: 'select expand_food_query($1, $2) as terms',
    values: [query, shouldCorrectKnownWords],
  });
  return rows[0]?.terms ?? [];
}

/** Finds foods that match every required term. */
export function findFullMatches(pool: pg.Pool, terms: QueryTerm[]): Promise<FoodRow[]> {
  return selectCandidates(pool, 'find_full_food_matches', [
    terms.map(({ text }) => text).join(' '),
    listRequiredTermQueries(terms).join(' & '),
    listRequiredTermQueries(terms, MAX_COST_WITHOUT_TYPO).join(' & '),
    RESULT_COUNT,
  ]);
}

/** Finds the curated foods that match the most required terms. */
export function findPartialMatches(pool: pg.Pool, terms: QueryTerm[]): Promise<FoodRow[]> {
  const termQueries = listRequiredTermQueries(terms);
  return selectCandidates(pool, 'find_partial_food_matches', [
    termQueries.join(' | '),
    termQueries,
    RESULT_COUNT,
  ]);
}
