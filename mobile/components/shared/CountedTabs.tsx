import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Props<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs for the dark header. They scroll sideways when they do not fit. */
export function CountedTabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scroll}
    >
      <View role="tablist" style={styles.row}>
        {tabs.map((tab) => (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            aria-label={tab.count === undefined ? tab.label : `${tab.label}, ${tab.count}`}
            onPress={() => onChange(tab.value)}
            style={styles.tab}
          >
            <AppText variant="label" color={tab.value === value ? "onPrimary" : "onPrimaryMuted"}>
              {tab.label}
            </AppText>
            <AppText variant="caption" color={tab.value === value ? "onPrimaryAccent" : "onPrimaryMuted"}>
              {tab.count}
            </AppText>
            {tab.value === value && <View style={styles.underline} />}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1, paddingHorizontal: space.md },
  row: { flexGrow: 1, flexDirection: "row" },
  tab: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  underline: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimaryAccent,
  },
});
