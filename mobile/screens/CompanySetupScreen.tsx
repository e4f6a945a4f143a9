import { AccountCard } from "@/components/accounts/AccountCard";
import { CompanyFields } from "@/components/accounts/CompanyFields";
import { newCompanyValues, useCompanyForm } from "@/components/accounts/companyForm";
import { InvitationOffers } from "@/components/accounts/InvitationOffers";
import { FormPage } from "@/components/shared/FormPage";
import { Notice } from "@/components/shared/Notice";
import { useAccount } from "@/hooks/useAccount";
import { appSession } from "@/stores/appSession";

const leftCompany =
  "You are no longer a member of your company. Work that this phone had not sent is kept, in case you are invited back.";

export function CompanySetupScreen() {
  const { email, formerCompanyIds } = useAccount();
  const form = useCompanyForm(newCompanyValues(email));

  return (
    <FormPage
      title="Company Setup"
      subtitle="These details head your reports"
      form={form}
      submitLabel="Save and continue"
      onSubmit={appSession().session.createCompany}
    >
      {formerCompanyIds.length > 0 && <Notice message={leftCompany} />}
      <InvitationOffers />
      <CompanyFields control={form.control} />
      <AccountCard />
    </FormPage>
  );
}
