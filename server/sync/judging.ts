// What every change in one request is judged against.
import type { Entitlement } from "@restoration/core/access/entitlement";
import type { Refusal } from "@restoration/core/records/applyEdit";
import type { Author } from "@restoration/core/records/mergeEdit";
import type { UnitOfWork } from "./UnitOfWork";

export type Verdict = "applied" | "superseded" | Refusal;

export interface Judging {
  unit: UnitOfWork;
  author: Author;
  entitlement: Entitlement;
  now: number;
  /** How far the caller had read. */
  position: number;
  /** The jobs already found to be editable now. */
  openJobs: Set<string>;
  /** The verdicts so far, by change id. */
  verdicts: Map<string, Verdict>;
}
