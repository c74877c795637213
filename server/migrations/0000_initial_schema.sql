CREATE TABLE "flights" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"project_id" uuid NOT NULL,
	"mission_id" uuid NOT NULL,
	"plan_version" uuid NOT NULL,
	"data" json,
	CONSTRAINT "flights_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "login_attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mission_progress" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"data" json NOT NULL,
	"deleted_at" bigint,
	CONSTRAINT "mission_progress_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "missions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"project_id" uuid NOT NULL,
	"plan_version" uuid NOT NULL,
	"route_id" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"copy_of_mission_id" uuid,
	"name_suffix" text NOT NULL,
	"edit_version_by_device" json NOT NULL,
	CONSTRAINT "missions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid NOT NULL,
	"flight_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"version" bigint NOT NULL,
	"data" json NOT NULL,
	CONSTRAINT "photos_user_id_flight_id_index_pk" PRIMARY KEY("user_id","flight_id","index")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"mission_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"replaced_plan_version" uuid,
	"route_id" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"data" json NOT NULL,
	CONSTRAINT "plans_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"data" json NOT NULL,
	"deleted_at" bigint,
	"edit_version_by_device" json NOT NULL,
	CONSTRAINT "projects_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"result" json,
	"base_plan_version" uuid,
	CONSTRAINT "receipts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"waypoints" json NOT NULL,
	CONSTRAINT "routes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "safety_profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"data" json,
	CONSTRAINT "safety_profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"data" json NOT NULL,
	CONSTRAINT "settings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_mission_fk" FOREIGN KEY ("user_id","mission_id") REFERENCES "public"."missions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_progress" ADD CONSTRAINT "mission_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_progress" ADD CONSTRAINT "mission_progress_mission_fk" FOREIGN KEY ("user_id","id") REFERENCES "public"."missions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missions" ADD CONSTRAINT "missions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missions" ADD CONSTRAINT "missions_project_fk" FOREIGN KEY ("user_id","project_id") REFERENCES "public"."projects"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missions" ADD CONSTRAINT "missions_route_fk" FOREIGN KEY ("user_id","route_id") REFERENCES "public"."routes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_flight_fk" FOREIGN KEY ("user_id","flight_id") REFERENCES "public"."flights"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_mission_fk" FOREIGN KEY ("user_id","mission_id") REFERENCES "public"."missions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_route_fk" FOREIGN KEY ("user_id","route_id") REFERENCES "public"."routes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_profiles" ADD CONSTRAINT "safety_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_profiles" ADD CONSTRAINT "safety_profiles_mission_fk" FOREIGN KEY ("user_id","id") REFERENCES "public"."missions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings" ADD CONSTRAINT "settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "flights_user_id_version_index" ON "flights" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "flights_user_id_mission_id_index" ON "flights" USING btree ("user_id","mission_id");--> statement-breakpoint
CREATE INDEX "mission_progress_user_id_version_index" ON "mission_progress" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "missions_user_id_version_index" ON "missions" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "photos_user_id_version_index" ON "photos" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "plans_user_id_mission_id_index" ON "plans" USING btree ("user_id","mission_id");--> statement-breakpoint
CREATE INDEX "projects_user_id_version_index" ON "projects" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "safety_profiles_user_id_version_index" ON "safety_profiles" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "settings_user_id_version_index" ON "settings" USING btree ("user_id","version");