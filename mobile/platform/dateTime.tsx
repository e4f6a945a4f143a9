// The system's date and time pickers: inline on iOS, as dialogs on Android.
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatDateTime, phoneTimeZone } from "@restoration/core/drying/calendar";
import { format } from "date-fns/format";
import { Platform, Pressable, StyleSheet, Text, View } from "react-native";
import { colors, sizes, space, typography } from "@/constants/theme";

export interface DateTimeInputProps {
  label: string;
  mode: "date" | "datetime";
  /** For a date and time: the zone whose clock is shown. The phone's, when left out. */
  timeZone?: string;
  value: Date | null;
  /** Gets an invalid date for one that is half typed, which only a browser allows. */
  onChange: (value: Date | null) => void;
}

export function DateTimeInput({ label, mode, timeZone, value, onChange }: DateTimeInputProps) {
  if (Platform.OS === "ios" && value) {
    return (
      <View style={styles.input}>
        <DateTimePicker
          accessibilityLabel={label}
          mode={mode}
          timeZoneName={timeZone}
          display="compact"
          themeVariant="light"
          accentColor={colors.progress}
          value={value}
          onValueChange={(_event, picked) => onChange(picked)}
        />
      </View>
    );
  }

  // Android has no dialog for both, so the time is asked for after the day.
  const askForTime = (day: Date) =>
    DateTimePickerAndroid.open({
      mode: "time",
      timeZoneName: timeZone,
      value: day,
      onValueChange: (_event, picked) => onChange(picked),
    });
  const askForDay = () =>
    DateTimePickerAndroid.open({
      mode: "date",
      timeZoneName: timeZone,
      value: value ?? new Date(),
      onValueChange: (_event, day) => (mode === "date" ? onChange(day) : askForTime(day)),
    });
  const shown =
    value && (mode === "date" ? format(value, "PP") : formatDateTime(value.getTime(), timeZone ?? phoneTimeZone()));

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown ?? "Not set"}`}
      style={({ pressed }) => [styles.input, pressed && { opacity: 0.65 }]}
      onPress={Platform.OS === "ios" ? () => onChange(new Date()) : askForDay}
    >
      <Text maxFontSizeMultiplier={2} style={[typography.body, { color: value ? colors.text : colors.textSecondary }]}>
        {shown ?? "Not set"}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    alignItems: "flex-start",
    justifyContent: "center",
  },
});
