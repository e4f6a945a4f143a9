// What the viewer says about a photo, and the two things that can be changed about it.
import type { JobLog } from "@restoration/core/records/jobLog";
import { photoStageLabels } from "@restoration/core/records/labels";
import type { Photo } from "@restoration/core/records/photo";
import { placeName } from "@restoration/core/report/photoOrder";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Badge } from "@/components/shared/Badge";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { Eye, EyeOff, Pencil } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useMemberName } from "@/hooks/useMembers";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useUpload } from "@/hooks/useUpload";
import { useWorkspace } from "@/hooks/useWorkspace";
import { changePhoto } from "@/services/photos/photoEdits";
import { uploadLooks } from "./uploadLooks";

interface Props {
  log: JobLog;
  photo: Photo;
  canEdit: boolean;
  onEdit: () => void;
}

export function PhotoFacts({ log, photo, canEdit, onEdit }: Props) {
  const { id, caption, stage, takenBy, inReport, remoteKey } = photo;
  const nameOf = useMemberName();
  const { uploads } = useWorkspace();
  const upload = useUpload(id);
  const save = useSaveEdits();
  const toggleInReport = useAction(() => save(() => changePhoto(id, { inReport: !inReport })));

  return (
    <>
      <ScrollView tabIndex={0} style={styles.caption}>
        <AppText color={caption ? "text" : "textSecondary"}>{caption || "No caption"}</AppText>
        <AppText variant="detail" color="textSecondary">
          {[placeName(log, photo) || "No chamber", takenBy && `By ${nameOf(takenBy)}`].filter(Boolean).join(" · ")}
        </AppText>
      </ScrollView>
      <Row wrap>
        {stage && <Badge label={photoStageLabels[stage]} />}
        {upload || remoteKey ? <Badge {...uploadLooks[upload?.state ?? "done"]} /> : null}
        {!inReport && <Badge icon={EyeOff} tone="attention" label="Not in the report" />}
      </Row>
      {upload?.state === "failed" && (
        <Notice
          tone="attention"
          message={upload.reason}
          action={{ label: "Retry", onPress: () => uploads.retry(id) }}
        />
      )}
      <Notice tone="attention" message={toggleInReport.error} />
      <Row>
        <Button
          compact
          icon={Pencil}
          label="Edit"
          aria-label="Edit caption and chamber"
          disabled={!canEdit}
          onPress={onEdit}
        />
        <Button
          compact
          variant="secondary"
          icon={inReport ? EyeOff : Eye}
          label={inReport ? "Leave out of report" : "Put back in report"}
          onPress={toggleInReport.run}
          style={styles.wide}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { maxHeight: 88, flexGrow: 0 },
  wide: { flex: 1 },
});
