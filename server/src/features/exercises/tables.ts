import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { isId, isOneOf, isSubsetOf, isTextList } from '../../db/checks.ts';
import { type Exercise, ExerciseSchema } from './schemas.ts';

const { shape } = ExerciseSchema;

export const exercises = pgTable(
  'exercises',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    aliases: text().array().notNull().default([]),
    bodyParts: text().array().$type<Exercise['bodyParts']>().notNull(),
    targetMuscles: text().array().$type<Exercise['targetMuscles']>().notNull(),
    equipment: text().array().$type<Exercise['equipment']>().notNull().default([]),
    level: text().$type<Exercise['level']>().notNull(),
    type: text().$type<Exercise['type']>().notNull(),
    pattern: text().$type<Exercise['pattern']>().notNull(),
    position: text().$type<Exercise['position']>().notNull(),
    impact: text().$type<Exercise['impact']>().notNull(),
    met: doublePrecision().notNull(),
    tier: smallint().notNull(),
    isUnilateral: boolean().notNull().default(false),
    pregnancy: text().$type<Exercise['pregnancy']>().notNull(),
    steps: text().array().notNull(),
    mistakes: text().array().notNull(),
    levelNote: text().notNull(),
    defaultReps: integer(),
    defaultSeconds: integer(),
    phaseCaution: text(),
    animationUrl: text().notNull(),
    posterUrl: text().notNull(),
  },
  (table) => [
    check('exercises_id_check', isId(table.id)),
    check('exercises_name_check', sql`btrim(${table.name}) <> ''`),
    check('exercises_aliases_check', isTextList(table.aliases, 0)),
    check(
      'exercises_body_parts_check',
      sql`cardinality(${table.bodyParts}) > 0 and ${isSubsetOf(table.bodyParts, shape.bodyParts.element.options)}`,
    ),
    check(
      'exercises_target_muscles_check',
      sql`cardinality(${table.targetMuscles}) > 0 and ${isSubsetOf(table.targetMuscles, shape.targetMuscles.element.options)}`,
    ),
    check(
      'exercises_equipment_check',
      isSubsetOf(table.equipment, shape.equipment.element.options),
    ),
    check('exercises_level_check', isOneOf(table.level, shape.level.options)),
    check('exercises_type_check', isOneOf(table.type, shape.type.options)),
    check('exercises_pattern_check', isOneOf(table.pattern, shape.pattern.options)),
    check('exercises_position_check', isOneOf(table.position, shape.position.options)),
    check('exercises_impact_check', isOneOf(table.impact, shape.impact.options)),
    check('exercises_pregnancy_check', isOneOf(table.pregnancy, shape.pregnancy.options)),
    check('exercises_met_check', sql`${table.met} between 1 and 16`),
    check('exercises_tier_check', sql`${table.tier} between 1 and 3`),
    check('exercises_steps_check', isTextList(table.steps, 3)),
    check('exercises_mistakes_check', isTextList(table.mistakes, 2)),
    check(
      'exercises_default_amount_check',
      sql`coalesce(least(${table.defaultReps}, ${table.defaultSeconds}), 0) > 0`,
    ),
    check(
      'exercises_media_check',
      sql`${table.animationUrl} like '/media/%' and ${table.posterUrl} like '/media/%'`,
    ),
  ],
);

/** One row, which a trigger on `exercises` gives a new value after every write. */
export const exerciseCatalogueVersion = pgTable('exercise_catalogue_version', {
  version: uuid().primaryKey().defaultRandom(),
});
