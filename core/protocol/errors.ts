// The one catalogue of errors: each code's HTTP status, and words that a user can act on.
import { z } from "zod";

const catalogue = {
  invalid: [400, "Some of that is not valid"],
  unauthorized: [401, "Sign in again"],
  owner_only: [403, "Only the company's owner can do that"],
  no_company: [403, "You are not a member of a company"],
  not_found: [404, "That could not be found"],
  conflict: [409, "That cannot be done now"],
  deleted: [410, "That has been deleted"],
  too_large: [413, "That is too large"],
  unsupported_type: [415, "That kind of file is not supported"],
  rate_limited: [429, "Too many tries. Wait 15 minutes, then try again"],
  internal: [500, "Something went wrong. Try again"],
  unavailable: [503, "The server is not available. Try again shortly"],
  offline: [503, "The server cannot be reached. Check your connection and try again"],
  storage_full: [507, "There is no room left to store that"],

  wrong_credentials: [401, "The e-mail or password is wrong"],
  wrong_password: [403, "That password is wrong"],
  email_taken: [409, "That e-mail already has an account. Sign in instead"],
  sign_up_closed: [403, "This server is by invitation only. Ask your company's owner to invite you"],
  link_invalid: [400, "That link or code is wrong, used or expired. Ask for a new one"],
  proof_required: [403, "Confirm your e-mail address first"],
  has_company: [409, "You already belong to a company"],
  already_invited: [409, "That address is already a member or invited"],
  mail_failed: [502, "The e-mail could not be sent. Try again shortly"],

  upload_damaged: [422, "The file did not arrive whole"],
  file_missing: [404, "That file has not been uploaded yet"],
  file_unreadable: [422, "That file cannot be read"],
  sync_incomplete: [409, "This phone is still receiving the company's records. Connect and let it finish"],
  app_outdated: [409, "Part of this job was recorded with a newer version of the app. Update the app to print it"],
  unseen_work: [409, "It holds work that you have not seen"],
  server_outdated: [409, "The server must be upgraded before it can take this"],
  print_failed: [500, "The PDF could not be made. Try again"],

  job_locked: [403, "This job is locked for editing"],
  unlock_required: [403, "Unlock this job to get its report"],
  entitlement_stale: [403, "Connect to the internet to verify purchases"],
  not_eligible: [409, "Add a photo or a reading before unlocking this job"],
  already_unlocked: [409, "This job is already unlocked"],
  free_unlock_used: [409, "The free unlock has been used"],
  no_credit: [409, "The company has no unlock credit"],
  credit_available: [409, "The company has an unlock credit. Use that first"],
  already_subscribed: [409, "The company already has a subscription"],
  purchase_in_progress: [409, "Another purchase is still being confirmed"],
  purchases_unavailable: [403, "Purchases are unavailable"],
  receipt_refused: [400, "That receipt is not valid"],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof catalogue;

export const isErrorCode = (code: string): code is ErrorCode => Object.hasOwn(catalogue, code);

export const errorReply = z.object({ code: z.string(), message: z.string(), retryAfterSeconds: z.number().optional() });

/** A failure that is expected, and whose message is fit to show. */
export class AppError extends Error {
  override readonly name = "AppError";
  readonly status: number;
  /** How long the caller should wait before trying again, where the server can say. */
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string = catalogue[code][1],
    options?: { cause?: unknown; retryAfterSeconds?: number },
  ) {
    super(message, options);
    this.status = catalogue[code][0];
    this.retryAfterSeconds = options?.retryAfterSeconds;
  }
}

export const hasCode = (error: unknown, ...codes: ErrorCode[]): error is AppError =>
  error instanceof AppError && codes.includes(error.code);

/** Other errors' messages can hold queries and their values, so they are never shown. */
export const messageFor = (error: unknown) => (error instanceof AppError ? error.message : catalogue.internal[1]);
