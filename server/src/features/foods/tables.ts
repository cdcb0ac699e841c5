import { sql } from 'drizzle-orm';
import {
  check,
  customType,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

import { isId, isOneOf, isTextList } from '../../db/checks.ts';
import type { DietTag } from './catalogueFood.ts';
import { DietTagSchema, type Food, RegionSchema } from './schemas.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

const INVALID_SERVING_UNIT_PATH = sql.raw(
  `'$[*] ? (!(exists(@.label ? (@ like_regex "^.{1,100}$")) && exists(@.grams ? (@ > 0 && @ <= 3000))))'`,
);

/** Nutrients are per 100 g; null is unknown. The migration `food_search` adds the triggers. */
export const foods = pgTable(
  'foods',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    aliases: text().array().notNull().default([]),
    brand: text(),
    /** Normalized by `normalizeBarcode`. */
    barcode: text(),
    region: text().$type<Food['region']>().notNull().default('indian'),
    dietTag: text().$type<DietTag>(),
    kcal: doublePrecision(),
    protein: doublePrecision().notNull(),
    carb: doublePrecision().notNull(),
    fat: doublePrecision().notNull(),
    fibre: doublePrecision(),
    ironMg: doublePrecision(),
    calciumMg: doublePrecision(),
    servingUnits: jsonb().$type<Food['servingUnits']>().notNull().default([]),
    /** See `CatalogueFood`. */
    popularity: smallint().notNull().default(2),
    source: text().$type<Exclude<Food['source'], 'member'>>().notNull().default('ritu'),
    /** The checksum of the imported values; a trigger clears it when the row is edited. */
    importChecksum: text(),
    /** Derived by a trigger: the normalized name, then the normalized aliases. */
    searchNames: text().array().notNull().default([]),
    /** Derived by a trigger: the words of `searchNames`. */
    searchVector: tsvector().notNull().default(''),
  },
  (table) => [
    index('foods_barcode_index')
      .on(table.barcode)
      .where(sql`barcode is not null`),
    index('foods_curated_search_index')
      .using('gin', table.searchVector)
      .with({ fastupdate: 'off' })
      .where(sql`popularity <= 3`),
    index('foods_reference_search_index')
      .using('gin', table.searchVector)
      .with({ fastupdate: 'off' })
      .where(sql`popularity > 3 and source <> 'open_food_facts'`),
    index('foods_packaged_search_index')
      .using('gin', table.searchVector)
      .where(sql`popularity > 3 and source = 'open_food_facts'`),
    check('foods_id_check', isId(table.id)),
    check('foods_name_check', sql`btrim(${table.name}) <> '' and length(${table.name}) <= 200`),
    check('foods_aliases_check', isTextList(table.aliases, 0)),
    check(
      'foods_barcode_check',
      sql`${table.barcode} ~ '^([0-9]{8}|(?!00000)[0-9]{13}|[1-9][0-9]{13})$'`,
    ),
    check('foods_region_check', isOneOf(table.region, RegionSchema.options)),
    check('foods_diet_tag_check', isOneOf(table.dietTag, DietTagSchema.options)),
    check('foods_source_check', isOneOf(table.source, ['usda', 'ritu', 'open_food_facts'])),
    check('foods_popularity_check', sql`${table.popularity} between 1 and 5`),
    check(
      'foods_kcal_check',
      sql`${table.kcal} between 0 and 950 and (${table.kcal} is not null or ${table.barcode} is not null)`,
    ),
    check(
      'foods_macros_check',
      sql`${table.protein} between 0 and 100 and ${table.carb} between 0 and 100 and ${table.fat} between 0 and 100`,
    ),
    check(
      'foods_micronutrients_check',
      sql`${table.fibre} between 0 and 100 and ${table.ironMg} between 0 and 10000 and ${table.calciumMg} between 0 and 100000`,
    ),
    check(
      'foods_serving_units_check',
      sql`jsonb_typeof(${table.servingUnits}) = 'array' and not jsonb_path_exists(${table.servingUnits}, ${INVALID_SERVING_UNIT_PATH})`,
    ),
  ],
);

/** Every word of `foods.searchVector`, for spelling correction. Only triggers write it. */
export const foodWords = pgTable(
  'food_words',
  {
    word: text().primaryKey(),
    /** The lowest popularity value of a food with this word; 6 if only packaged foods have it. */
    popularity: smallint().notNull(),
    phoneticKey: text().notNull(),
    spellingVariants: text().array().notNull(),
  },
  (table) => [
    index('food_words_phonetic_key_index').using('hash', table.phoneticKey),
    index('food_words_completion_index')
      .on(table.phoneticKey.op('text_pattern_ops'))
      .where(sql`popularity <= 3`),
    index('food_words_spelling_index')
      .using('gin', table.spellingVariants)
      .with({ fastupdate: 'off' }),
  ],
);
