import { useNavigation } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import Trash from "lucide-react-native/icons/trash";
import type { KeepStateOptions } from "react-hook-form";
import { Button } from "@/components/shared/Button";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { Notice } from "@/components/shared/Notice";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits, type BuildEdits } from "@/hooks/useSaveEdits";

interface Props {
  form: { reset(values: undefined, options: KeepStateOptions): void };
  log: JobLog;
  /** A noun, such as "reading". */
  what: string;
  /** What the deletion takes with it. */
  message: string;
  build: BuildEdits;
  disabled: boolean;
  /** Left out, the screen is closed. */
  onDeleted?: () => void;
}

export function DeleteButton({ form, log, what, message, build, disabled, onDeleted }: Props) {
  const navigation = useNavigation();
  const save = useSaveEdits(log);
  const confirm = useConfirm();
  const { run, busy, error } = useAction(async () => {
    if (!(await confirm({ title: `Delete this ${what}?`, message, confirmLabel: "Delete", danger: true })))
      return false;
    // The form is going with its record, so leaving it needs no second question.
    form.reset(undefined, { keepValues: true });
    await save(build);
    return (onDeleted ?? navigation.goBack)();
  });
  return (
    <>
      <Notice tone="attention" message={error} />
      <Button icon={Trash} label={`Delete ${what}`} variant="danger" {...{ busy, disabled }} onPress={run} />
    </>
  );
}
