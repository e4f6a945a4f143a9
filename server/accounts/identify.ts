// Finds the user behind a bearer token.
import { AppError } from "@restoration/core/protocol/errors";
import type { ServerContext } from "../context";
import type { SignedInUser } from "../http/caller";

export async function identify(_context: ServerContext, _authorization: string | undefined): Promise<SignedInUser> {
  throw new AppError("unauthorized");
}
