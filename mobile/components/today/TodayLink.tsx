import { useNavigation } from "@react-navigation/native";
import { countOf } from "@restoration/core/records/labels";
import { StyleSheet } from "react-native";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { CalendarCheck } from "@/constants/icons";
import { space } from "@/constants/theme";
import type { JobCounts } from "@/services/jobs/jobList";

/** It reads nothing itself, so that the start of the app does not wait for it. */
export function TodayLink({ counts }: { counts: JobCounts }) {
  const navigation = useNavigation();
  const active = counts.open + counts.drying;
  if (active === 0) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={CalendarCheck}
        tone="progress"
        title="Today"
        detail={`${countOf(active, "active job")}, by need`}
        onPress={() => navigation.navigate("Today")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm, marginBottom: space.md } });
