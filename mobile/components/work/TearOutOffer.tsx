import { useNavigation } from "@react-navigation/native";
import type { JobLog } from "@restoration/core/records/jobLog";
import { Button } from "@/components/shared/Button";
import { Hammer } from "@/constants/icons";

/** For a point whose material has been removed. */
export function TearOutOffer({ log, pointId, disabled }: { log: JobLog; pointId: string; disabled: boolean }) {
  const navigation = useNavigation();
  const jobId = log.job.id;
  const logged = log.work.find((work) => work.pointId === pointId && work.category === "tear_out");
  return (
    <Button
      icon={Hammer}
      label={logged ? "See the tear-out" : "Log the tear-out"}
      variant={logged ? "secondary" : "primary"}
      disabled={disabled && !logged}
      onPress={() => navigation.navigate("WorkForm", logged ? { jobId, workId: logged.id } : { jobId, pointId })}
    />
  );
}
