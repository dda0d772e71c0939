CREATE TYPE "public"."declaration_status" AS ENUM('declared', 'expected');--> statement-breakpoint
CREATE TYPE "public"."diagnostic_kind" AS ENUM('error', 'duration');--> statement-breakpoint
CREATE TYPE "public"."platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."sighting_result" AS ENUM('seen_naked', 'seen_optical', 'not_seen');--> statement-breakpoint
CREATE TABLE "cities" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"elevation_m" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "city_names" (
	"search_key" text COLLATE "C" NOT NULL,
	"city_id" integer NOT NULL,
	"population" integer NOT NULL,
	"spellings" text[] NOT NULL,
	CONSTRAINT "city_names_search_key_city_id_population_pk" PRIMARY KEY("search_key","city_id","population")
);
--> statement-breakpoint
CREATE TABLE "declarations" (
	"id" text PRIMARY KEY NOT NULL,
	"region" text NOT NULL,
	"hijri_month" smallint NOT NULL,
	"hijri_year" smallint NOT NULL,
	"gregorian_start" date NOT NULL,
	"status" "declaration_status" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "declarations_region_hijri_year_hijri_month_unique" UNIQUE("region","hijri_year","hijri_month")
);
--> statement-breakpoint
CREATE TABLE "diagnostics" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "diagnostics_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"kind" "diagnostic_kind" NOT NULL,
	"app_version" text NOT NULL,
	"platform" "platform" NOT NULL,
	"os_version" text NOT NULL,
	"error_type" text,
	"stack_frames" text[],
	"name" text,
	"duration_ms" double precision
);
--> statement-breakpoint
CREATE TABLE "feed_deletions" (
	"id" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"generated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "feed_state_single_row" CHECK ("feed_state"."id")
);
--> statement-breakpoint
CREATE TABLE "sighting_reports" (
	"id" text PRIMARY KEY NOT NULL,
	"region" text NOT NULL,
	"date" date NOT NULL,
	"result" "sighting_result" NOT NULL,
	"note" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "declarations_updated_at_index" ON "declarations" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "diagnostics_received_at_index" ON "diagnostics" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "sighting_reports_updated_at_index" ON "sighting_reports" USING btree ("updated_at");