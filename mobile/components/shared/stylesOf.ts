import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

/** A style for each of the theme's values, made once. One written inline is worked out again for every view. */
export function stylesOf<Name extends string, Value, Style extends TextStyle | ViewStyle>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => Style,
) {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, styleOf(value)] as const);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Name, Style>;
}
