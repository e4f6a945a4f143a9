// Turns every failure into `{code, message}`, and keeps users' content out of the log.
import { AppError } from "@restoration/core/protocol/errors";
import { formatBytes } from "@restoration/core/records/limits";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { databaseTrouble } from "../database/databaseTrouble";

/** An error's kind and place, without its message: a failed query's holds the values that were bound. */
export function describeForLog(error: unknown): { type: string; message: string; stack: string } {
  if (!(error instanceof Error)) return { type: typeof error, message: "", stack: "" };
  const source = error.cause instanceof Error ? error.cause : error;
  const framesFrom = error.stack?.indexOf(error.message) ?? -1;
  return {
    type: error.constructor.name,
    message: "code" in source ? String(source.code) : "",
    stack: framesFrom < 0 ? "" : (error.stack ?? "").slice(framesFrom + error.message.length).trim(),
  };
}

function toAppError(error: FastifyError, request: FastifyRequest) {
  if (error instanceof AppError) return error;
  const [problem] = error.validation ?? [];
  if (problem) {
    const field = problem.instancePath.slice(1).replaceAll("/", ".") || error.validationContext;
    return new AppError("invalid", `${field}: ${problem.message}`);
  }
  if (error.statusCode === 413) {
    return new AppError(
      "too_large",
      `That request is over the limit of ${formatBytes(request.routeOptions.bodyLimit)}`,
    );
  }
  if (error.statusCode === 415) return new AppError("unsupported_type");
  if (error.statusCode === 429) return new AppError("rate_limited");
  if (error.statusCode !== undefined && error.statusCode < 500) return new AppError("invalid", error.message);
  return databaseTrouble(error) ?? new AppError("internal", undefined, { cause: error });
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, cause, retryAfterSeconds } = toAppError(error, request);
  if (status >= 500) request.log.error({ err: cause ?? error }, code);
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  return reply.status(status).type("application/json").send({ code, message, retryAfterSeconds });
}
