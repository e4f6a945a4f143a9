CREATE TABLE "removed_companies" (
	"id" uuid PRIMARY KEY NOT NULL
);
