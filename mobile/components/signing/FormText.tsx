import { formatDay } from "@restoration/core/drying/calendar";
import { formTitles } from "@restoration/core/records/signedForm";
import type { Draft } from "@restoration/core/signing/drafts";
import { splitRows, type FormRow } from "@restoration/core/signing/rows";
import { memo } from "react";
import { View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";

const Rows = ({ rows }: { rows: FormRow[] }) =>
  rows.map(([label, value], index) => (
    <View key={index}>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <AppText>{value}</AppText>
    </View>
  ));

/** All that a form says, the same before it is signed and after. */
export const FormText = memo(function FormText({ form: { type, content }, day }: { form: Draft; day: string }) {
  const { company, contact, facts, findings, lists, wording } = content;
  return (
    <>
      <Card title={formTitles[type]}>
        <View>
          <AppText variant="strong">{company}</AppText>
          {contact ? <AppText variant="detail">{contact}</AppText> : null}
        </View>
        <Rows rows={[...splitRows(facts), ["Date", formatDay(day)]]} />
      </Card>
      {findings ? (
        <Card>
          <AppText variant="strong">{findings}</AppText>
        </Card>
      ) : null}
      {lists.map(({ heading, rows }) => (
        <Card key={heading} title={heading}>
          <Rows rows={splitRows(rows)} />
        </Card>
      ))}
      {wording ? (
        <Card>
          <AppText>{wording}</AppText>
        </Card>
      ) : null}
    </>
  );
});
