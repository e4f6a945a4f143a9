CREATE TABLE "recovered_unlocks" (
	"company_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"unlocked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "recovered_unlocks_company_id_job_id_pk" PRIMARY KEY("company_id","job_id")
);
--> statement-breakpoint
ALTER TABLE "recovered_unlocks" ADD CONSTRAINT "recovered_unlocks_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;