import type { MailReceipt } from "@restoration/core/protocol/accounts";
import type { Member } from "@restoration/core/records/member";
import { useState } from "react";
import { InviteSheet } from "@/components/accounts/InviteSheet";
import { MemberCard } from "@/components/accounts/MemberCard";
import { AddButton } from "@/components/shared/AddButton";
import { Header } from "@/components/shared/Header";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { useCompany } from "@/hooks/useCompany";
import { useMemberCalls } from "@/hooks/useMemberCalls";
import { useMembers } from "@/hooks/useMembers";
import type { ScreenProps } from "@/navigation/routes";

const ownerFirst = (one: Member, other: Member) =>
  one.role.localeCompare(other.role) || one.email.localeCompare(other.email);

export function MembersScreen({ navigation }: ScreenProps<"Members">) {
  const { name } = useCompany();
  const members = useMembers()
    .filter((member) => !member.deletedAt)
    .sort(ownerFirst);
  const calls = useMemberCalls();
  const [inviting, setInviting] = useState(false);
  const [mailed, setMailed] = useState<MailReceipt & { member: Member }>();
  const invite = async (email: string) => setMailed(await calls.invite(email));

  return (
    <Page
      header={<Header title="Members" subtitle={name} onBack={navigation.goBack} />}
      floating={<AddButton label="Invite" onPress={() => setInviting(true)} />}
    >
      {members.map((member) => (
        <MemberCard key={member.id} member={member} mailed={member.id === mailed?.member.id ? mailed : undefined} />
      ))}
      {members.length === 1 && <Notice message="Invite your technicians, and everyone works on the same jobs." />}
      {inviting && <InviteSheet onInvite={invite} onClose={() => setInviting(false)} />}
    </Page>
  );
}
