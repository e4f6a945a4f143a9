// Starts one server process's API and app, and stops it without cutting a request short.
import type { FastifyInstance } from "fastify";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { buildServer } from "../app";
import { openContext } from "../context";
import type { Settings } from "../settings";
import { claimDataFolder, prepareDataFolder } from "./dataFolder";
import type { Variables } from "./environment";
import { codeOf, LaunchError } from "./LaunchError";
import { localAddress, resolveSettings } from "./resolveSettings";
import { serveWebApp } from "./webApp";

const drainDeadlineMs = 25_000;
/** A database that does not answer must not keep the process alive. What it had not committed was not acknowledged. */
const stopDeadlineMs = drainDeadlineMs + 3_000;

async function openContextOrExplain(settings: Settings) {
  try {
    return await openContext(settings);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const place = settings.databaseUrl ? "at DATABASE_URL" : `in ${settings.dataDir}`;
    const reason = error.cause instanceof Error ? error.cause : error;
    throw new LaunchError(`Cannot open the database ${place}: ${reason.message || codeOf(reason)}`);
  }
}

async function listenOrExplain(app: FastifyInstance, { HOST: host, PORT: port }: Variables) {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new LaunchError(
      codeOf(error) === "EADDRINUSE"
        ? `Port ${port} is in use. Stop the program that has it, or choose another with PORT=${port + 1}.`
        : `Cannot listen on ${host}, port ${port} (${codeOf(error)}). Check HOST and PORT.`,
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
  const settings = resolveSettings(mode, variables);
  if (!settings.databaseUrl) await claimDataFolder(settings.dataDir);

  const context = await openContextOrExplain(settings);
  const app = await buildServer(context);
  const stop = () => Promise.race([drain(app).then(context.close), sleep(stopDeadlineMs, undefined, { ref: false })]);
  try {
    await serveWebApp(app, fileURLToPath(webFolder));
    const address = await listenOrExplain(app, variables);
    // With PORT=0 the address is known only now.
    settings.publicUrl = variables.PUBLIC_URL ?? address;
    return { settings, address, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
