import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { Badge } from "@/components/shared/Badge";
import type { ReportVersion } from "@/services/reports/versions";

export const UnsentBadge = ({ version }: { version: ReportVersion }) =>
  !version.isUploaded && <Badge icon={CloudUpload} label="Not uploaded" />;
