import { useStore } from "zustand";
import { AccountCard } from "@/components/accounts/AccountCard";
import { CompanySummary } from "@/components/accounts/CompanySummary";
import { InvitationOffers } from "@/components/accounts/InvitationOffers";
import { OwnerSettings } from "@/components/accounts/OwnerSettings";
import { ProfileCard } from "@/components/accounts/ProfileCard";
import { CompanyExport } from "@/components/export/CompanyExport";
import { StorageCard } from "@/components/photos/StorageCard";
import { Card } from "@/components/shared/Card";
import { Header } from "@/components/shared/Header";
import { Page } from "@/components/shared/Page";
import { useUnsentCount } from "@/hooks/useUnsentCount";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ScreenProps } from "@/navigation/routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { identity, companyExport } = useWorkspace();
  const isExporting = useStore(companyExport.state, ({ receivedBytes }) => receivedBytes !== null);
  const exportOffer = identity.role === "owner" && <CompanyExport />;
  const unsentCount = useUnsentCount();
  const offers = <InvitationOffers unsentCount={unsentCount} />;
  const account = (
    <>
      <ProfileCard />
      {exportOffer && <Card>{exportOffer}</Card>}
      <StorageCard />
      <AccountCard {...{ unsentCount, exportOffer, isExporting }} />
    </>
  );
  if (identity.role === "owner") return <OwnerSettings offers={offers} account={account} />;

  return (
    <Page header={<Header title="Settings" onBack={navigation.goBack} />}>
      {offers}
      <CompanySummary />
      {account}
    </Page>
  );
}
