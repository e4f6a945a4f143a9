import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Card } from "@/components/shared/Card";
import { FormPage } from "@/components/shared/FormPage";
import { ListRow } from "@/components/shared/ListRow";
import { CreditCard, Fan, Hammer, Signature, Users } from "@/constants/icons";
import { useCompany } from "@/hooks/useCompany";
import { useLogoUri } from "@/hooks/useLogoUri";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useWorkspace } from "@/hooks/useWorkspace";
import { changeCompany } from "@/services/company/companyEdits";
import { CompanyFields } from "./CompanyFields";
import { useCompanyForm, type CompanyValues } from "./useCompanyForm";

export function OwnerSettings({ offers, account }: { offers: ReactNode; account: ReactNode }) {
  const navigation = useNavigation();
  const company = useCompanyForm(useCompany());
  const savedLogoUri = useLogoUri();
  const { photos } = useWorkspace();
  const saveEdits = useSaveEdits();
  async function save(values: CompanyValues) {
    await saveEdits((context) => changeCompany(context, company.editedIn(values)));
    if (company.logo !== undefined) await photos.logo.save(company.logo);
    navigation.goBack();
  }

  return (
    <FormPage title="Settings" form={company.form} onSubmit={save} onBack={navigation.goBack}>
      {offers}
      <Card>
        <ListRow
          icon={Users}
          tone="progress"
          title="Members"
          detail="Invite and remove technicians"
          onPress={() => navigation.navigate("Members")}
        />
        <ListRow
          icon={Hammer}
          tone="progress"
          title="Work items"
          detail="What crews log, and your estimating codes"
          onPress={() => navigation.navigate("WorkItems")}
        />
        <ListRow
          icon={Signature}
          tone="progress"
          title="Form wording"
          detail="What your customers sign"
          onPress={() => navigation.navigate("FormWording")}
        />
        <ListRow
          icon={CreditCard}
          tone="progress"
          title="Plans and purchases"
          detail="Unlocks and the subscription"
          onPress={() => navigation.navigate("Unlock")}
        />
        <ListRow
          icon={Fan}
          tone="progress"
          title="Equipment rules"
          detail="Counting days, and sizing factors"
          onPress={() => navigation.navigate("EquipmentRules")}
        />
      </Card>
      <CompanyFields company={company} savedLogoUri={savedLogoUri} />
      {account}
    </FormPage>
  );
}
