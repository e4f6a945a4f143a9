// Brings a field into view. The system does that only for a text input, and only at the moment that it takes the focus.
import { createContext, useCallback, useRef, type ReactNode, type RefObject } from "react";
import { View, type HostInstance, type ScrollView, type StyleProp, type ViewStyle } from "react-native";
import { space } from "@/constants/theme";

export const RevealFieldContext = createContext<((field: HostInstance) => void) | null>(null);

/** Leaves room for an input's label. */
const headroom = 2 * space.xl;

interface Props {
  scroller: RefObject<Pick<ScrollView, "scrollTo"> | null>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The whole content of `scroller`. */
export function FieldScrolling({ scroller, style, children }: Props) {
  const content = useRef<View>(null);
  const reveal = useCallback(
    (field: HostInstance) => {
      if (!content.current) return;
      field.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: Math.max(0, y - headroom) }));
    },
    [scroller],
  );
  return (
    <View ref={content} collapsable={false} style={style}>
      <RevealFieldContext value={reveal}>{children}</RevealFieldContext>
    </View>
  );
}
