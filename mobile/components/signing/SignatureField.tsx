import { drawTo, isPadFull, noInk, pad, type Point } from "@restoration/core/signing/strokes";
import { useEffect, useMemo, useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Button } from "@/components/shared/Button";
import { FieldFrame, type BoundFieldProps } from "@/components/shared/FieldFrame";
import { SignatureDrawing } from "./SignatureDrawing";

const whenFull = "The box takes no more. Keep this signature, or clear it and sign again.";
const restMs = 2_000;

/**
 * A box to sign in with a finger. The form gets the path each time the finger lifts, and a blur once it has rested.
 * Revalidate on that: a message that went between two strokes would move the box under the finger.
 */
export function SignatureField<Typed extends FieldValues, Valid>(props: BoundFieldProps<Typed, Valid>) {
  const { control, name, label } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [ink, setInk] = useState(noInk);
  const [width, setWidth] = useState<number>(pad.width);

  useEffect(() => {
    if (!ink.at && ink.path !== value) onChange(ink.path);
  }, [ink, value, onChange]);

  useEffect(() => {
    const rest = ink.at || !ink.path ? undefined : setTimeout(onBlur, restMs);
    return () => clearTimeout(rest);
  }, [ink, onBlur]);

  const signing = useMemo(() => {
    const scale = pad.width / width;
    const draw = ({ x, y }: Point) => setInk((drawn) => drawTo(drawn, { x: x * scale, y: y * scale }));
    // With no least distance, the stroke is claimed before the page can scroll.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(draw)
      .onUpdate(draw)
      .onFinalize(() => setInk(({ path }) => ({ path, at: null })));
  }, [width]);

  return (
    <View>
      <FieldFrame
        ref={ref}
        label={label}
        box="filled"
        hint={isPadFull(ink.path) ? whenFull : "Sign with a finger."}
        error={error?.message}
      >
        <GestureDetector gesture={signing}>
          <View
            collapsable={false}
            style={styles.pad}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <SignatureDrawing path={ink.path} label={label} />
          </View>
        </GestureDetector>
      </FieldFrame>
      <Button
        compact
        variant="link"
        label="Clear"
        aria-label={`Clear the ${label.toLowerCase()}`}
        disabled={!ink.path}
        onPress={() => setInk(noInk)}
        style={styles.clear}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pad: { flex: 1 }, clear: { alignSelf: "flex-end" } });
