// The name and certification that stand for the signed-in member, in the app and in reports.
import { zodResolver } from "@hookform/resolvers/zod";
import { memberProfile, type Member } from "@restoration/core/records/member";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Card } from "@/components/shared/Card";
import { FormSheet } from "@/components/shared/FormSheet";
import { ListRow } from "@/components/shared/ListRow";
import { TextField } from "@/components/shared/TextField";
import { IdCard } from "@/constants/icons";
import { useCompanyRecords } from "@/hooks/useCompany";
import { useMemberCalls } from "@/hooks/useMemberCalls";
import { useWorkspace } from "@/hooks/useWorkspace";

const title = "Your name and certification";

export function ProfileCard() {
  const { identity } = useWorkspace();
  const member = useCompanyRecords("member").find(({ userId }) => userId === identity.userId);
  const [isEditing, setEditing] = useState(false);
  if (!member) return null;

  const detail = [member.name, member.certification].filter(Boolean).join(" · ");
  return (
    <Card>
      <ListRow
        icon={IdCard}
        title={title}
        detail={detail || "Reports show your address until you give a name"}
        onPress={() => setEditing(true)}
      />
      {isEditing && <ProfileSheet member={member} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function ProfileSheet({ member: { name, certification }, onClose }: { member: Member; onClose: () => void }) {
  const { setProfile } = useMemberCalls();
  const form = useForm({ resolver: zodResolver(memberProfile), defaultValues: { name, certification } });
  const field = { control: form.control, optional: true, autoCorrect: false };
  return (
    <FormSheet title={title} form={form} onSubmit={setProfile} onClose={onClose}>
      <TextField {...field} name="name" label="Full name" autoCapitalize="words" autoComplete="name" autoFocus />
      <TextField {...field} name="certification" label="Certification" hint="Printed under your name in reports" />
    </FormSheet>
  );
}
