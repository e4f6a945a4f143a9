// The bare column that the sign-in screens share.
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { BackHandler, Image, Platform, StyleSheet, View } from "react-native";
import { ArrowLeft } from "@/constants/icons";
import { KeyboardAwareScrollView } from "@/platform/keyboard";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { IconButton } from "@/components/shared/IconButton";
import { Row } from "@/components/shared/Row";
import { colors, radius, sizes, space } from "@/constants/theme";

const appIcon = require("@/assets/icon.png") as number;

interface Props {
  title: string;
  intro: string;
  onBack?: () => void;
  /** Pinned at the foot: the way to the other screen. */
  footer?: { question: string; label: string; onPress: () => void };
  children?: ReactNode;
}

/** These screens are outside any navigator, so Android's back key would otherwise leave the app. */
function useBackKey(onBack: (() => void) | undefined) {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function EntryPage({ title, intro, onBack, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  useBackKey(onBack);
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="dark" />
      <Row gap="md" style={styles.top}>
        {onBack ? (
          <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
        ) : (
          <Image source={appIcon} alt="" style={styles.mark} />
        )}
        <AppText variant="heading" color="primary">
          Restoration Jobs
        </AppText>
      </Row>
      <KeyboardAwareScrollView
        bottomOffset={sizes.control + space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
      >
        <View style={styles.words}>
          <AppText role="heading" variant="display" color="primary">
            {title}
          </AppText>
          <AppText color="textSecondary">{intro}</AppText>
        </View>
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <Row wrap gap="xxs" style={styles.footer}>
          <AppText variant="detail" color="textSecondary">
            {footer.question}
          </AppText>
          <Button compact variant="link" label={footer.label} onPress={footer.onPress} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  top: { paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.xs },
  mark: { width: sizes.target, height: sizes.target, borderRadius: radius.card },
  column: { gap: space.lg, padding: space.xl },
  // Not centred on the page, where an error would move the fields under the user's finger.
  words: { gap: space.sm, paddingTop: "8%", paddingBottom: space.sm },
  footer: { justifyContent: "center", paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.neutralTint },
});
