import { useState } from "react";
import { ScrollView, StyleSheet, View, type LayoutRectangle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { colors, radius, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Props<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

const slide = { duration: 180 };

/** Tabs for the dark header. They scroll sideways when they do not fit. */
export function CountedTabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const [frames, setFrames] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const { x = 0, width = 0 } = frames[value] ?? {};
  const underline = useAnimatedStyle(
    () => ({ left: withTiming(x, slide), width: withTiming(width, slide) }),
    [x, width],
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scroll}
    >
      {/* A browser reports a tab's new size but not a mere shift, so new counts lay the row out afresh. */}
      <View key={tabs.map(({ count }) => String(count).length).join()} role="tablist" style={styles.row}>
        {tabs.map((tab) => (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            aria-label={tab.count === undefined ? tab.label : `${tab.label}, ${tab.count}`}
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent: { layout } }) => setFrames((known) => ({ ...known, [tab.value]: layout }))}
            style={styles.tab}
          >
            <AppText variant="label" color={tab.value === value ? "onPrimary" : "onPrimaryMuted"}>
              {tab.label}
            </AppText>
            <AppText variant="caption" color={tab.value === value ? "onPrimaryAccent" : "onPrimaryMuted"}>
              {tab.count}
            </AppText>
          </Touchable>
        ))}
        <Animated.View style={[styles.underline, underline]} />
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
    bottom: 0,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimaryAccent,
  },
});
