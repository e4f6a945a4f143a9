import type { LucideIconData } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { CircleAlert, Info } from "@/constants/icons";
import { radius, sizes, space, tones, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { inks, tints } from "./toneStyles";
import { Touchable } from "./Touchable";

interface Props {
  /** Nothing is drawn without one, so an action's `error` can be passed as it is. */
  message: string | null | undefined;
  tone?: Tone;
  icon?: LucideIconData;
  action?: { label: string; onPress: () => void };
  /** From edge to edge, under a header. */
  strip?: boolean;
}

export function Notice({ message, tone = "neutral", icon, action, strip }: Props) {
  // A neutral notice is part of its page, and is read with it.
  useAnnouncement(tone === "neutral" ? null : message);
  if (!message) return null;
  const drawn = icon ?? (tone === "attention" ? CircleAlert : Info);
  return (
    <Row style={[strip ? styles.strip : styles.inset, tints[tone]]}>
      <Icon icon={drawn} size={sizes.icon} color={tones[tone].ink} style={styles.icon} />
      <AppText
        role={tone === "attention" ? "alert" : "status"}
        aria-live="polite"
        variant="detail"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" style={[styles.actionLabel, inks[tone]]}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.md, borderRadius: radius.field },
  strip: { paddingHorizontal: space.gutter },
  icon: { flexShrink: 0 },
  message: { flex: 1, paddingVertical: space.md },
  action: { maxWidth: "35%", alignItems: "flex-end", justifyContent: "center" },
  actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});
