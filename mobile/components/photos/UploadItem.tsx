import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Badge } from "@/components/shared/Badge";
import { Button } from "@/components/shared/Button";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { IconCircle } from "@/components/shared/IconCircle";
import { Notice } from "@/components/shared/Notice";
import { ProgressBar } from "@/components/shared/ProgressBar";
import { Row } from "@/components/shared/Row";
import { FileText, ImageIcon } from "@/constants/icons";
import { sizes, space } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useUpload } from "@/hooks/useUpload";
import { useWorkspace } from "@/hooks/useWorkspace";
import { jobQuery } from "@/services/live/queries";
import { deletePhoto } from "@/services/photos/photoEdits";
import type { Upload } from "@/services/uploads/UploadStore";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { uploadLooks } from "./uploadLooks";

const names = { photo: "Photo", logo: "Company logo", report: "Report" };

export const UploadItem = memo(function UploadItem({ upload }: { upload: Upload }) {
  const { id, kind, jobId, sha256, state, reason } = upload;
  const { uploads } = useWorkspace();
  const save = useSaveEdits();
  const confirm = useConfirm();
  const progress = useUpload(id)?.progress ?? 0;
  const clientName = useLiveQuery(jobQuery(jobId))?.clientName;
  const discard = useAction(async () => {
    const title = `Discard this ${names[kind].toLowerCase()}?`;
    const message = "It is only on this phone, and cannot be brought back.";
    if (!(await confirm({ title, message, confirmLabel: "Discard", danger: true }))) return false;
    return kind === "photo" ? save((context) => deletePhoto(context, id)) : uploads.discard(id);
  });

  return (
    <View style={styles.item}>
      <Row gap="md">
        {kind === "photo" ? (
          <PhotoThumbnail photo={{ id, sha256, remoteKey: null }} size={sizes.target} />
        ) : (
          <IconCircle icon={kind === "report" ? FileText : ImageIcon} size={sizes.target} />
        )}
        <View style={styles.words}>
          <AppText variant="strong">{names[kind]}</AppText>
          {clientName ? (
            <AppText variant="detail" color="textSecondary" numberOfLines={1}>
              {clientName}
            </AppText>
          ) : null}
        </View>
        <Badge {...uploadLooks[state]} />
      </Row>
      {state === "uploading" && <ProgressBar label={`Uploading ${names[kind]}`} fraction={progress} />}
      {state === "failed" && (
        <>
          <Notice tone="attention" message={discard.error ?? `${reason}. It will be tried again.`} />
          <Row>
            <Button compact variant="secondary" label="Retry" onPress={() => uploads.retry(id)} />
            <Button compact variant="link" label="Discard" onPress={discard.run} />
          </Row>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: space.sm },
  words: { flex: 1 },
});
