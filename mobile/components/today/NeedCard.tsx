import { formatDryCount } from "@restoration/core/drying/dryStatus";
import { needLabels, type JobNeed, type Need } from "@restoration/core/drying/need";
import { countOf } from "@restoration/core/records/labels";
import type { LucideIconData } from "lucide-react-native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SiteLinks } from "@/components/jobs/SiteLinks";
import { AppText } from "@/components/shared/AppText";
import { Badge } from "@/components/shared/Badge";
import { Card } from "@/components/shared/Card";
import { Row } from "@/components/shared/Row";
import { Touchable } from "@/components/shared/Touchable";
import { CalendarClock, CalendarX, Check, Clock, Droplets, Fan, Flag } from "@/constants/icons";
import { space, type Tone } from "@/constants/theme";

const needLooks: Record<Need, { icon: LucideIconData; tone: Tone }> = {
  overdue: { icon: CalendarX, tone: "attention" },
  notDrying: { icon: Droplets, tone: "attention" },
  dryButRunning: { icon: Fan, tone: "attention" },
  due: { icon: Clock, tone: "neutral" },
  readyToFinish: { icon: Flag, tone: "progress" },
  done: { icon: Check, tone: "progress" },
  later: { icon: CalendarClock, tone: "neutral" },
};

export const isPressing = (need: Need) => needLooks[need].tone === "attention";

interface Props {
  item: JobNeed;
  onOpen: (jobId: string) => void;
}

export const NeedCard = memo(function NeedCard({ item: { job, standing, need, lines }, onOpen }: Props) {
  const { count, running } = standing;
  const figures = [count.total > 0 && formatDryCount(count), running > 0 && `${countOf(running, "unit")} running`];
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(job.id)} style={styles.main}>
        <Row>
          <Badge label={needLabels[need]} {...needLooks[need]} />
        </Row>
        <View>
          <AppText variant="heading" numberOfLines={2}>
            {job.clientName}
          </AppText>
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {job.address}
          </AppText>
        </View>
        <View>
          {lines.map((line, index) => (
            <AppText key={index} variant="label" color={isPressing(line.need) ? "attention" : "text"}>
              {line.text}
            </AppText>
          ))}
          <AppText variant="detail" color="textSecondary">
            {figures.filter(Boolean).join(" · ")}
          </AppText>
        </View>
      </Touchable>
      <SiteLinks job={job} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  main: { gap: space.sm },
});
