import { formatShortDateTime } from "@restoration/core/drying/calendar";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { SignedForm } from "@restoration/core/records/signedForm";
import { isOvertaken } from "@restoration/core/signing/standing";
import { useMemo } from "react";
import { ListRow } from "@/components/shared/ListRow";
import { Ban, Check, CircleAlert, Signature } from "@/constants/icons";

function looksOf(form: SignedForm | undefined, log: JobLog) {
  if (!form) return { icon: Signature, detail: "Not signed" };
  const how = `${form.photoIds.length > 0 ? " on paper" : ""}${form.earlyRemoval ? " for early removal" : ""}`;
  const signed = `Signed${how} ${formatShortDateTime(form.signedAt, log.job)}`;
  if (form.voidedAt) return { icon: Ban, detail: `Void. ${signed}` };
  return isOvertaken(form, log)
    ? ({ icon: CircleAlert, tone: "attention", detail: `${signed}. The log has changed since.` } as const)
    : ({ icon: Check, tone: "progress", detail: signed } as const);
}

interface Props {
  log: JobLog;
  form: SignedForm | undefined;
  title: string;
  onPress: () => void;
}

export function FormRow({ log, form, ...row }: Props) {
  const looks = useMemo(() => looksOf(form, log), [form, log]);
  return <ListRow {...row} {...looks} />;
}
