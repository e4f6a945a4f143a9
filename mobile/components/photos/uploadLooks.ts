// How each state of an upload is worded and coloured.
import { CircleAlert, Clock, CloudCheck, CloudUpload } from "@/constants/icons";

export const uploadLooks = {
  pending: { label: "Waiting", tone: "neutral", icon: Clock },
  uploading: { label: "Uploading", tone: "progress", icon: CloudUpload },
  done: { label: "Uploaded", tone: "progress", icon: CloudCheck },
  failed: { label: "Failed", tone: "attention", icon: CircleAlert },
} as const;
