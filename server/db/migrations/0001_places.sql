CREATE TABLE "place_extracts" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "place_extracts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"sha256" text NOT NULL,
	"chosen_at" timestamp with time zone DEFAULT now() NOT NULL,
	"stored" integer DEFAULT 0 NOT NULL,
	"total" integer,
	CONSTRAINT "place_extracts_sha256_unique" UNIQUE("sha256")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"extract_id" integer NOT NULL,
	"number" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"label" text NOT NULL,
	"names" text[] NOT NULL,
	"importance" real NOT NULL,
	"terms" "tsvector" NOT NULL,
	CONSTRAINT "places_extract_id_number_pk" PRIMARY KEY("extract_id","number")
);
--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_extract_id_place_extracts_id_fk" FOREIGN KEY ("extract_id") REFERENCES "public"."place_extracts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "places_terms" ON "places" USING gin ("terms") WITH (gin_pending_list_limit=128);