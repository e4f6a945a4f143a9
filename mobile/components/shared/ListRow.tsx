import type { LucideIconData } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChevronRight } from "@/constants/icons";
import { colors, sizes, space, type Tone } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIconData;
  tone?: Tone;
  /** A badge or a control of its own, in place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

/** A row inside a card or a sheet. */
export function ListRow({ title, detail, icon, tone, trailing, onPress, disabled }: Props) {
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {onPress && !trailing && <Icon icon={ChevronRight} size={sizes.icon} color={colors.textSecondary} />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, minHeight: sizes.target, flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
