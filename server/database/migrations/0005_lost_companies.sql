CREATE TABLE "lost_companies" (
	"company_id" uuid NOT NULL,
	"lost_id" uuid NOT NULL,
	CONSTRAINT "lost_companies_company_id_lost_id_pk" PRIMARY KEY("company_id","lost_id")
);
--> statement-breakpoint
ALTER TABLE "lost_companies" ADD CONSTRAINT "lost_companies_company_id_company_counters_company_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."company_counters"("company_id") ON DELETE cascade ON UPDATE no action;