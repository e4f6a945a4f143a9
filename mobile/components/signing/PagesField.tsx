import type { JobLog } from "@restoration/core/records/jobLog";
import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { CameraDeniedSheet } from "@/components/photos/CameraDeniedSheet";
import { Button } from "@/components/shared/Button";
import { FieldFrame, type BoundFieldProps } from "@/components/shared/FieldFrame";
import { IconButton } from "@/components/shared/IconButton";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { Camera, Images, Trash } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useWorkspace } from "@/hooks/useWorkspace";
import { deletePhoto } from "@/services/photos/photoEdits";
import type { ImageSource } from "@/services/uploads/ports";
import { PaperPages } from "./PaperPages";

const hint = "Lay each page flat and fill the frame. Pages are kept with the job's photos.";

/** A paper form's pages. Each is saved as a photo at once, so that none is lost if the app is closed behind the camera. */
export function PagesField<Typed extends FieldValues, Valid>(props: BoundFieldProps<Typed, Valid> & { log: JobLog }) {
  const { control, name, label, log } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const photoIds: string[] = value;
  const { photos, media } = useWorkspace();
  const save = useSaveEdits(log);
  const [cameraDenied, setCameraDenied] = useState(false);
  const [problems, setProblems] = useState("");

  const add = useAction(async (from: ImageSource) => {
    if (from === "camera" && !(await media.sources.mayUseCamera())) {
      setCameraDenied(true);
      return false;
    }
    await photos.finishBatch();
    const wasPicked = await photos.addFrom(from, log.job.id).finally(() => setCameraDenied(false));
    const added = photos.state.getState();
    onChange([...photoIds, ...(added.batch?.savedIds ?? [])]);
    setProblems(added.problems.join("\n"));
    await photos.finishBatch();
    return wasPicked;
  });
  const remove = useAction(async (photoId: string) => {
    await save((context) => deletePhoto(context, photoId));
    onChange(photoIds.filter((id) => id !== photoId));
  });
  const button = { variant: "secondary", disabled: add.busy, style: styles.half } as const;

  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={error?.message}>
      <View style={styles.pages}>
        <PaperPages
          log={log}
          photoIds={photoIds}
          action={(id, page) => (
            <IconButton icon={Trash} label={`Delete ${page}`} disabled={add.busy} onPress={() => remove.run(id)} />
          )}
        />
        <Notice tone="attention" message={add.error ?? remove.error ?? problems} />
        <Row>
          <Button {...button} icon={Camera} label="Camera" onPress={() => add.run("camera")} />
          <Button {...button} icon={Images} label="Library" onPress={() => add.run("library")} />
        </Row>
      </View>
      {cameraDenied && (
        <CameraDeniedSheet onLibrary={() => add.run("library")} onClose={() => setCameraDenied(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ pages: { gap: space.sm }, half: { flex: 1, paddingHorizontal: space.sm } });
