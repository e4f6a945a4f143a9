// Starts one server process's API and app, and stops it without cutting a request short.
import type { FastifyInstance } from "fastify";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { buildServer } from "../app";
import { metricsServerFor } from "../monitoring/metrics";
import type { Settings } from "../settings";
import { prepareDataFolder } from "./dataFolder";
import type { Variables } from "./environment";
import { codeOf, LaunchError } from "./LaunchError";
import { openServerData } from "./openServerData";
import { localAddress } from "./resolveSettings";
import { serveWebApp } from "./webApp";

const drainDeadlineMs = 25_000;
/** A database that does not answer must not keep the process alive. What it had not committed was not acknowledged. */
const stopDeadlineMs = drainDeadlineMs + 3_000;

async function listenOrExplain(app: FastifyInstance, host: string, port: number, prefix = "") {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new LaunchError(
      codeOf(error) === "EADDRINUSE"
        ? `Port ${port} is in use. Stop the program that has it, or choose another with ${prefix}PORT=${port + 1}.`
        : `Cannot listen on ${host}, port ${port} (${codeOf(error)}). Check ${prefix}HOST and ${prefix}PORT.`,
    );
  }
  const bound = app.server.address();
  return localAddress(host, bound && typeof bound === "object" ? bound.port : port);
}

async function drain(app: FastifyInstance) {
  // Node closes only the connections that are idle at this moment; a busy one would stay open after its reply.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => app.server.closeAllConnections(), drainDeadlineMs);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function launchServer(mode: Settings["mode"], variables: Variables, webFolder: URL) {
  prepareDataFolder(variables.DATA_DIR);
  const context = await openServerData(mode, variables);
  const { settings } = context;
  const app = await buildServer(context);
  const stop = () => Promise.race([drain(app).then(context.close), sleep(stopDeadlineMs, undefined, { ref: false })]);
  try {
    await serveWebApp(app, fileURLToPath(webFolder));
    const { HOST, PORT, METRICS_HOST, METRICS_PORT } = variables;
    const metricsAddress =
      METRICS_PORT === undefined
        ? undefined
        : await listenOrExplain(metricsServerFor(app), METRICS_HOST, METRICS_PORT, "METRICS_");
    const address = await listenOrExplain(app, HOST, PORT);
    // With PORT=0 the address is known only now.
    settings.publicUrl = variables.PUBLIC_URL ?? address;
    return { settings, address, metricsAddress, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
