// How each state of an upload is worded and coloured.
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";

export const uploadLooks = {
  pending: { label: "Waiting", tone: "neutral", icon: Clock },
  uploading: { label: "Uploading", tone: "progress", icon: CloudUpload },
  done: { label: "Uploaded", tone: "progress", icon: CloudCheck },
  failed: { label: "Failed", tone: "attention", icon: CircleAlert },
} as const;
