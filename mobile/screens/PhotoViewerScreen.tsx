import { AppError } from "@restoration/core/protocol/errors";
import type { JobLog } from "@restoration/core/records/jobLog";
import { photoTime, type Photo } from "@restoration/core/records/photo";
import { photoGroups, photoNumbers } from "@restoration/core/report/photoOrder";
import { isPageOfForm } from "@restoration/core/signing/standing";
import { useMemo, useState } from "react";
import { PhotoDetailsSheet } from "@/components/photos/PhotoDetailsSheet";
import { PhotoFacts } from "@/components/photos/PhotoFacts";
import { PhotoStage } from "@/components/photos/PhotoStage";
import { PhotoTime } from "@/components/photos/PhotoTime";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { IconButton } from "@/components/shared/IconButton";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { ImageOff, Trash } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useJobLog } from "@/hooks/useJobLog";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import type { ScreenProps } from "@/navigation/routes";
import { deletePhoto } from "@/services/photos/photoEdits";

export function PhotoViewerScreen(props: ScreenProps<"PhotoViewer">) {
  const log = useJobLog(props.route.params.jobId);
  return log ? (
    <Viewer log={log} {...props} />
  ) : (
    <Page header={<Header title="Photo" onBack={props.navigation.goBack} />} />
  );
}

function Viewer({ log, navigation, route }: ScreenProps<"PhotoViewer"> & { log: JobLog }) {
  const { job } = log;
  const save = useSaveEdits();
  const confirm = useConfirm();
  const { canEdit, lockReason } = useJobAccess(job);
  // Kept, so that a caption being typed outlasts a colleague's deletion of the photo.
  const [edited, setEdited] = useState<Photo>();
  const ordered = useMemo(() => photoGroups(log).flatMap((group) => group.photos), [log]);
  const numbers = useMemo(() => photoNumbers(log), [log]);
  const { photoId } = route.params;
  const index = ordered.findIndex(({ id }) => id === photoId);
  const photo = ordered[index];

  function step(by: number) {
    const neighbour = ordered[index + by];
    if (neighbour) navigation.setParams({ photoId: neighbour.id });
    return neighbour !== undefined;
  }

  const remove = useAction(async () => {
    if (isPageOfForm(log, photoId))
      throw new AppError("invalid", "This is a page of a signed form. Void the form first");
    const mapped = log.rooms.find(({ mapPhotoId }) => mapPhotoId === photoId);
    const asMap = mapped ? `It is the map of ${mapped.name}, whose points stay but must be pinned again. ` : "";
    const message = `${asMap}It is removed from the job on every phone. Reports that were already made keep it.`;
    if (!(await confirm({ title: "Delete this photo?", message, confirmLabel: "Delete photo", danger: true })))
      return false;
    await save((context) => deletePhoto(context, photoId));
    if (!step(1) && !step(-1)) navigation.goBack();
  });

  const page = !photo ? (
    <Page header={<Header title="Photo" onBack={navigation.goBack} />}>
      <EmptyMessage icon={ImageOff} title="This photo has been deleted" message="Go back to see the others." />
    </Page>
  ) : (
    <Page
      scroll={false}
      header={
        <Header
          title={numbers.has(photoId) ? `Photo ${numbers.get(photoId)} of ${numbers.size}` : "Photo"}
          subtitle={photoTime(photo, job)}
          onBack={navigation.goBack}
          actions={<IconButton onDark icon={Trash} label="Delete photo" disabled={!canEdit} onPress={remove.run} />}
        />
      }
      footer={<PhotoFacts photo={photo} log={log} canEdit={canEdit} onEdit={() => setEdited(photo)} />}
    >
      <Notice strip tone={remove.error ? "attention" : "neutral"} message={remove.error ?? lockReason} />
      <PhotoTime {...{ log, photo }} />
      <PhotoStage photo={photo} hasPrevious={index > 0} hasNext={index < ordered.length - 1} onStep={step} />
    </Page>
  );

  return (
    <>
      {page}
      {edited && (
        <PhotoDetailsSheet
          title="Edit photo"
          photos={[photo ?? edited]}
          log={log}
          blockedReason={photo ? lockReason : "This has been deleted."}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}
