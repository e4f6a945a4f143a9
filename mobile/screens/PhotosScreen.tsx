import { countOf } from "@restoration/core/records/labels";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { CameraDeniedSheet } from "@/components/photos/CameraDeniedSheet";
import { PhotoDetailsSheet } from "@/components/photos/PhotoDetailsSheet";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { SelectionBar } from "@/components/photos/SelectionBar";
import { UploadSummary } from "@/components/photos/UploadSummary";
import { usePhotoSelection } from "@/components/photos/usePhotoSelection";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { Row } from "@/components/shared/Row";
import { Camera, Images, ListChecks } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useOpenJob } from "@/hooks/useJobLog";
import { usePreloadedRows } from "@/hooks/usePreloadedRows";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { JobTabProps } from "@/navigation/routes";

export function PhotosScreen({ navigation }: JobTabProps<"Photos">) {
  const log = useOpenJob();
  const jobId = log.job.id;
  const { photos, media } = useWorkspace();
  const { canEdit, lockReason } = useJobAccess(log.job);
  const { batch, progress, problems } = useStore(photos.state);
  const [source, setSource] = useState<"camera" | "library">("library");
  // It stays up while the library is open over it: iOS drops a picker that is opened as a sheet closes.
  const [cameraDenied, setCameraDenied] = useState(false);
  /** How many photos the open batch had before each trip to the camera or the library. */
  const [tripStarts, setTripStarts] = useState([0]);
  const isSeen = usePreloadedRows() === null;
  const selection = usePhotoSelection();

  const add = useAction(async (from: "camera" | "library") => {
    if (from === "camera" && !(await media.sources.mayUseCamera())) {
      setCameraDenied(true);
      return false;
    }
    setSource(from);
    setTripStarts(batch?.jobId === jobId ? [...tripStarts, batch.savedIds.length] : [0]);
    return photos.addFrom(from, jobId).finally(() => setCameraDenied(false));
  });
  const finish = useAction(photos.finishBatch);
  const open = useCallback(
    (photoId: string) => navigation.navigate("PhotoViewer", { jobId, photoId }),
    [jobId, navigation],
  );

  const ownBatch = batch?.jobId === jobId ? batch : null;
  const savedIds = ownBatch?.savedIds ?? [];
  const saved = savedIds.map((id) => log.photos.find((photo) => photo.id === id));
  // Only the last trip that brought any: the photos before it were filed as the camera opened again.
  const lastStart = tripStarts.findLast((start) => saved.slice(start).some(Boolean));
  const added = saved.slice(lastStart).flatMap((photo) => photo ?? []);
  const isTakingAnother = tripStarts.length > 1;
  const isAsking = added.length > 0 && (add.busy ? isTakingAnother : !progress) && !finish.busy && !finish.error;

  const footer = selection.selected ? (
    <SelectionBar log={log} selected={selection.selected} blockedReason={lockReason} onDone={selection.stop} />
  ) : progress && ownBatch ? (
    <>
      <AppText role="status" variant="label">
        Saving photo {progress.done + 1} of {progress.total}
      </AppText>
      <ProgressBar label="Saving photos" fraction={progress.done / progress.total} />
    </>
  ) : (
    <>
      <Notice
        tone="attention"
        message={add.error ?? finish.error ?? (ownBatch && added.length === 0 ? problems.join("\n") : null)}
        action={ownBatch ? { label: "OK", onPress: finish.run } : undefined}
      />
      <Row>
        <Button
          icon={Camera}
          label="Camera"
          disabled={!canEdit}
          onPress={() => add.run("camera")}
          style={styles.half}
        />
        <Button
          icon={Images}
          variant="secondary"
          label="Library"
          disabled={!canEdit}
          onPress={() => add.run("library")}
          style={styles.half}
        />
      </Row>
    </>
  );

  return (
    <Page scroll={log.photos.length === 0} footer={footer}>
      {log.photos.length === 0 ? (
        <EmptyMessage
          icon={Camera}
          title="No photos yet"
          message="Photograph the damage before you move anything, then each room as it dries. No connection is needed."
        />
      ) : (
        <PhotoGrid
          log={log}
          selection={selection}
          onOpen={open}
          header={
            <>
              <UploadSummary jobId={jobId} />
              {canEdit && log.photos.length > 1 && !selection.selected && (
                <Button
                  compact
                  variant="link"
                  icon={ListChecks}
                  label="Select to refile"
                  onPress={selection.start}
                  style={styles.select}
                />
              )}
            </>
          }
        />
      )}
      {cameraDenied && !progress && (
        <CameraDeniedSheet onLibrary={() => add.run("library")} onClose={() => setCameraDenied(false)} />
      )}
      {isAsking && isSeen && (
        <PhotoDetailsSheet
          title={`${countOf(savedIds.length, "photo")} saved`}
          photos={added}
          log={log}
          problems={problems}
          blockedReason={lockReason}
          onTakeAnother={source === "camera" ? () => add.run("camera") : undefined}
          onClose={finish.run}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 }, select: { alignSelf: "flex-end" } });
