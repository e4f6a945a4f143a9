// An empty database for one test server: on the PostgreSQL at TEST_DATABASE_URL, or else embedded.
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import pg from "pg";

export const realPostgresUrl = process.env.TEST_DATABASE_URL;

const cache = fileURLToPath(new URL("../../node_modules/.cache/", import.meta.url));

/** Creating an embedded database takes seconds and copying one does not, so one is made and kept. */
async function embeddedTemplate() {
  const template = join(cache, "empty-database");
  if (existsSync(template)) return template;
  await mkdir(cache, { recursive: true });
  const tempFile = await mkdtemp(`${template}-`);
  const { PGlite } = await import("@electric-sql/pglite");
  await (await PGlite.create(tempFile)).close();
  await rename(tempFile, template).catch(async (error) => {
    if (!existsSync(template)) throw error;
    await rm(tempFile, { recursive: true });
  });
  return template;
}

async function administer(statement) {
  const client = new pg.Client(realPostgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createTestDatabase(dataDir) {
  if (!realPostgresUrl) {
    await cp(await embeddedTemplate(), join(dataDir, "database"), { recursive: true });
    return { databaseUrl: undefined, drop: () => rm(join(dataDir, "database"), { recursive: true }) };
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  const databaseUrl = Object.assign(new URL(realPostgresUrl), { pathname: name }).href;
  return { databaseUrl, drop: () => administer(`drop database ${name} with (force)`) };
}
