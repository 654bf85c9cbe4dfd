CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"link_token_hash" text NOT NULL,
	"device_secret_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"consumed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"access_token_hash" text PRIMARY KEY NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"user_id" text NOT NULL,
	"family_id" text NOT NULL,
	"generation" integer NOT NULL,
	"is_used" boolean NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	"refresh_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "token_pairs_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "ad_reports" (
	"user_id" text NOT NULL,
	"creative_id" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ad_reports_user_id_creative_id_pk" PRIMARY KEY("user_id","creative_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"session_id" text NOT NULL,
	"turn_id" text NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"reply_text" text NOT NULL,
	"scenario_id" text NOT NULL,
	"difficulty" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"reviewed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "history_deletions" (
	"user_id" text NOT NULL,
	"history_revision" integer NOT NULL,
	"session_id" text NOT NULL,
	CONSTRAINT "history_deletions_user_id_history_revision_pk" PRIMARY KEY("user_id","history_revision")
);
--> statement-breakpoint
CREATE TABLE "monthly_usage" (
	"user_id" text NOT NULL,
	"month" text NOT NULL,
	"sessions_started" smallint NOT NULL,
	CONSTRAINT "monthly_usage_user_id_month_pk" PRIMARY KEY("user_id","month")
);
--> statement-breakpoint
CREATE TABLE "scorecards" (
	"session_id" text PRIMARY KEY NOT NULL,
	"clarity" smallint NOT NULL,
	"empathy" smallint NOT NULL,
	"firmness" smallint NOT NULL,
	"outcome" smallint NOT NULL,
	"goal_achieved" boolean NOT NULL,
	"practice_seconds" integer NOT NULL,
	"feedback" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"scenario_id" text NOT NULL,
	"difficulty" text NOT NULL,
	"mode" text NOT NULL,
	"status" text NOT NULL,
	"tier" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"end_reason" text,
	"exchange_limit" smallint NOT NULL,
	"exchanges_used" smallint NOT NULL,
	"rewind_used" boolean NOT NULL,
	"is_saved" boolean NOT NULL,
	"version" integer NOT NULL,
	"seed" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"history_revision" integer,
	CONSTRAINT "sessions_exchange_limit_check" CHECK (exchanges_used between 0 and exchange_limit)
);
--> statement-breakpoint
CREATE TABLE "turns" (
	"session_id" text NOT NULL,
	"index" smallint NOT NULL,
	"id" text NOT NULL,
	"speaker" text NOT NULL,
	"text" text NOT NULL,
	"rewound" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"emotion" text,
	"hint" jsonb,
	"is_concluded" boolean,
	"annotations" text,
	CONSTRAINT "turns_session_id_index_pk" PRIMARY KEY("session_id","index")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"source" text NOT NULL,
	"external_id" text NOT NULL,
	"user_id" text NOT NULL,
	"product_id" text,
	"is_sandbox" boolean DEFAULT false NOT NULL,
	"will_renew" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"recheck_at" timestamp with time zone,
	CONSTRAINT "subscriptions_source_external_id_pk" PRIMARY KEY("source","external_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"disclaimer_accepted_at" timestamp with time zone,
	"notify_monthly" boolean DEFAULT false NOT NULL,
	"notify_nudge" boolean DEFAULT false NOT NULL,
	"account_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"entitlement_expires_at" timestamp with time zone,
	"entitlement_recheck_at" timestamp with time zone,
	"history_revision" integer DEFAULT 0 NOT NULL,
	"saved_session_count" integer DEFAULT 0 NOT NULL,
	"saved_practice_seconds" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_account_token_unique" UNIQUE("account_token")
);
--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_reports" ADD CONSTRAINT "ad_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_deletions" ADD CONSTRAINT "history_deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_usage" ADD CONSTRAINT "monthly_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scorecards" ADD CONSTRAINT "scorecards_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "turns" ADD CONSTRAINT "turns_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_challenges_email_index" ON "sign_in_challenges" USING btree ("email");--> statement-breakpoint
CREATE INDEX "token_pairs_user_id_family_id_index" ON "token_pairs" USING btree ("user_id","family_id");--> statement-breakpoint
CREATE INDEX "token_pairs_refresh_expires_at_index" ON "token_pairs" USING btree ("refresh_expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_user_id_session_id_turn_id_index" ON "reports" USING btree ("user_id","session_id","turn_id");--> statement-breakpoint
CREATE INDEX "history_deletions_session_id_index" ON "history_deletions" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_status_index" ON "sessions" USING btree ("user_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_active_index" ON "sessions" USING btree ("user_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "sessions_scoring_index" ON "sessions" USING btree ("ended_at") WHERE status = 'scoring';--> statement-breakpoint
CREATE INDEX "sessions_purge_index" ON "sessions" USING btree (coalesce(ended_at, started_at)) WHERE not is_saved;--> statement-breakpoint
CREATE INDEX "sessions_history_revision_index" ON "sessions" USING btree ("user_id","history_revision") WHERE is_saved;--> statement-breakpoint
CREATE INDEX "sessions_history_time_index" ON "sessions" USING btree ("user_id","ended_at") WHERE is_saved;--> statement-breakpoint
CREATE INDEX "sessions_history_scenario_index" ON "sessions" USING btree ("user_id","scenario_id","ended_at") WHERE is_saved;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");