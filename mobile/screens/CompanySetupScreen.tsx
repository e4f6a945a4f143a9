import { AccountCard } from "@/components/accounts/AccountCard";
import { CompanyFields } from "@/components/accounts/CompanyFields";
import { InvitationOffers } from "@/components/accounts/InvitationOffers";
import { useCompanyForm, type CompanyValues } from "@/components/accounts/useCompanyForm";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { FormPage } from "@/components/shared/FormPage";
import { Notice } from "@/components/shared/Notice";
import { useAccount } from "@/hooks/useAccount";
import { usePolicies } from "@/hooks/usePolicies";
import { reportError } from "@/platform/crashReports";
import type { Bytes } from "@/services/uploads/ports";
import { appSession } from "@/stores/appSession";

const leftCompany =
  "You are no longer a member of your company. Work that this phone had not sent is kept, in case you are invited back.";

const deletedCompany =
  "A company that you were in has been deleted. Its data has been erased from this phone, with any work that was not yet sent.";

const logoFailure = {
  title: "The logo was not saved",
  message: "Your company is set up. You can also add the logo later, in Settings.",
  confirmLabel: "Try again",
  cancelLabel: "Later",
};

export function CompanySetupScreen() {
  const { session, workspaces } = appSession();
  const { email, formerCompanyIds, deletedCompanyIds } = useAccount();
  const company = useCompanyForm({ name: "", email });
  const isClosed = usePolicies()?.openSignUp === false;
  const confirm = useConfirm();

  // The logo is kept in the new company's workspace. By then this screen is gone, so a failure needs a dialog.
  async function saveLogo(logo: Bytes) {
    try {
      const workspace = await workspaces.current();
      if (!workspace) throw workspaces.state.getState().failure;
      await workspace.photos.logo.save(logo);
    } catch (error) {
      reportError(error);
      if (await confirm(logoFailure)) await saveLogo(logo);
    }
  }

  async function create(values: CompanyValues) {
    await session.createCompany(values);
    if (company.logo) await saveLogo(company.logo);
  }

  return (
    <FormPage
      title="Company Setup"
      subtitle="You can change this later in Settings"
      form={company.form}
      submitLabel="Save and continue"
      onSubmit={create}
    >
      {formerCompanyIds.length > deletedCompanyIds.length && <Notice message={leftCompany} />}
      {deletedCompanyIds.length > 0 && <Notice message={deletedCompany} />}
      {isClosed && <Notice message="This server takes no new companies. Ask your company's owner to invite you." />}
      <InvitationOffers />
      <CompanyFields company={company} />
      <AccountCard />
    </FormPage>
  );
}
