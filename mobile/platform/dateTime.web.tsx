// The browser's own date and time input.
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { CSSProperties } from "react";
import { colors, radius, sizes, space, typography } from "@/constants/theme";
import type { DateTimeInputProps } from "./dateTime";

const inputs = {
  date: { type: "date", pattern: "yyyy-MM-dd", max: "9999-12-31" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm", max: "9999-12-31T23:59" },
};

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const { type, pattern, max } = inputs[mode];
  const report = ({ target }: { target: HTMLInputElement }) =>
    onChange(target.value === "" && !target.validity.badInput ? null : parseISO(target.value));
  return (
    <input
      aria-label={label}
      type={type}
      max={max}
      style={style}
      value={value ? format(value, pattern) : ""}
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
