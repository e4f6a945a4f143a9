import { useNavigation } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useEffectEvent, useState } from "react";
import { Button } from "@/components/shared/Button";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { Notice } from "@/components/shared/Notice";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits, type BuildEdits } from "@/hooks/useSaveEdits";

interface Props {
  form: { reset(): void };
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
  const [deleted, setDeleted] = useState(false);
  const { run, busy, error } = useAction(async () => {
    if (!(await confirm({ title: `Delete this ${what}?`, message, confirmLabel: "Delete", danger: true })))
      return false;
    await save(build);
    form.reset();
    setDeleted(true);
    return true;
  });
  // Leaves once the cleared form has been drawn, or it would ask about changes to a record that is gone.
  const leave = useEffectEvent(() => (onDeleted ?? navigation.goBack)());
  useEffect(() => {
    if (deleted) leave();
  }, [deleted]);

  return (
    <>
      <Notice tone="attention" message={error} />
      <Button icon={Trash} label={`Delete ${what}`} variant="danger" {...{ busy, disabled }} onPress={run} />
    </>
  );
}
