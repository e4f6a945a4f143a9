// A form as it is put before the customer. It is made once, so that nothing that arrives later alters what they sign.
import { formatDay } from "../drying/calendar";
import type { Company } from "../records/company";
import type { JobLog } from "../records/jobLog";
import type { FormContent, FormType, SignedForm } from "../records/signedForm";
import { certificateFindings, type Ending } from "./findings";
import { joinRows } from "./rows";
import { certificateBasis } from "./standing";
import { wordingOf } from "./wording";

export type Draft = Pick<SignedForm, "type" | "content"> &
  Partial<Pick<SignedForm, "earlyRemoval" | "pointStates" | "equipmentOut">>;

const heading = ({ job }: JobLog, { name, address, phone, email }: Company): FormContent => ({
  company: name,
  contact: [address, phone, email].filter(Boolean).join("\n"),
  facts: joinRows([
    ["Customer", job.clientName],
    ["Property", job.address],
    ["Date of loss", job.lossDate ? formatDay(job.lossDate) : ""],
    ["Insurer", job.insurer],
    ["Claim number", job.claimNumber],
    ["Job number", job.jobNumber],
  ]),
  findings: "",
  lists: [],
  wording: "",
});

export const authorizationDraft = (log: JobLog, company: Company): Draft => ({
  type: "authorization",
  content: { ...heading(log, company), wording: wordingOf(company, "authorizationWording") },
});

export const certificateDraft = (
  log: JobLog,
  company: Company,
  ending: Ending = { earlyRemoval: false, reason: "" },
): Draft => ({
  type: "certificate",
  earlyRemoval: ending.earlyRemoval,
  ...certificateBasis(log),
  content: {
    ...heading(log, company),
    ...certificateFindings(log, company.tempUnit, ending),
    wording: wordingOf(company, ending.earlyRemoval ? "earlyRemovalWording" : "certificateWording"),
  },
});

/** The paper has its own words, so none of the app's are kept as if they had been shown. */
export const paperDraft = (log: JobLog, company: Company, type: FormType): Draft => ({
  type,
  ...(type === "certificate" && certificateBasis(log)),
  content: heading(log, company),
});
