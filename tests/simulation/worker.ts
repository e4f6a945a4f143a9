// Runs the seeds that main.ts sends, one at a time, on a server and a database of its own.
import { startTestServer } from "@restoration/server/testing/testServer";
import { simulate } from "./simulate";

const starting = startTestServer();

process.on("message", async (seed) => {
  const server = await starting;
  const before = process.cpuUsage();
  const outcome = await simulate(server, seed).then(
    (counts) => ({ counts }),
    ({ stack, story, counts }) => ({ failure: stack, story, counts }),
  );
  const { user, system } = process.cpuUsage(before);
  process.send({ ...outcome, cpuMs: (user + system) / 1000 });
});
process.on("disconnect", async () => (await starting).close());
