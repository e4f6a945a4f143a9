// One visit: when, by whom, how much it read, and its note.
import { useNavigation } from "@react-navigation/native";
import { formatWeekday } from "@restoration/core/drying/calendar";
import { formatVisitHours, type LoggedVisit } from "@restoration/core/drying/visits";
import type { Job } from "@restoration/core/records/job";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { space } from "@/constants/theme";
import { useMemberName } from "@/hooks/useMembers";
import { takenIn } from "@/services/drying/visitCorrections";
import { countTaken } from "@/services/drying/visitEdits";

export const VisitCard = memo(function VisitCard(props: { visit: LoggedVisit; job: Job; canEdit: boolean }) {
  const { visit, job, canEdit } = props;
  const navigation = useNavigation();
  const who = visit.who.map(useMemberName()).join(", ");
  return (
    <Card style={styles.card}>
      <ListRow
        title={`${formatWeekday(visit.day, job)} · ${formatVisitHours(visit, job.timeZone)}`}
        detail={[who, countTaken(takenIn(visit)), visit.note].filter(Boolean).join("\n")}
        onPress={canEdit ? () => navigation.navigate("VisitForm", { jobId: job.id, visitId: visit.id }) : undefined}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
});
