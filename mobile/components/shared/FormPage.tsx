import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { space } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useBottomInset";
import { FooterBar } from "./FooterBar";
import { Header, type HeaderProps } from "./Header";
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
  const inset = useBottomInset();

  return (
    <Page scroll={false} header={<Header title={title} subtitle={subtitle} onBack={onBack} actions={actions} />}>
      {onBack && <LeaveGuard unsaved={unsaved} confirmDiscard={confirmDiscard} />}
      {banner}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: inset }}>
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <FooterBar>{footer}</FooterBar>
        </View>
      </KeyboardStickyView>
    </Page>
  );
}

/** Catches the header's button, the back gesture and Android's back key alike. */
function LeaveGuard({ unsaved, confirmDiscard }: { unsaved: boolean; confirmDiscard: () => Promise<boolean> }) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
  return null;
}

const styles = StyleSheet.create({
  content: { ...pageContent, paddingBottom: space.gutter },
});
