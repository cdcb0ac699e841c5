CREATE TABLE "photo_embeddings" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"model_version" text NOT NULL,
	"embedding" "bytea" NOT NULL,
	"items" jsonb,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "photo_embeddings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "photo_embeddings" ADD CONSTRAINT "photo_embeddings_user_id_users_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photo_embeddings_expiry_index" ON "photo_embeddings" USING btree ("expires_at");