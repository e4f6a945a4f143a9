import { useNavigation } from "@react-navigation/native";
import CreditCard from "lucide-react-native/icons/credit-card";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { Card } from "@/components/shared/Card";
import { FormPage } from "@/components/shared/FormPage";
import { ListRow } from "@/components/shared/ListRow";
import { useCompany } from "@/hooks/useCompany";
import { useCompanySaving } from "@/hooks/useCompanySaving";
import { useLogoUri } from "@/hooks/useLogoUri";
import { CompanyFields } from "./CompanyFields";
import { useCompanyForm, type CompanyValues } from "./useCompanyForm";

export function OwnerSettings({ offers, account }: { offers: ReactNode; account: ReactNode }) {
  const navigation = useNavigation();
  const company = useCompanyForm(useCompany());
  const savedLogoUri = useLogoUri();
  const saveCompany = useCompanySaving();
  async function save(values: CompanyValues) {
    await saveCompany(company.editedIn(values), company.logo);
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
          icon={CreditCard}
          tone="progress"
          title="Plans and purchases"
          detail="Unlocks and the subscription"
          onPress={() => navigation.navigate("Unlock")}
        />
      </Card>
      <CompanyFields company={company} savedLogoUri={savedLogoUri} />
      {account}
    </FormPage>
  );
}
