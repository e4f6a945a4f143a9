import { useNavigation } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import { Button } from "@/components/shared/Button";
import { Play } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useVisitLabel } from "@/hooks/useVisit";

export function StartVisitButton({ log, variant }: { log: JobLog; variant?: "secondary" }) {
  const navigation = useNavigation();
  const { canEdit } = useJobAccess(log.job);
  return (
    <Button
      variant={variant}
      icon={Play}
      label={useVisitLabel(log)}
      disabled={!canEdit}
      onPress={() => navigation.navigate("Visit", { jobId: log.job.id })}
    />
  );
}
