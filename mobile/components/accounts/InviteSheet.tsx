import { zodResolver } from "@hookform/resolvers/zod";
import { inviteEndpoint } from "@restoration/core/protocol/members";
import { useForm } from "react-hook-form";
import { FormSheet } from "@/components/shared/FormSheet";
import { EmailField } from "./EmailField";

const hint = "They join as a technician: they can record work and share reports, but cannot buy or change settings.";

export function InviteSheet({
  onInvite,
  onClose,
}: {
  onInvite: (email: string) => Promise<void>;
  onClose: () => void;
}) {
  const form = useForm({ resolver: zodResolver(inviteEndpoint.body), defaultValues: { email: "" } });
  return (
    <FormSheet
      title="Invite a technician"
      submitLabel="Send invitation"
      form={form}
      onClose={onClose}
      onSubmit={({ email }) => onInvite(email)}
    >
      <EmailField control={form.control} name="email" label="Their e-mail" hint={hint} autoComplete="off" autoFocus />
    </FormSheet>
  );
}
