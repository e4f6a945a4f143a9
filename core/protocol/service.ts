// Calls about the server itself.
import { z } from "zod";
import { defineEndpoint } from "./endpoint";

export const healthEndpoint = defineEndpoint({
  method: "GET",
  path: "/health",
  summary: "Answers 200 while the server can write to its database and its data folder",
  caller: "anyone",
  reply: z.object({ status: z.literal("ok") }),
});

export const policiesEndpoint = defineEndpoint({
  method: "GET",
  path: "/policies",
  summary: "Whether anyone may sign up, and where the privacy policy is",
  caller: "anyone",
  reply: z.object({ openSignUp: z.boolean(), privacyUrl: z.string().optional() }),
});
