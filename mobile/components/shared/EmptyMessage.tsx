import type { LucideIconData } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { IconCircle } from "./IconCircle";

interface Props {
  icon: LucideIconData;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyMessage({ icon, title, message, children }: Props) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone="progress" size={56} />
      <AppText variant="heading" style={styles.centred}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="detail" color="textSecondary" style={styles.centred}>
          {message}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: space.xxl, paddingHorizontal: space.xl },
  centred: { maxWidth: "100%", textAlign: "center" },
});
