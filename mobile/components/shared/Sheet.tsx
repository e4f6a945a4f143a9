import { use, useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { X } from "@/constants/icons";
import { KeyboardAvoidingView } from "@/platform/keyboard";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, sizes, space } from "@/constants/theme";
import { AppText } from "./AppText";
import { FieldScrolling, RevealFieldContext } from "./FieldScrolling";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  // iOS drops a sheet or a picker that opens while another is fading out, so there it only fades in.
  // In a browser the end of a fade would take the keyboard from a dialog opened meanwhile, so there it has none.
  const [fades, setFades] = useState(Platform.OS !== "web");
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={fades ? "fade" : "none"}
      onShow={() => setFades(Platform.OS === "android")}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: top + space.lg }]}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <Row style={styles.titleRow}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
            <FieldScrolling scroller={scroller} style={styles.content}>
              {Platform.OS === "ios" && <KeepFocusedInputInView />}
              {children}
            </FieldScrolling>
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The keyboard shortens the sheet after an input has taken the focus, and only Android then scrolls back to it. */
function KeepFocusedInputInView() {
  const reveal = use(RevealFieldContext);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) reveal?.(input);
    });
    return () => subscription.remove();
  }, [reveal]);
  return null;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  titleRow: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.md },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.neutralTint,
  },
});
