// What an insurer would query in a job's log, and has not been given a reason for. None of it blocks anything.
import type { Company } from "../records/company";
import { isFinished } from "../records/job";
import type { JobLog } from "../records/jobLog";
import { limits } from "../records/limits";
import { standingForm } from "../signing/standing";
import { dayOf } from "./calendar";
import type { Check, Checked, Fact } from "./checks/check";
import { equipmentChecks } from "./checks/equipmentChecks";
import { paperChecks } from "./checks/paperChecks";
import { pointChecks } from "./checks/pointChecks";
import { visitChecks } from "./checks/visitChecks";
import { pointStatuses } from "./dryStatus";
import { datesRunning } from "./equipmentTime";
import { allPlacements, isRunning } from "./unitHistory";
import { hasReadings, visitsOf } from "./visits";

const { unauthorized, ...laterPaperChecks } = paperChecks;
/** The names are stored in reasons, and so never change. */
const checks = { unauthorized, ...visitChecks, ...equipmentChecks, ...pointChecks, ...laterPaperChecks };

export type GapKind = keyof typeof checks;

export interface Gap extends Pick<Check, "subject" | "advice"> {
  kind: GapKind;
  title: string;
  facts: Fact[];
}

/** Wet points and running units are the normal state of a job until then. */
const isEnding = ({ log, placements }: Checked) =>
  isFinished(log.job) ||
  standingForm(log, "certificate") !== undefined ||
  (placements.length > 0 && !placements.some(isRunning));

const storedKeys = (kind: GapKind, { keys }: Fact) => keys.map((key) => `${kind} ${key}`.trim());

export function findGaps(
  log: JobLog,
  company: Pick<Company, "sizingFactors">,
  now: number,
  doubleBookings: Checked["doubleBookings"] = [],
): Gap[] {
  const { timeZone } = log.job;
  const statuses = pointStatuses(log);
  const placements = allPlacements(log);
  const explained = new Set(log.reasons.flatMap(({ facts }) => facts));
  const checked: Checked = {
    ...{ log, company, now, statuses, placements, explained, doubleBookings },
    today: dayOf(now, timeZone),
    inPlace: statuses.filter(({ state }) => state !== "removed"),
    visits: visitsOf(log).filter(hasReadings),
    runningDays: datesRunning(placements, timeZone, now),
  };
  const stageNow = isEnding(checked) ? "ending" : "drying";

  return (Object.entries(checks) as [GapKind, Check][]).flatMap(([kind, check]) => {
    const { stage = stageNow, subject, advice } = check;
    const found = stage === stageNow ? check.find(checked) : [];
    const facts = found.filter((fact) => !storedKeys(kind, fact).every((key) => explained.has(key)));
    return facts.length > 0 ? { kind, title: check.title(facts.length), subject, advice, facts } : [];
  });
}

/** What a reason stores of the facts that it explains. */
export const explaining = ({ kind, subject, facts }: Gap) => ({
  facts: facts.flatMap((fact) => storedKeys(kind, fact)),
  about: `${subject}: ${facts.map(({ label }) => label).join("; ")}`.slice(0, limits.notesCharacters),
});
