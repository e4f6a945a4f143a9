// LISTEN lasts as long as its connection, so it has one of its own.
import pg from "pg";
import type { OpenDatabase } from "./openDatabase";

const patience = { connectionTimeoutMillis: 10_000, query_timeout: 10_000, keepAliveInitialDelayMillis: 15_000 };

export const listenerOn =
  (connectionString: string): OpenDatabase["listen"] =>
  async (channel, onNotice, onLost) => {
    const client = new pg.Client({ connectionString, keepAlive: true, ...patience });
    const stop = () => client.end();
    client.on("error", () => void stop());
    client.on("notification", ({ payload = "" }) => onNotice(payload));
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
    } catch (error) {
      await stop();
      throw error;
    }
    client.once("end", onLost);
    return stop;
  };
