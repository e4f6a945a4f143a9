import { useNavigation, StackActions } from "@react-navigation/native";
import type { Edit } from "@restoration/core/records/entities";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useWorkspace } from "@/hooks/useWorkspace";
import { signForm } from "@/services/signing/signingEdits";

/** Saves a signed form, and shows it in place of the screen on which it was signed. */
export function useSigning(log: JobLog) {
  const navigation = useNavigation();
  const save = useSaveEdits(log);
  const { newId } = useWorkspace();
  return async (signed: Parameters<typeof signForm>[2], markPicked = (edits: Edit[]) => edits) => {
    const formId = newId();
    await save((context) => markPicked(signForm(context, formId, signed)));
    navigation.dispatch(StackActions.replace("SignedForm", { jobId: log.job.id, formId }));
  };
}
