import { cached } from "@restoration/core/drying/cached";
import type { LucideIconData } from "lucide-react-native";
import { createElement, memo, type ElementType } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg } from "react-native-svg";

interface Props {
  icon: LucideIconData;
  size: number;
  color: string;
  strokeWidth?: number;
  style?: StyleProp<ViewStyle>;
}

const shapes: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

/** Each shape is a view, so the paths are joined into one. A path may begin with a move that is relative to 0, 0. */
const drawingOf = cached(({ node }: LucideIconData) => {
  const paths = node.flatMap(([tag, { d }]) => (tag === "path" ? `M0 0${d}` : []));
  const others = node.flatMap(([tag, attributes]) => (shapes[tag] ? createElement(shapes[tag], attributes) : []));
  return paths.length > 0 ? [<Path key="paths" d={paths.join("")} />, ...others] : others;
});

/** Drawn from Lucide's data. Its own components were a quarter of the time that a list's row took. */
export const Icon = memo(function Icon({ icon, size, color, strokeWidth = 2, style }: Props) {
  return (
    <Svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...{ color, strokeWidth, style }}
    >
      {drawingOf(icon)}
    </Svg>
  );
});
