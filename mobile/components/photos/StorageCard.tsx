import { formatBytes } from "@restoration/core/records/limits";
import { useQuery } from "@tanstack/react-query";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { HardDrive } from "@/constants/icons";
import { useWorkspace } from "@/hooks/useWorkspace";
import { keepFinishedPhotosDays } from "@/services/uploads/createLocalFiles";

export function StorageCard() {
  const { media } = useWorkspace();
  const { data: bytes } = useQuery({
    queryKey: ["bytesUsed"],
    queryFn: () => media.files.bytesUsed(),
    gcTime: 0,
    throwOnError: true,
  });
  return (
    <Card>
      <ListRow
        icon={HardDrive}
        tone="progress"
        title={`Space used on this phone: ${bytes === undefined ? "…" : formatBytes(bytes)}`}
        detail={`Uploaded photos leave the phone ${keepFinishedPhotosDays} days after their job is finished, and download again when needed.`}
      />
    </Card>
  );
}
