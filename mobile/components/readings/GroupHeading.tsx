import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Row } from "@/components/shared/Row";
import { space } from "@/constants/theme";

export function GroupHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {detail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  title: { flex: 1 },
});
