// How far a job has come through the steps that end it.
import { isFinished } from "../records/job";
import type { JobLog } from "../records/jobLog";
import { countOf, statusLabels } from "../records/labels";
import { isOvertaken, standingForm } from "../signing/standing";
import { dayOf } from "./calendar";
import { countDry, formatDryCount, pointStatuses } from "./dryStatus";
import { unitHistories } from "./unitHistory";

export type FinishStep = "readings" | "equipment" | "certificate" | "status" | "report";

export function finishSteps(log: JobLog, now: number): { step: FinishStep; isDone: boolean; detail: string }[] {
  const { job } = log;
  const statuses = pointStatuses(log);
  const units = unitHistories(log);
  const running = units.filter((unit) => unit.running).length;
  // Once the equipment is out, the readings of the day that it left are the last.
  const removals = running > 0 ? [] : units.flatMap(({ latest }) => latest.removedAt ?? []);
  const lastDay = dayOf(removals.sort().at(-1) ?? now, job.timeZone);
  const toRead = statuses.filter(
    ({ state, latest }) => state !== "removed" && !(latest && dayOf(latest.takenAt, job.timeZone) >= lastDay),
  ).length;
  const count = statuses.length > 0 ? formatDryCount(countDry(statuses)) : "No reading points";
  const certificate = standingForm(log, "certificate");
  const isStale = certificate !== undefined && isOvertaken(certificate, log);

  return [
    { step: "readings", isDone: toRead === 0, detail: toRead > 0 ? `${toRead} to read · ${count}` : count },
    {
      step: "equipment",
      isDone: running === 0,
      detail: running > 0 ? `${countOf(running, "unit")} running` : "None is running",
    },
    {
      step: "certificate",
      isDone: certificate !== undefined && !isStale,
      detail: isStale ? "The log has changed since it was signed" : certificate ? "Signed" : "Not signed",
    },
    { step: "status", isDone: isFinished(job), detail: `The job is under ${statusLabels[job.status]}` },
    { step: "report", isDone: false, detail: "Check it, then share or download it" },
  ];
}
