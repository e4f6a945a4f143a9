ALTER TABLE "records" ADD COLUMN "gone" text;--> statement-breakpoint
UPDATE "records" SET "gone" = 'deleted' WHERE "entity" <> 'member' AND "data" ->> 'deletedAt' IS NOT NULL;--> statement-breakpoint
UPDATE "records" SET "gone" = 'hidden' FROM "records" AS "job"
WHERE "job"."gone" = 'deleted' AND "job"."entity" = 'job'
	AND "records"."company_id" = "job"."company_id" AND "records"."job_id" = "job"."id" AND "records"."id" <> "job"."id";--> statement-breakpoint
UPDATE "records" SET "gone" = 'hidden' FROM "records" AS "chamber"
WHERE "chamber"."gone" = 'deleted' AND "chamber"."entity" = 'chamber'
	AND "records"."company_id" = "chamber"."company_id" AND "records"."job_id" = "chamber"."job_id"
	AND "records"."entity" IN ('readingPoint', 'equipment', 'airReading') AND "records"."data" ->> 'chamberId' = "chamber"."id"::text;--> statement-breakpoint
UPDATE "records" SET "gone" = 'hidden' FROM "records" AS "point"
WHERE "point"."gone" IS NOT NULL AND "point"."entity" = 'readingPoint'
	AND "records"."company_id" = "point"."company_id" AND "records"."job_id" = "point"."job_id"
	AND "records"."entity" = 'reading' AND "records"."data" ->> 'pointId' = "point"."id"::text;--> statement-breakpoint
-- Deleted records take new numbers, so that phones which hold their content receive a tombstone.
WITH "deleted" AS (
	SELECT "company_id", "id", row_number() OVER (PARTITION BY "company_id" ORDER BY "number" DESC) - 1 AS "from_end"
	FROM "records" WHERE "gone" = 'deleted'
), "counter" AS (
	UPDATE "company_counters" SET "last_number" = "last_number" + "counted"."count"
	FROM (SELECT "company_id", count(*) AS "count" FROM "deleted" GROUP BY "company_id") AS "counted"
	WHERE "company_counters"."company_id" = "counted"."company_id"
	RETURNING "company_counters"."company_id", "last_number"
), "tagged" AS (
	INSERT INTO "commits" SELECT "company_id", "last_number", gen_random_uuid()::text FROM "counter"
)
UPDATE "records" SET "number" = "counter"."last_number" - "deleted"."from_end"
FROM "deleted" JOIN "counter" USING ("company_id")
WHERE "records"."company_id" = "deleted"."company_id" AND "records"."id" = "deleted"."id";
