CREATE TABLE "seeded_rows" (
	"table_name" text NOT NULL,
	"id" text NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "seeded_rows_table_name_id_pk" PRIMARY KEY("table_name","id")
);
--> statement-breakpoint
CREATE TABLE "exercise_catalogue_version" (
	"version" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"body_parts" text[] NOT NULL,
	"target_muscles" text[] NOT NULL,
	"equipment" text[] DEFAULT '{}' NOT NULL,
	"level" text NOT NULL,
	"type" text NOT NULL,
	"pattern" text NOT NULL,
	"position" text NOT NULL,
	"impact" text NOT NULL,
	"met" double precision NOT NULL,
	"tier" smallint NOT NULL,
	"is_unilateral" boolean DEFAULT false NOT NULL,
	"pregnancy" text NOT NULL,
	"steps" text[] NOT NULL,
	"mistakes" text[] NOT NULL,
	"level_note" text NOT NULL,
	"default_reps" integer,
	"default_seconds" integer,
	"phase_caution" text,
	"animation_url" text NOT NULL,
	"poster_url" text NOT NULL,
	CONSTRAINT "exercises_id_check" CHECK ("exercises"."id" ~ '^[A-Za-z0-9_:.-]{1,128}$'),
	CONSTRAINT "exercises_name_check" CHECK (btrim("exercises"."name") <> ''),
	CONSTRAINT "exercises_aliases_check" CHECK (cardinality("exercises"."aliases") >= 0 and array_position("exercises"."aliases", null) is null and '' <> all ("exercises"."aliases")),
	CONSTRAINT "exercises_body_parts_check" CHECK (cardinality("exercises"."body_parts") > 0 and "exercises"."body_parts" <@ '{glutes,legs,hips,core,back,chest,shoulders,arms,neck,pelvic_floor,full_body}'),
	CONSTRAINT "exercises_target_muscles_check" CHECK (cardinality("exercises"."target_muscles") > 0 and "exercises"."target_muscles" <@ '{glutes,quads,hamstrings,calves,shins,adductors,abductors,hip_flexors,abs,obliques,lower_back,lats,upper_back,chest,shoulders,biceps,triceps,forearms,neck,pelvic_floor}'),
	CONSTRAINT "exercises_equipment_check" CHECK ("exercises"."equipment" <@ '{dumbbell,kettlebell,barbell,plate,resistance_band,mini_band,cable,machine,cardio_machine,bench,box,chair,wall,pull_up_bar,dip_bars,suspension_trainer,stability_ball,medicine_ball,jump_rope,battle_ropes,sliders,ab_wheel,foam_roller,yoga_block,yoga_strap,pilates_ring}'),
	CONSTRAINT "exercises_level_check" CHECK ("exercises"."level" = any ('{beginner,intermediate,advanced}')),
	CONSTRAINT "exercises_type_check" CHECK ("exercises"."type" = any ('{strength,cardio,hiit,yoga,mobility}')),
	CONSTRAINT "exercises_pattern_check" CHECK ("exercises"."pattern" = any ('{squat,lunge,hinge,bridge,hip_extension,hip_abduction,hip_adduction,knee_extension,knee_flexion,calf_raise,horizontal_push,vertical_push,horizontal_pull,vertical_pull,chest_fly,shoulder_raise,rear_shoulder,elbow_flexion,elbow_extension,grip,carry,core_flexion,core_stability,core_rotation,core_lateral,back_extension,jump,conditioning,steady_cardio,dynamic_mobility,static_stretch,standing_pose,balance,forward_fold,backbend,twist,hip_opener,inversion,flow,restorative,breathing,pelvic_floor}')),
	CONSTRAINT "exercises_position_check" CHECK ("exercises"."position" = any ('{standing,seated,kneeling,supine,prone,side_lying,hanging}')),
	CONSTRAINT "exercises_impact_check" CHECK ("exercises"."impact" = any ('{low,moderate,high}')),
	CONSTRAINT "exercises_pregnancy_check" CHECK ("exercises"."pregnancy" = any ('{suitable,modify,avoid}')),
	CONSTRAINT "exercises_met_check" CHECK ("exercises"."met" between 1 and 16),
	CONSTRAINT "exercises_tier_check" CHECK ("exercises"."tier" between 1 and 3),
	CONSTRAINT "exercises_steps_check" CHECK (cardinality("exercises"."steps") >= 3 and array_position("exercises"."steps", null) is null and '' <> all ("exercises"."steps")),
	CONSTRAINT "exercises_mistakes_check" CHECK (cardinality("exercises"."mistakes") >= 2 and array_position("exercises"."mistakes", null) is null and '' <> all ("exercises"."mistakes")),
	CONSTRAINT "exercises_default_amount_check" CHECK (coalesce(least("exercises"."default_reps", "exercises"."default_seconds"), 0) > 0),
	CONSTRAINT "exercises_media_check" CHECK ("exercises"."animation_url" like '/media/%' and "exercises"."poster_url" like '/media/%')
);
--> statement-breakpoint
CREATE TABLE "food_words" (
	"word" text PRIMARY KEY NOT NULL,
	"popularity" smallint NOT NULL,
	"phonetic_key" text NOT NULL,
	"spelling_variants" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "foods" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"brand" text,
	"barcode" text,
	"region" text DEFAULT 'indian' NOT NULL,
	"diet_tag" text,
	"kcal" double precision,
	"protein" double precision NOT NULL,
	"carb" double precision NOT NULL,
	"fat" double precision NOT NULL,
	"fibre" double precision,
	"iron_mg" double precision,
	"calcium_mg" double precision,
	"serving_units" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"popularity" smallint DEFAULT 2 NOT NULL,
	"source" text DEFAULT 'ritu' NOT NULL,
	"import_checksum" text,
	"search_names" text[] DEFAULT '{}' NOT NULL,
	"search_vector" "tsvector" DEFAULT '' NOT NULL,
	CONSTRAINT "foods_id_check" CHECK ("foods"."id" ~ '^[A-Za-z0-9_:.-]{1,128}$'),
	CONSTRAINT "foods_name_check" CHECK (btrim("foods"."name") <> '' and length("foods"."name") <= 200),
	CONSTRAINT "foods_aliases_check" CHECK (cardinality("foods"."aliases") >= 0 and array_position("foods"."aliases", null) is null and '' <> all ("foods"."aliases")),
	CONSTRAINT "foods_barcode_check" CHECK ("foods"."barcode" ~ '^([0-9]{8}|(?!00000)[0-9]{13}|[1-9][0-9]{13})$'),
	CONSTRAINT "foods_region_check" CHECK ("foods"."region" = any ('{indian,international}')),
	CONSTRAINT "foods_diet_tag_check" CHECK ("foods"."diet_tag" = any ('{vegan,veg,egg,non_veg}')),
	CONSTRAINT "foods_source_check" CHECK ("foods"."source" = any ('{usda,ritu,open_food_facts}')),
	CONSTRAINT "foods_popularity_check" CHECK ("foods"."popularity" between 1 and 5),
	CONSTRAINT "foods_kcal_check" CHECK ("foods"."kcal" between 0 and 950 and ("foods"."kcal" is not null or "foods"."barcode" is not null)),
	CONSTRAINT "foods_macros_check" CHECK ("foods"."protein" between 0 and 100 and "foods"."carb" between 0 and 100 and "foods"."fat" between 0 and 100),
	CONSTRAINT "foods_micronutrients_check" CHECK ("foods"."fibre" between 0 and 100 and "foods"."iron_mg" between 0 and 10000 and "foods"."calcium_mg" between 0 and 100000),
	CONSTRAINT "foods_serving_units_check" CHECK (jsonb_typeof("foods"."serving_units") = 'array' and not jsonb_path_exists("foods"."serving_units", '$[*] ? (!(exists(@.label ? (@ like_regex "^.{1,100}$")) && exists(@.grams ? (@ > 0 && @ <= 3000))))'))
);
--> statement-breakpoint
CREATE INDEX "food_words_phonetic_key_index" ON "food_words" USING hash ("phonetic_key");--> statement-breakpoint
CREATE INDEX "food_words_completion_index" ON "food_words" USING btree ("phonetic_key" text_pattern_ops) WHERE popularity <= 3;--> statement-breakpoint
CREATE INDEX "food_words_spelling_index" ON "food_words" USING gin ("spelling_variants") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "foods_barcode_index" ON "foods" USING btree ("barcode") WHERE barcode is not null;--> statement-breakpoint
CREATE INDEX "foods_curated_search_index" ON "foods" USING gin ("search_vector") WITH (fastupdate=off) WHERE popularity <= 3;--> statement-breakpoint
CREATE INDEX "foods_reference_search_index" ON "foods" USING gin ("search_vector") WITH (fastupdate=off) WHERE popularity > 3 and source <> 'open_food_facts';--> statement-breakpoint
CREATE INDEX "foods_packaged_search_index" ON "foods" USING gin ("search_vector") WHERE popularity > 3 and source = 'open_food_facts';