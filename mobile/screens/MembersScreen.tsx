import type { Member } from "@restoration/core/records/member";
import { useState } from "react";
import { describeDelivery } from "@/components/accounts/codeRequest";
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
  const [sent, setSent] = useState<{ id: string; words: string } | null>(null);
  const invite = async (email: string) => {
    const reply = await calls.invite(email);
    setSent({ id: reply.member.id, words: describeDelivery(reply, "the invitation", email) });
  };
  const stillInvited = members.some(({ id, status }) => id === sent?.id && status === "invited");

  return (
    <Page
      header={<Header title="Members" subtitle={name} onBack={navigation.goBack} />}
      floating={<AddButton label="Invite" onPress={() => setInviting(true)} />}
    >
      {stillInvited && <Notice tone="progress" message={sent?.words} />}
      {members.map((member) => (
        <MemberCard key={member.id} member={member} />
      ))}
      {members.length === 1 && <Notice message="Invite your technicians, and everyone works on the same jobs." />}
      {inviting && <InviteSheet onInvite={invite} onClose={() => setInviting(false)} />}
    </Page>
  );
}
