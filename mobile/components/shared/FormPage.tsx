import { useRef, useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView, type KeyboardAwareScrollViewRef } from "@/platform/keyboard";
import { space } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { FieldScrolling } from "./FieldScrolling";
import { FooterBar } from "./FooterBar";
import { Header, type HeaderProps } from "./Header";
import { LeaveGuard } from "./LeaveGuard";
import { Page, pageContent } from "./Page";
import { useFormFooter, type FormProps } from "./useFormFooter";

interface Props<Typed extends FieldValues, Valid> extends FormProps<Typed, Valid>, Omit<HeaderProps, "children"> {
  /** Strips that stay under the header. */
  banner?: ReactNode;
  children: ReactNode;
}

/** A whole-screen form. Its footer rides on the keyboard, and the focused field scrolls clear of both. */
export function FormPage<Typed extends FieldValues, Valid>(props: Props<Typed, Valid>) {
  const { title, subtitle, onBack, actions, banner, children } = props;
  const { footer, unsaved, confirmDiscard } = useFormFooter(props);
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const inset = useBottomInset();

  return (
    <Page scroll={false} header={<Header title={title} subtitle={subtitle} onBack={onBack} actions={actions} />}>
      {onBack && <LeaveGuard unsaved={unsaved} confirmDiscard={confirmDiscard} />}
      {banner}
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight + space.lg}
        keyboardShouldPersistTaps="handled"
      >
        <FieldScrolling scroller={scroller} style={styles.content}>
          {children}
        </FieldScrolling>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: inset }}>
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <FooterBar>{footer}</FooterBar>
        </View>
      </KeyboardStickyView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { ...pageContent, paddingBottom: space.gutter },
});
