import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Header, type HeaderProps } from "@/components/shared/Header";
import { colors, shadows, space } from "@/constants/theme";

interface Props extends Pick<HeaderProps, "title" | "subtitle" | "actions"> {
  onClose: () => void;
  /** Scrolls by itself. */
  children: ReactNode;
  footer: ReactNode;
}

/** A page over the job's tabs. It is open for as long as it is rendered. */
export function FullScreen({ onClose, children, footer, ...header }: Props) {
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={header.title} onRequestClose={onClose}>
      <Header {...header} onBack={onClose} />
      <View style={styles.body}>{children}</View>
      <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, backgroundColor: colors.page },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md, boxShadow: shadows.bar },
});
