import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radius, shadows, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

interface Props {
  title?: string;
  /** At the right of the title. */
  action?: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, action, onPress, style, children, ...rest }: Props) {
  const content = (
    <>
      {title ? (
        <Row>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {action ? <View style={styles.action}>{action}</View> : null}
        </Row>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  title: { flex: 1 },
  // A 44-point button beside the title should not make the card's top taller.
  action: { marginVertical: -space.md },
});
