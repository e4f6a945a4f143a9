import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { FileText } from "@/constants/icons";
import { versionName, type ReportVersion } from "@/services/reports/versions";
import { versionDetail } from "./reportWords";
import { UnsentBadge } from "./UnsentBadge";

interface Props {
  versions: ReportVersion[];
  timeZone: string;
  onOpen: (version: ReportVersion) => void;
}

export function EarlierVersions({ versions, timeZone, onOpen }: Props) {
  if (versions.length === 0) return null;
  return (
    <Card title="Earlier versions">
      {versions.map((version) => (
        <ListRow
          key={version.id}
          icon={FileText}
          title={versionName(version)}
          detail={versionDetail(version, timeZone)}
          trailing={!version.isUploaded && <UnsentBadge version={version} />}
          onPress={() => onOpen(version)}
        />
      ))}
    </Card>
  );
}
