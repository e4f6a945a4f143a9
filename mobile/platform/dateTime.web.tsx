// The browser's own date and time input.
import { phoneTimeZone, timeAt, wallTimeOf } from "@restoration/core/drying/calendar";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { CSSProperties } from "react";
import { colors, radius, sizes, space, typography } from "@/constants/theme";
import type { DateTimeInputProps } from "./dateTime";

const inputs = {
  date: {
    type: "date",
    max: "9999-12-31",
    show: (value: Date) => format(value, "yyyy-MM-dd"),
    read: (text: string) => parseISO(text),
  },
  datetime: {
    type: "datetime-local",
    max: "9999-12-31T23:59",
    show: (value: Date, timeZone: string) => wallTimeOf(value.getTime(), timeZone),
    read: (text: string, timeZone: string) => new Date(timeAt(text, timeZone)),
  },
};

export function DateTimeInput({ label, mode, timeZone = phoneTimeZone(), value, onChange }: DateTimeInputProps) {
  const { type, max, show, read } = inputs[mode];
  const report = ({ target }: { target: HTMLInputElement }) =>
    onChange(target.value === "" && !target.validity.badInput ? null : read(target.value, timeZone));
  return (
    <input
      aria-label={label}
      type={type}
      max={max}
      style={style}
      value={value ? show(value, timeZone) : ""}
      onChange={report}
      // Filling in only part of an empty input is no change to the browser.
      onBlur={(event) => event.target.value === "" && report(event)}
    />
  );
}

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.control,
  padding: `0 ${space.md}px`,
  border: 0,
  outlineColor: colors.progress,
  borderRadius: radius.field,
  background: colors.clear,
  color: colors.text,
  fontFamily: "-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif",
  fontSize: typography.body.fontSize,
};
