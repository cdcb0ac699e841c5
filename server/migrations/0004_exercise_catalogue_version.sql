-- The ETag of GET /exercises: any write to the catalogue, by a seed or in the console, changes it.
INSERT INTO exercise_catalogue_version DEFAULT VALUES;
--> statement-breakpoint

CREATE FUNCTION renew_exercise_catalogue_version() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE exercise_catalogue_version SET version = DEFAULT;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER renew_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON exercises
FOR EACH STATEMENT EXECUTE FUNCTION renew_exercise_catalogue_version();
