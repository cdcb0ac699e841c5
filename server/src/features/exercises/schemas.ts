import { z } from 'zod';

export const LevelSchema = z.enum(['beginner', 'intermediate', 'advanced']).meta({ id: 'Level' });

/** An exercise with an empty equipment list needs only the floor or a mat. */
export const EquipmentSchema = z
  .enum([
    'dumbbell',
    'kettlebell',
    'barbell',
    'plate',
    'resistance_band',
    'mini_band',
    'cable',
    'machine',
    'cardio_machine',
    'bench',
    'box',
    'chair',
    'wall',
    'pull_up_bar',
    'dip_bars',
    'suspension_trainer',
    'stability_ball',
    'medicine_ball',
    'jump_rope',
    'battle_ropes',
    'sliders',
    'ab_wheel',
    'foam_roller',
    'yoga_block',
    'yoga_strap',
    'pilates_ring',
    'hula_hoop',
    'bicycle',
    'pool',
    'stairs',
  ])
  .meta({ id: 'Equipment' });

export const BodyPartSchema = z
  .enum([
    'glutes',
    'legs',
    'hips',
    'core',
    'back',
    'chest',
    'shoulders',
    'arms',
    'neck',
    'pelvic_floor',
    'full_body',
  ])
  .meta({ id: 'BodyPart' });

export const MuscleSchema = z
  .enum([
    'glutes',
    'quads',
    'hamstrings',
    'calves',
    'shins',
    'adductors',
    'abductors',
    'hip_flexors',
    'abs',
    'obliques',
    'lower_back',
    'lats',
    'upper_back',
    'chest',
    'shoulders',
    'biceps',
    'triceps',
    'forearms',
    'neck',
    'pelvic_floor',
  ])
  .meta({ id: 'Muscle' });

const MovementPatternSchema = z
  .enum([
    'squat',
    'lunge',
    'hinge',
    'bridge',
    'hip_extension',
    'hip_abduction',
    'hip_adduction',
    'knee_extension',
    'knee_flexion',
    'calf_raise',
    'horizontal_push',
    'vertical_push',
    'horizontal_pull',
    'vertical_pull',
    'chest_fly',
    'shoulder_raise',
    'rear_shoulder',
    'elbow_flexion',
    'elbow_extension',
    'grip',
    'carry',
    'core_flexion',
    'core_stability',
    'core_rotation',
    'core_lateral',
    'back_extension',
    'jump',
    'conditioning',
    'steady_cardio',
    'dynamic_mobility',
    'static_stretch',
    'standing_pose',
    'balance',
    'forward_fold',
    'backbend',
    'twist',
    'hip_opener',
    'inversion',
    'flow',
    'restorative',
    'breathing',
    'pelvic_floor',
  ])
  .meta({ id: 'MovementPattern' });

const ExerciseTypeSchema = z
  .enum(['strength', 'cardio', 'hiit', 'yoga', 'mobility'])
  .meta({ id: 'ExerciseType' });

export const ExerciseSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    aliases: z.array(z.string()),
    bodyParts: z.array(BodyPartSchema).min(1),
    /** The primary muscle comes first. */
    targetMuscles: z.array(MuscleSchema).min(1),
    /** Every listed item is required. */
    equipment: z.array(EquipmentSchema),
    level: LevelSchema,
    type: ExerciseTypeSchema,
    pattern: MovementPatternSchema,
    /** The starting position; plans use it to order a day's exercises. */
    position: z.enum([
      'standing',
      'seated',
      'kneeling',
      'supine',
      'prone',
      'side_lying',
      'hanging',
    ]),
    impact: z.enum(['low', 'moderate', 'high']),
    met: z.number().min(1).max(16),
    /** 1 is a staple that plans prefer, 2 a common variation, 3 a specialist exercise. */
    tier: z.int().min(1).max(3),
    /** True when a set is done on one side and then repeated on the other. */
    isUnilateral: z.boolean(),
    pregnancy: z.enum(['suitable', 'modify', 'avoid']),
    steps: z.array(z.string()).min(3),
    mistakes: z.array(z.string()).min(2),
    levelNote: z.string(),
    defaultReps: z.int().positive().nullable(),
    defaultSeconds: z.int().positive().nullable(),
    phaseCaution: z.string().nullable(),
    /** A path relative to the API address. */
    animationUrl: z.string(),
    /** A path relative to the API address. */
    posterUrl: z.string(),
  })
  .meta({ id: 'Exercise' });

export type Exercise = z.output<typeof ExerciseSchema>;
