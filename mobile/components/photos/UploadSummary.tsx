import { countOf } from "@restoration/core/records/labels";
import { useStore } from "zustand";
import { Notice } from "@/components/shared/Notice";
import { CloudUpload } from "@/constants/icons";
import { useWorkspace } from "@/hooks/useWorkspace";

/** How many of a job's photos this phone has still to send. */
export function UploadSummary({ jobId }: { jobId: string }) {
  const { uploads } = useWorkspace();
  const unsent = useStore(uploads.state, (state) => state.unsent).filter(
    (upload) => upload.kind === "photo" && upload.jobId === jobId,
  );
  const failed = unsent.filter((upload) => upload.state === "failed");
  if (failed.length > 0) {
    const message = `${countOf(failed.length, "photo")} could not be uploaded yet. ${failed[0]?.reason}.`;
    return <Notice tone="attention" message={message} action={{ label: "Retry", onPress: () => uploads.retry() }} />;
  }
  const waiting = `${countOf(unsent.length, "photo")} saved on this phone, still to upload.`;
  return <Notice icon={CloudUpload} message={unsent.length > 0 ? waiting : null} />;
}
