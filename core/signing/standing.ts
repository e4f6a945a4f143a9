// Which of a job's signed forms stand, and whether its certificate still agrees with its log.
import { pointStatuses } from "../drying/dryStatus";
import { equipmentUnits } from "../drying/equipmentTime";
import type { JobLog } from "../records/jobLog";
import type { FormType, PrintedForm, SignedForm } from "../records/signedForm";

/** The latest that has not been voided. */
export const standingForm = ({ signedForms }: Pick<JobLog, "signedForms">, type: FormType) =>
  signedForms.findLast((form) => form.type === type && form.voidedAt === null);

export const isAuthorized = (log: Pick<JobLog, "signedForms">) => standingForm(log, "authorization") !== undefined;

// Hours are not used here, so any time serves.
export const unitsOf = (log: JobLog) => equipmentUnits(log, 0);

export const certificateBasis = (log: JobLog) => ({
  pointStates: pointStatuses(log)
    .map(({ point, state }) => `${point.id}\t${state}`)
    .sort()
    .join("\n"),
  equipmentOut: !unitsOf(log).some(({ running }) => running),
});

/** A point has come, gone or changed its state, or drying began again. Another dry reading of a dry point is no change. */
export function isOvertaken(form: SignedForm, log: JobLog) {
  if (form.type !== "certificate" || form.voidedAt !== null) return false;
  const { pointStates, equipmentOut } = certificateBasis(log);
  const isPlacedSince = unitsOf(log).some(({ latest }) => latest.placedAt > form.signedAt);
  return pointStates !== form.pointStates || (form.equipmentOut && !equipmentOut) || isPlacedSince;
}

/** False for a job with no standing certificate. */
export function isCertificateOvertaken(log: JobLog) {
  const certificate = standingForm(log, "certificate");
  return certificate !== undefined && isOvertaken(certificate, log);
}

export const overtakenNote = "The log has changed since this was signed. It states how the job stood at that time.";

export const signersOf = (form: PrintedForm) =>
  [
    { role: "Customer", name: form.customerName, strokes: form.customerStrokes },
    { role: "Technician", name: form.technicianName, strokes: form.technicianStrokes },
  ].filter(({ strokes }) => strokes);

/** Such a photo is part of the form, and cannot be deleted while the form stands. */
export const isPageOfForm = ({ signedForms }: Pick<JobLog, "signedForms">, photoId: string) =>
  signedForms.some(({ photoIds, voidedAt }) => voidedAt === null && photoIds.includes(photoId));
