import { pointStatuses } from "@restoration/core/drying/dryStatus";
import { january } from "@restoration/core/testing/sampleLog";
import { sampleRecord } from "@restoration/core/testing/sampleRecords";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Circle } from "react-native-svg";
import { timeAxis, valueAxis } from "@/components/readings/chartLayout";
import { DryingChart } from "@/components/readings/DryingChart";

jest.useFakeTimers();

const point = sampleRecord("readingPoint", { chamberId: sampleRecord("chamber").id });

function drawChart(valuesByDay) {
  const readings = Object.entries(valuesByDay).map(([day, value]) =>
    sampleRecord("reading", { pointId: point.id, value, takenAt: january(Number(day)) }),
  );
  render(<DryingChart status={pointStatuses({ points: [point], readings })[0]} timeZone="UTC" />);
  fireEvent(screen.getByRole("img"), "layout", { nativeEvent: { layout: { width: 320 } } });
  return screen.UNSAFE_getAllByType(Circle).map(({ props }) => props);
}

test("dots stand as far apart as their times, and a dry point is marked in words", () => {
  const [first, second, third] = drawChart({ 4: 40, 5: 30, 9: 14 });
  expect((third.cx - second.cx) / (second.cx - first.cx)).toBeCloseTo(4);
  expect(screen.getByText("Dry")).toBeTruthy();
});

test("one wet reading is drawn, with no dry mark", () => {
  expect(drawChart({ 4: 40 })).toHaveLength(1);
  expect(screen.queryByText("Dry")).toBeNull();
});

test("a single reading's axis is in whole numbers, like every other", () => {
  drawChart({ 4: 31 });
  expect(screen.getByText("40")).toBeTruthy();
});

test.each([0, 0.4, 15, 37, 100, 999])("the value axis has room for %d, in at most four whole steps", (value) => {
  const { maxValue, noOfSections, stepValue } = valueAxis([value]);
  expect(maxValue).toBeGreaterThan(value);
  expect(noOfSections).toBeLessThanOrEqual(4);
  expect(Number.isInteger(stepValue)).toBe(true);
});

test("a month's day labels do not run into each other", () => {
  const { labels } = timeAxis([{ takenAt: january(1) }, { takenAt: january(30) }], "UTC", 200);
  expect(labels.map(({ text }) => text)).toEqual(["Jan 1", "Jan 9", "Jan 17", "Jan 25"]);
});
