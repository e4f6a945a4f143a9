import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Icon } from "@/components/shared/Icon";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { ImageIcon } from "@/constants/icons";
import { colors, radius, sizes, space } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { imageSources } from "@/platform/imagePicker";
import { images } from "@/platform/images";
import { pickLogo } from "@/services/photos/createLogo";
import { dataUri } from "@/services/photos/dataUri";
import type { Bytes } from "@/services/uploads/ports";

interface Props {
  /** A new logo, null for none, or undefined while the saved one stands. */
  value: Bytes | null | undefined;
  onChange: (value: Bytes | null) => void;
  savedUri?: string | null;
}

export function LogoField({ value, onChange, savedUri }: Props) {
  const chosenUri = useMemo(() => value && dataUri("png", value), [value]);
  const uri = value === undefined ? savedUri : chosenUri;
  const pick = useAction(async () => {
    const logo = await pickLogo({ images, sources: imageSources });
    if (logo) onChange(logo);
    return logo !== undefined;
  });

  return (
    <View style={styles.field}>
      <AppText variant="label">Logo</AppText>
      <Row gap="md">
        <View style={styles.preview}>
          {uri ? (
            <Image source={uri} accessibilityLabel="Company logo" contentFit="contain" style={styles.logo} />
          ) : (
            <Icon icon={ImageIcon} size={sizes.icon} color={colors.textSecondary} />
          )}
        </View>
        <Row wrap style={styles.buttons}>
          <Button
            compact
            variant="secondary"
            label={uri ? "Change logo" : "Choose logo"}
            busy={pick.busy}
            onPress={pick.run}
          />
          {uri ? (
            <Button compact variant="link" label="Remove" aria-label="Remove logo" onPress={() => onChange(null)} />
          ) : null}
        </Row>
      </Row>
      <Notice tone="attention" message={pick.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  preview: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  logo: { width: "100%", height: "100%" },
  buttons: { flex: 1 },
});
