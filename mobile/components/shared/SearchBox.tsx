import { limits } from "@restoration/core/records/limits";
import { StyleSheet, TextInput } from "react-native";
import { Search, X } from "@/constants/icons";
import { colors, radius, sizes, space } from "@/constants/theme";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { bareInput } from "./TextField";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** For the dark header. */
export function SearchBox({ label, ...input }: Props) {
  return (
    <Row style={styles.box}>
      <Icon icon={Search} size={sizes.icon} color={colors.onPrimaryMuted} style={styles.icon} />
      <TextInput
        role="searchbox"
        aria-label={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={limits.nameCharacters}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.onPrimaryMuted}
        selectionColor={colors.onPrimaryAccent}
        style={[bareInput, styles.input]}
        {...input}
      />
      {input.value !== "" && (
        <Touchable aria-label="Clear search" onPress={() => input.onChangeText("")} style={styles.clear}>
          <Icon icon={X} size={sizes.icon} color={colors.onPrimary} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    marginHorizontal: space.gutter,
    marginBottom: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.onPrimaryFill,
  },
  icon: { flexShrink: 0 },
  input: { minHeight: sizes.target, color: colors.onPrimary },
  clear: { alignItems: "center", justifyContent: "center" },
});
