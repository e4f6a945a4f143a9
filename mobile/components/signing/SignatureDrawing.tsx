import { pad, padViewBox } from "@restoration/core/signing/strokes";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "@/constants/theme";

/** As wide as its parent, in the pad's proportions. */
export function SignatureDrawing({ path, label }: { path: string; label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg viewBox={padViewBox} width="100%" height="100%" pointerEvents="none">
        <Path d={`M30 ${pad.height * 0.75}H${pad.width - 30}`} stroke={colors.line} strokeWidth={2} />
        {path ? (
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={pad.lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : null}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: "100%", aspectRatio: pad.width / pad.height } });
