// Signing a form and voiding it. There is no other edit.
import type { Edit, FieldsOf } from "@restoration/core/records/entities";
import { toInstant } from "@restoration/core/records/fields";
import { formTitles, type SignedForm } from "@restoration/core/records/signedForm";
import type { Draft } from "@restoration/core/signing/drafts";
import { eventEntry, type EditContext } from "../editContext";

export function signForm(
  context: EditContext,
  id: string,
  signed: Draft & FieldsOf<"signedForm"> & Pick<SignedForm, "customerName">,
): Edit[] {
  const { type, customerName, photoIds, signedAt = toInstant(context.now) } = signed;
  const text = `${formTitles[type]} signed ${photoIds ? "on paper " : ""}by ${customerName}`;
  return [
    { entity: "signedForm", id, fields: { ...signed, jobId: context.log.job.id, signedAt } },
    eventEntry(context, "form", text, signedAt),
  ];
}

export const voidForm = (context: EditContext, { id, type, customerName }: SignedForm, voidReason: string): Edit[] => [
  { entity: "signedForm", id, fields: { voidedAt: toInstant(context.now), voidReason } },
  eventEntry(context, "form", `${formTitles[type]} signed by ${customerName} was voided: ${voidReason}`),
];
