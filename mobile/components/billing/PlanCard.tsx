// One thing that can be bought: its price, what it gives, and its button.
import type { LucideIconData } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { Icon } from "@/components/shared/Icon";
import { ListRow } from "@/components/shared/ListRow";
import { Row } from "@/components/shared/Row";
import { Check } from "@/constants/icons";
import { colors, sizes, space } from "@/constants/theme";

interface Props {
  icon: LucideIconData;
  title: string;
  detail: string;
  /** Unknown while the store cannot be reached. */
  price: string | undefined;
  benefits: string[];
  children?: ReactNode;
}

export function PlanCard({ icon, title, detail, price, benefits, children }: Props) {
  return (
    <Card>
      <ListRow
        icon={icon}
        tone="progress"
        title={title}
        detail={detail}
        trailing={<AppText variant="figure">{price}</AppText>}
      />
      <View style={styles.benefits}>
        {benefits.map((benefit) => (
          <Row key={benefit} style={styles.benefit}>
            <Icon icon={Check} size={sizes.smallIcon} color={colors.progress} style={styles.tick} />
            <AppText variant="detail" style={styles.words}>
              {benefit}
            </AppText>
          </Row>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: space.xs },
  benefit: { alignItems: "flex-start" },
  tick: { flexShrink: 0, marginTop: space.xxs },
  words: { flex: 1 },
});
