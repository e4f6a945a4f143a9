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
import { space } from "@/constants/theme";
import { statusLooks } from "./jobLooks";

interface Props {
  job: Job;
  onOpen: (jobId: string) => void;
}

export const JobCard = memo(function JobCard({ job, onOpen }: Props) {
  return (
    <Card onPress={() => onOpen(job.id)} style={styles.card}>
      <IconCircle {...statusLooks[job.status]} />
      <View style={styles.words}>
        <AppText variant="heading" numberOfLines={2}>
          {job.clientName}
        </AppText>
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {job.address}
        </AppText>
        <Row wrap style={styles.facts}>
          <AppText variant="detail" color="textSecondary">
            {job.lossDate ? `Loss ${formatDay(job.lossDate)}` : "No loss date"}
          </AppText>
          <LockBadge job={job} />
        </Row>
        <JobProgressLine job={job} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", marginBottom: space.md },
  words: { flex: 1, gap: space.xxs },
  facts: { marginTop: space.xs },
});
