import { disclaimer } from "@restoration/core/records/labels";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Row } from "@/components/shared/Row";
import { colors, space } from "@/constants/theme";
import { useDismissal } from "@/hooks/useDismissal";

export const useDisclaimer = () => useDismissal("disclaimerRead");

/** It does not scroll, so it is smaller than a Notice and grows less: its words could otherwise fill a small phone. */
export function DisclaimerBanner() {
  const { due, dismiss } = useDisclaimer();
  if (!due) return null;
  return (
    <Row gap="md" style={styles.banner}>
      <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.words}>
        {disclaimer}
      </AppText>
      <Button compact variant="secondary" label="Got it" onPress={dismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.gutter, paddingVertical: space.md, backgroundColor: colors.progressTint },
  words: { flex: 1, fontWeight: "400" },
});
