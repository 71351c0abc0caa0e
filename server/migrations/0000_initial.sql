CREATE TABLE "photos" (
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"data" "bytea" NOT NULL,
	"last_referenced_at" timestamp with time zone NOT NULL,
	CONSTRAINT "photos_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "refresh_tokens_user_id_token_hash_pk" PRIMARY KEY("user_id","token_hash")
);
--> statement-breakpoint
CREATE TABLE "sync_rows" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"collection" text NOT NULL,
	"content" json,
	"content_bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"parent_id" uuid,
	"photo_key" uuid,
	"updated_at_ms" bigint NOT NULL,
	"clamped_from_ms" bigint,
	"server_updated_at_ms" bigint NOT NULL,
	CONSTRAINT "sync_rows_user_id_id_collection_pk" PRIMARY KEY("user_id","id","collection")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"email" text NOT NULL,
	"server_updated_at_ms" bigint DEFAULT 0 NOT NULL,
	"row_bytes" bigint DEFAULT 0 NOT NULL,
	"photo_bytes" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_identity_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_rows" ADD CONSTRAINT "sync_rows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sync_rows_pull_index" ON "sync_rows" USING btree ("user_id","server_updated_at_ms") WHERE server_updated_at_ms > 0;--> statement-breakpoint
CREATE INDEX "sync_rows_parent_index" ON "sync_rows" USING btree ("user_id","parent_id") WHERE parent_id is not null;--> statement-breakpoint
CREATE INDEX "sync_rows_photo_index" ON "sync_rows" USING btree ("user_id","photo_key") WHERE photo_key is not null;--> statement-breakpoint
CREATE INDEX "sync_rows_tombstone_index" ON "sync_rows" USING btree ("server_updated_at_ms") WHERE deleted and content is not null and collection <> 'occurrences';--> statement-breakpoint
CREATE INDEX "sync_rows_marker_index" ON "sync_rows" USING btree ("user_id","id") WHERE content is null;