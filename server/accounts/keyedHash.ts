import { createHmac } from "node:crypto";
import type { ServerContext } from "../context";

/** Of no use without the server's secret, so a copy of the database gives away no code or address. */
export const keyedHash = ({ settings }: ServerContext, ...parts: string[]) =>
  createHmac("sha256", settings.secret).update(JSON.stringify(parts)).digest("base64url");
