CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"folder" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"job_id" uuid,
	"photo_id" uuid,
	"has_alpha" boolean DEFAULT false NOT NULL,
	"synthetic_performer" boolean DEFAULT false NOT NULL,
	"recipe" jsonb,
	"mood" jsonb,
	"ad_card" jsonb,
	"idempotency_key" text,
	"position" bigserial NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "assets_idempotency" UNIQUE("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "catalogues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"asset_ids" uuid[] NOT NULL,
	"cover_asset_id" uuid NOT NULL,
	"folder" uuid NOT NULL,
	"share_token" text NOT NULL,
	"position" bigserial NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "catalogues_share_token" UNIQUE("share_token")
);
--> statement-breakpoint
CREATE TABLE "copy_results" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"type" text NOT NULL,
	"language" text NOT NULL,
	"marketplace" text NOT NULL,
	"text" text NOT NULL,
	"edited_text" text,
	"position" bigserial NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"tool" text NOT NULL,
	"params" jsonb NOT NULL,
	"input_asset_ids" uuid[] NOT NULL,
	"photo_id" uuid,
	"brand" jsonb NOT NULL,
	"reference_mood" jsonb,
	"film_job_id" uuid,
	"cost" integer NOT NULL,
	"state" text NOT NULL,
	"error_code" text,
	"error_message" text,
	"must_fail" boolean DEFAULT false NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	"position" bigserial NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"finished_at" timestamp with time zone,
	CONSTRAINT "jobs_idempotency" UNIQUE("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "leases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lane" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"renewed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"job_id" uuid,
	"tool" text,
	"store_transaction_id" text,
	"position" bigserial NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ledger_once_per_job" UNIQUE("job_id","reason")
);
--> statement-breakpoint
CREATE TABLE "litter" (
	"folder" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"photo_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text NOT NULL,
	"message" text,
	"folder" uuid,
	"found" jsonb,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"source_asset_id" uuid NOT NULL,
	"facts" jsonb,
	"position" bigserial NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "redeemed_receipts" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigserial NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shared_values" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"credit_balance" integer DEFAULT 0 NOT NULL,
	"recovery_hash" text,
	"brand" jsonb,
	"last_look" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_recovery_hash" UNIQUE("recovery_hash"),
	CONSTRAINT "users_never_in_debt" CHECK ("users"."credit_balance" >= 0)
);
--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalogues" ADD CONSTRAINT "catalogues_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_results" ADD CONSTRAINT "copy_results_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_photo_id_assets_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."assets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assets_project" ON "assets" USING btree ("project_id","position");--> statement-breakpoint
CREATE INDEX "assets_user" ON "assets" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "assets_job" ON "assets" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "catalogues_user" ON "catalogues" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "copy_results_project" ON "copy_results" USING btree ("project_id","position");--> statement-breakpoint
CREATE INDEX "copy_results_job" ON "copy_results" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "credentials_user" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "jobs_project" ON "jobs" USING btree ("project_id","position");--> statement-breakpoint
CREATE INDEX "jobs_user" ON "jobs" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "jobs_unsettled" ON "jobs" USING btree ("user_id") WHERE "jobs"."finished_at" is null;--> statement-breakpoint
CREATE INDEX "ledger_user" ON "ledger" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "litter_due" ON "litter" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "products_pending" ON "products" USING btree ("user_id") WHERE "products"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "projects_user" ON "projects" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id","position");