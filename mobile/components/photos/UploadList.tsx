// The files that this phone has still to send, for the Sync screen. Failures come first.
import { countOf } from "@restoration/core/records/labels";
import { useStore } from "zustand";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { useWorkspace } from "@/hooks/useWorkspace";
import { UploadItem } from "./UploadItem";

const mostShown = 20;
const order = ["failed", "uploading", "pending"];

export function UploadList() {
  const unsent = useStore(useWorkspace().uploads.state, (state) => state.unsent);
  if (unsent.length === 0) return null;
  const shown = order.flatMap((state) => unsent.filter((upload) => upload.state === state)).slice(0, mostShown);

  return (
    <Card title={`${countOf(unsent.length, "file")} to upload`}>
      {shown.map((upload) => (
        <UploadItem key={upload.id} upload={upload} />
      ))}
      {unsent.length > mostShown && (
        <AppText variant="detail" color="textSecondary">
          And {unsent.length - mostShown} more
        </AppText>
      )}
    </Card>
  );
}
