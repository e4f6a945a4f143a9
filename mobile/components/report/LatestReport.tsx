// The newest version, with the top of its first page.
import { countOf } from "@restoration/core/records/labels";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/shared/Card";
import { Icon } from "@/components/shared/Icon";
import { ListRow } from "@/components/shared/ListRow";
import { Loading } from "@/components/shared/Loading";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { AppText } from "@/components/shared/AppText";
import { Touchable } from "@/components/shared/Touchable";
import { Maximize } from "@/constants/icons";
import { colors, radius, sizes, space } from "@/constants/theme";
import { PdfView } from "@/platform/PdfView";
import { versionName, type ReportVersion } from "@/services/reports/versions";
import { versionDetail } from "./reportWords";
import { UnsentBadge } from "./UnsentBadge";
import { useReportPages } from "./useReportPages";

interface Props {
  version: ReportVersion;
  timeZone: string;
  onOpen: () => void;
}

export function LatestReport({ version, timeZone, onOpen }: Props) {
  const { view, pageCount, failure, retry } = useReportPages(version);
  return (
    <Card>
      <ListRow
        title={versionName(version)}
        detail={versionDetail(version, timeZone)}
        trailing={<UnsentBadge version={version} />}
      />
      {failure ? (
        <Notice tone="attention" message={failure} action={retry} />
      ) : (
        <Touchable aria-label="Preview the report" onPress={onOpen} style={styles.preview}>
          <View aria-hidden style={styles.cover}>
            <PdfView cover {...view} />
            {pageCount === undefined && <Loading />}
          </View>
          <Row style={styles.caption}>
            <Icon icon={Maximize} size={sizes.smallIcon} color={colors.progress} />
            <AppText variant="label" color="progress">
              {pageCount === undefined ? "Opening…" : `Preview ${countOf(pageCount, "page")}`}
            </AppText>
          </Row>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: "hidden", borderWidth: 1, borderColor: colors.line, borderRadius: radius.field },
  cover: { aspectRatio: 1.3, pointerEvents: "none" },
  caption: { justifyContent: "center", padding: space.md, backgroundColor: colors.progressTint },
});
