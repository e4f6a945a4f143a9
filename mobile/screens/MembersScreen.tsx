import type { MailReceipt } from "@restoration/core/protocol/accounts";
import { memberName } from "@restoration/core/records/labels";
import type { Member } from "@restoration/core/records/member";
import { useState } from "react";
import { requestCode, type CodeRequest } from "@/components/accounts/codeRequest";
import { CodeSheet } from "@/components/accounts/CodeSheet";
import { InviteSheet } from "@/components/accounts/InviteSheet";
import { MemberCard } from "@/components/accounts/MemberCard";
import { AddButton } from "@/components/shared/AddButton";
import { Header } from "@/components/shared/Header";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useCompany } from "@/hooks/useCompany";
import { useMemberCalls } from "@/hooks/useMemberCalls";
import { useMembers } from "@/hooks/useMembers";
import type { ScreenProps } from "@/navigation/routes";
import { appSession } from "@/stores/appSession";

const ownerFirst = (one: Member, other: Member) =>
  one.role.localeCompare(other.role) || memberName(one).localeCompare(memberName(other));

export function MembersScreen({ navigation }: ScreenProps<"Members">) {
  const { name } = useCompany();
  const account = useAccount();
  const members = useMembers()
    .filter((member) => !member.deletedAt)
    .sort(ownerFirst);
  const calls = useMemberCalls();
  const [inviting, setInviting] = useState(false);
  const [mailed, setMailed] = useState<MailReceipt & { member: Member }>();
  const invite = async (email: string) => setMailed(await calls.invite(email));
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const [confirmed, setConfirmed] = useState(false);
  const begin = useAction(async () => {
    // Asked afresh, because the mailed link may have been opened on another device.
    if (account.emailProven || (await appSession().session.reloadAccount()).emailProven) setInviting(true);
    else setRequest(await requestCode(account.email, false));
    return false;
  });

  return (
    <Page
      header={<Header title="Members" subtitle={name} onBack={navigation.goBack} />}
      floating={<AddButton label="Invite" disabled={begin.busy} onPress={begin.run} />}
    >
      <Notice tone="attention" message={begin.error} />
      {members.map((member) => (
        <MemberCard key={member.id} member={member} mailed={member.id === mailed?.member.id ? mailed : undefined} />
      ))}
      {members.length === 1 && <Notice message="Invite your technicians, and everyone works on the same jobs." />}
      {!account.emailProven && (
        <Notice message="Before your first invitation, we mail you a code to confirm your own address." />
      )}
      {confirmed && !mailed && <Notice tone="progress" message="Your address is confirmed. Tap Invite to go on." />}
      {request && (
        <CodeSheet
          title="Confirm your address"
          request={request}
          onRedeemed={() => setConfirmed(true)}
          onClose={() => setRequest(null)}
        />
      )}
      {inviting && <InviteSheet onInvite={invite} onClose={() => setInviting(false)} />}
    </Page>
  );
}
