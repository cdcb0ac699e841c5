import type pg from 'pg';

import { type FoodRow, toFood } from '../repository.ts';
import type { Food } from '../schemas.ts';
import { type ExpandedTerm, type QueryTerm, toQueryTerms } from './queryTerms.ts';
import { type Diet, rankFoods } from './rankFoods.ts';

const RESULT_COUNT = 20;

const SELECT_CANDIDATES = `
  select id, name, brand, barcode, region, diet_tag as "dietTag", kcal, protein, carb, fat, fibre,
    iron_mg as "ironMg", calcium_mg as "calciumMg", serving_units as "servingUnits", popularity,
    source, to_json(search_names) as "searchNames"
  from foods
  where id = any (array(select find_food_candidates($1, $2, $3, $4, $5, $6)))`;

async function expandQuery(pool: pg.Pool, query: string): Promise<ExpandedTerm[]> {
  const { rows } = await pool.query<{ terms: ExpandedTerm[] }>({
    name: 'expand_food_query',
    text: 'select expand_food_query($1) as terms',
    values: [query],
  });
  return rows[0]?.terms ?? [];
}

/** Normalized words have no quote or backslash, so they need no escaping in a `tsquery`. */
function toWordQuery(term: QueryTerm): string {
  return `(${[...term.wordCosts.keys()].map((word) => `'${word}'`).join(' | ')})`;
}

function toWordOrPrefixQuery(term: QueryTerm): string {
  return term.prefixCost === null ? toWordQuery(term) : `(${toWordQuery(term)} | '${term.text}':*)`;
}

async function findCandidates(pool: pg.Pool, terms: QueryTerm[]): Promise<FoodRow[]> {
  const requiredTerms = terms.filter((term) => !term.isOptional);
  const termQueries = requiredTerms.map(toWordOrPrefixQuery);
  const { rows } = await pool.query<FoodRow>({
    name: 'find_food_candidates',
    text: SELECT_CANDIDATES,
    values: [
      terms.map(({ text }) => text).join(' '),
      termQueries.join(' & '),
      requiredTerms.map(toWordQuery).join(' & '),
      termQueries.join(' | '),
      termQueries,
      RESULT_COUNT,
    ],
  });
  return rows;
}

/** Returns up to 20 catalogue foods for `query`, best first. `diet` reorders and never filters. */
export async function searchFoods(
  pool: pg.Pool,
  query: string,
  diet: Diet = 'non_veg',
): Promise<Food[]> {
  const terms = toQueryTerms(await expandQuery(pool, query));
  if (terms.length === 0) return [];
  const candidates = await findCandidates(pool, terms);
  return rankFoods(candidates, terms, diet).slice(0, RESULT_COUNT).map(toFood);
}
