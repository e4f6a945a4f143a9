import { Badge } from "@/components/shared/Badge";
import { CloudUpload } from "@/constants/icons";
import type { ReportVersion } from "@/services/reports/versions";

export const UnsentBadge = ({ version }: { version: ReportVersion }) =>
  !version.isUploaded && <Badge icon={CloudUpload} label="Not uploaded" />;
