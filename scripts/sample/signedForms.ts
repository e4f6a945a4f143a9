// The sample job's two forms, drafted from its own log as the app would, with made-up signatures.
import { toInstant } from "@restoration/core/records/fields";
import { companyEntity } from "@restoration/core/records/company";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { mergeEdit } from "@restoration/core/records/mergeEdit";
import { authorizationDraft, certificateDraft } from "@restoration/core/signing/drafts";
import { drawTo, noInk } from "@restoration/core/signing/strokes";

/** A row of loops that differs with the number. */
function scribble(loops) {
  const points = Array.from({ length: 240 }, (_, step) => {
    const turn = (step / 240) * loops * 2 * Math.PI;
    const height = 30 + 80 * Math.exp(-step / 45) + 22 * Math.sin(turn / 2.7);
    return { x: 80 + 1.8 * step + 24 * Math.sin(turn), y: 270 - height * (1 - Math.cos(turn)) * 0.8 };
  });
  return points.reduce(drawTo, noInk).path;
}

function logOf({ jobId, changes }) {
  const author = { userId: jobId, companyId: jobId, role: "owner" };
  const records = new Map();
  for (const change of changes) {
    const making = { author, jobId, madeAt: toInstant(change.updatedAt) };
    records.set(change.id, mergeEdit(records.get(change.id), change, making));
  }
  return assembleJobLog(records.values());
}

/** Call it last, since the certificate states the finished log. */
export function addSignedForms(job, details) {
  const { jobId, add, at } = job;
  const log = logOf(job);
  const company = { ...companyEntity.defaults, ...details };
  const customer = { jobId, customerName: log.job.clientName, customerStrokes: scribble(7) };
  add("signedForm", { ...authorizationDraft(log, company), ...customer, signedAt: at(0, 14, 58) });
  add("signedForm", {
    ...certificateDraft(log, company),
    ...customer,
    technicianName: "Sam Sample",
    technicianStrokes: scribble(5),
    signedAt: at(3, 10, 30),
  });
  return job;
}
