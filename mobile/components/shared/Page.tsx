import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { colors, sizes, space } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { FooterBar } from "./FooterBar";

interface Props {
  header?: ReactNode;
  children?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** An `AddButton`. */
  floating?: ReactNode;
  /** Off for a child that scrolls by itself, such as a `List` with `useListPadding()`. */
  scroll?: boolean;
  scroller?: Ref<ScrollView>;
}

export function Page({ header, children, footer, floating, scroll = true, scroller }: Props) {
  const paddingBottom = useBottomInset() + (floating ? sizes.addButtonClearance : space.gutter);
  return (
    <View style={styles.page}>
      {header}
      <View style={styles.body}>
        {scroll ? (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageContent, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {floating}
      </View>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </View>
  );
}

export const pageContent = { paddingHorizontal: space.gutter, paddingTop: space.lg, gap: space.md } satisfies ViewStyle;

/** A list's `contentContainerStyle`: the gutter, and room for the add button and the home bar. */
export function useListPadding() {
  const paddingBottom = useBottomInset() + sizes.addButtonClearance;
  return { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom };
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
});
