import { formatDay } from "@restoration/core/drying/calendar";
import type { Job } from "@restoration/core/records/job";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { LockBadge } from "@/components/billing/LockBadge";
import { JobProgressLine } from "@/components/progress/JobProgressLine";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { IconCircle } from "@/components/shared/IconCircle";
import { Row } from "@/components/shared/Row";
import { SyncIcon } from "@/components/sync/SyncIcon";
import { colors, sizes, space } from "@/constants/theme";
import { useIsArriving } from "@/hooks/useSyncState";
import { statusLooks } from "./jobLooks";

interface Props {
  job: Job;
  onOpen: (jobId: string) => void;
}

export const JobCard = memo(function JobCard({ job, onOpen }: Props) {
  const isArriving = useIsArriving(job.id);
  return (
    <View style={styles.row}>
      <Card onPress={() => onOpen(job.id)} style={styles.card}>
        <Row gap="md" style={styles.top}>
          <IconCircle {...statusLooks[job.status]} />
          <View style={styles.words}>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {job.clientName}
            </AppText>
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {job.address}
            </AppText>
          </View>
        </Row>
        <Row wrap style={styles.facts}>
          <AppText variant="detail" color="textSecondary">
            {job.lossDate ? `Loss ${formatDay(job.lossDate)}` : "No loss date"}
          </AppText>
          <LockBadge job={job} />
        </Row>
        {isArriving ? (
          <AppText variant="label" color="textSecondary">
            Still arriving
          </AppText>
        ) : (
          <JobProgressLine job={job} />
        )}
      </Card>
      {/* Laid over the card, because a button may not hold another. */}
      <View style={styles.sync}>
        <SyncIcon jobId={job.id} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: space.md },
  card: { gap: space.sm },
  top: { alignItems: "flex-start" },
  sync: { position: "absolute", top: space.xs, right: space.xs },
  name: { marginRight: sizes.target + space.xs },
  words: { flex: 1, gap: space.xxs },
  facts: {
    justifyContent: "space-between",
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.neutralTint,
    marginTop: space.xs,
  },
});
