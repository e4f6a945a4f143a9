// What a production server needs around it: an empty database, a mail server and a folder.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { createTestDatabase } from "@restoration/server/testing/testDatabase";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { scratchFolder, startServerProcess } from "../../support/serverProcess";

export async function prepareDeployment(extraSettings = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    onData: (stream, _, done) => simpleParser(stream).then((mail) => done(void mails.push(mail)), done),
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const dataDir = await scratchFolder();
  const database = await createTestDatabase(dataDir);
  const env = {
    DATABASE_URL: database.databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    PUBLIC_URL: "https://reports.example.com",
    SECRET: randomUUID(),
    DATA_DIR: dataDir,
    ...extraSettings,
  };
  const servers = [];

  return {
    env,
    mails,
    async serve() {
      const server = await startServerProcess({ mode: "serve", env });
      servers.push(server);
      return server;
    },
    async remove() {
      await Promise.all(servers.map((server) => server.close()));
      await new Promise((resolve) => smtp.close(resolve));
      await database.drop();
      await rm(dataDir, { recursive: true });
    },
  };
}
