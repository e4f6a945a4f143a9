// The photos that show a piece of work: chosen from the job's, or taken on the spot.
import { AppError } from "@restoration/core/protocol/errors";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { photoTime } from "@restoration/core/records/photo";
import { useState } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";
import { CameraDeniedSheet } from "@/components/photos/CameraDeniedSheet";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { FullScreen } from "@/components/report/FullScreen";
import { PhotoChoice } from "@/components/report/PhotoChoice";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { List } from "@/components/shared/List";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { Camera } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ImageSource } from "@/services/uploads/ports";
import type { TypedWork, ValidWork } from "./useWorkForm";

interface Props {
  control: Control<TypedWork, unknown, ValidWork>;
  log: JobLog;
  disabled: boolean;
}

export function WorkPhotos({ control, log, disabled }: Props) {
  const { photos, media } = useWorkspace();
  const { field, fieldState } = useController({ control, name: "photoIds" });
  const [sheet, setSheet] = useState<"choosing" | "cameraDenied" | null>(null);
  const close = () => setSheet(null);
  const chosen = log.photos.filter(({ id }) => field.value.includes(id));

  const add = useAction(async (source: ImageSource) => {
    if (source === "camera" && !(await media.sources.mayUseCamera())) {
      setSheet("cameraDenied");
      return false;
    }
    await photos.finishBatch();
    const isAdded = await photos.addFrom(source, log.job.id).finally(close);
    const { batch, problems } = photos.state.getState();
    field.onChange([...field.value, ...(batch?.savedIds ?? [])]);
    await photos.finishBatch();
    if (problems.length > 0) throw new AppError("file_unreadable", problems.join("\n"));
    return isAdded;
  });

  return (
    <Card title="Photos">
      {chosen.length > 0 && (
        <Row wrap accessible role="img" aria-label={`${countOf(chosen.length, "photo")} chosen`}>
          {chosen.map((photo) => (
            <PhotoThumbnail key={photo.id} photo={photo} size={56} />
          ))}
        </Row>
      )}
      <Notice tone="attention" message={add.error ?? fieldState.error?.message} />
      <Row>
        <Button
          compact
          variant="secondary"
          icon={Camera}
          label="Camera"
          busy={add.busy}
          disabled={disabled}
          onPress={() => add.run("camera")}
          style={styles.half}
        />
        <Button
          compact
          variant="secondary"
          label="Choose"
          aria-label="Choose photos"
          disabled={disabled}
          onPress={() => (log.photos.length > 0 ? setSheet("choosing") : add.run("library"))}
          style={styles.half}
        />
      </Row>
      {sheet === "cameraDenied" && <CameraDeniedSheet onLibrary={() => add.run("library")} onClose={close} />}
      {sheet === "choosing" && (
        <FullScreen
          title="Photos of this work"
          subtitle={`${chosen.length} chosen`}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <List
            data={[...log.photos].reverse()}
            keyExtractor={({ id }) => id}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <PhotoChoice
                photo={item}
                title={item.caption || "No caption"}
                detail={photoTime(item, log.job, "short")}
                isChosen={field.value.includes(item.id)}
                onChange={(_, isChosen) =>
                  field.onChange(isChosen ? [...field.value, item.id] : field.value.filter((id) => id !== item.id))
                }
              />
            )}
          />
        </FullScreen>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  half: { flex: 1 },
});
