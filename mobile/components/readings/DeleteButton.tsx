import { useNavigation } from "@react-navigation/native";
import { describeLoss } from "@restoration/core/drying/deletionLoss";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useEffect, useEffectEvent, useState } from "react";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { useConfirmDeletion } from "@/components/shared/useConfirmDeletion";
import { Trash } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits, type BuildEdits } from "@/hooks/useSaveEdits";

interface Props {
  form: { reset(): void };
  log: JobLog;
  /** The record that `build` deletes. The warning counts all that goes with it. */
  id: string;
  /** A noun, such as "reading". */
  what: string;
  /** What else the warning should say. */
  message: string;
  build: BuildEdits;
  disabled: boolean;
  /** Left out, the screen is closed. */
  onDeleted?: () => void;
}

export function DeleteButton({ form, log, id, what, message, build, disabled, onDeleted }: Props) {
  const navigation = useNavigation();
  const save = useSaveEdits(log);
  const confirm = useConfirmDeletion(what, (now) => `${describeLoss(log, id, now)} ${message}`.trim());
  const [deleted, setDeleted] = useState(false);
  const { run, busy, error } = useAction(async () => {
    if (!(await confirm())) return false;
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
