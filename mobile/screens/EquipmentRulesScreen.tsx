// The owner's rule for equipment days, and the factors behind suggested equipment.
import { lowerWallHeightM } from "@restoration/core/drying/airMovers";
import { equipmentRulesForm, factorQuantities, shownFactors } from "@restoration/core/drying/factorsForm";
import { formatLength } from "@restoration/core/drying/units";
import { isSame } from "@restoration/core/records/changedFields";
import { dehumidifierKind } from "@restoration/core/records/equipment";
import { dehumidifierLabels } from "@restoration/core/records/labels";
import { defaultFactors } from "@restoration/core/records/sizingFactors";
import { StyleSheet } from "react-native";
import type { z } from "zod";
import { dayRuleOptions } from "@/components/chambers/DayRuleSheet";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormPage } from "@/components/shared/FormPage";
import { Notice } from "@/components/shared/Notice";
import { NumberField } from "@/components/shared/NumberField";
import { Row } from "@/components/shared/Row";
import { useCompany } from "@/hooks/useCompany";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import type { ScreenProps } from "@/navigation/routes";
import { changeCompany } from "@/services/company/companyEdits";

type Schema = ReturnType<typeof equipmentRulesForm>;

export function EquipmentRulesScreen({ navigation }: ScreenProps<"EquipmentRules">) {
  const { lengthUnit, equipmentDayRule, sizingFactors } = useCompany();
  const held = sizingFactors ?? defaultFactors;
  const save = useSaveEdits();
  const { form, touched } = useTypedForm<z.input<Schema>, z.output<Schema>>(
    () => equipmentRulesForm(lengthUnit, held, defaultFactors),
    { equipmentDayRule, factors: shownFactors(held, lengthUnit) },
  );
  const { control } = form;
  const quantities = factorQuantities(lengthUnit);
  const area = { control, quantity: quantities.area, style: styles.half };
  const perRating = `Volume for each rated ${lengthUnit === "m" ? "litre" : "pint"} a day`;
  const spans = [
    ["floorSqm", "Wet floor"],
    ["upperSqm", "Ceiling and wall"],
  ] as const;

  async function submit(valid: z.output<Schema>) {
    const { factors, ...rule } = touched(valid);
    const changed = factors && { sizingFactors: isSame(factors, defaultFactors) ? null : factors };
    await save((context) => changeCompany(context, { ...rule, ...changed }));
    navigation.goBack();
  }

  return (
    <FormPage title="Equipment rules" form={form} onSubmit={submit} onBack={navigation.goBack}>
      <Card title="Equipment days">
        <ChoiceField
          control={control}
          name="equipmentDayRule"
          label="New jobs count"
          hint="A job keeps the rule that it was made with, and can change it under Chambers."
          variant="list"
          options={dayRuleOptions}
        />
      </Card>
      <Notice message="These factors are commonly quoted, and others circulate. Check them against the standard that you work to. They apply to every job." />
      <Card title="Air movers">
        <AppText variant="detail" color="textSecondary">
          {`What one air mover serves. Walls count with the ceiling above ${formatLength(lowerWallHeightM, lengthUnit)}.`}
        </AppText>
        {spans.map(([name, label]) => (
          <Row key={name} wrap style={styles.fields}>
            <NumberField {...area} name={`factors.${name}.from`} label={`${label}, from`} />
            <NumberField {...area} name={`factors.${name}.to`} label={`${label}, to`} />
          </Row>
        ))}
        <NumberField
          control={control}
          quantity={quantities.length}
          name="factors.lowerWallM"
          label="Length of lower wall"
        />
        <NumberField
          control={control}
          quantity={quantities.area}
          name="factors.smallRoomSqm"
          label="A whole room under"
        />
      </Card>
      {dehumidifierKind.options.map((kind) => (
        <Card key={kind} title={`${dehumidifierLabels[kind]} dehumidifiers`}>
          <AppText variant="detail" color="textSecondary">
            {kind === "desiccant" ? "Air changes an hour" : perRating}. Leave a class empty where this kind is unsuited.
          </AppText>
          <Row wrap style={styles.fields}>
            {([1, 2, 3, 4] as const).map((waterClass) => (
              <NumberField
                key={waterClass}
                control={control}
                quantity={quantities[kind]}
                name={`factors.${kind}.class${waterClass}`}
                label={`Class ${waterClass}`}
                aria-label={`${dehumidifierLabels[kind]}, class ${waterClass}`}
                style={styles.half}
              />
            ))}
          </Row>
        </Card>
      ))}
      <Button
        variant="secondary"
        label="Use the default factors"
        onPress={() =>
          form.setValue("factors", shownFactors(defaultFactors, lengthUnit), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-end" },
  half: { flexGrow: 1, flexBasis: "40%" },
});
