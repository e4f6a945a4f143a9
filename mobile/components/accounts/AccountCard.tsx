import { useState } from "react";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { KeyRound, LogOut, MailCheck, UserX } from "@/constants/icons";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { requestCode, type CodeRequest } from "./codeRequest";
import { CodeSheet } from "./CodeSheet";
import { DeleteAccountSheet, type ExportProps } from "./DeleteAccountSheet";
import { PrivacyLink } from "./PrivacyLink";
import { useSignOut } from "./useSignOut";

export function AccountCard({ unsentCount = 0, ...exporting }: { unsentCount?: number } & ExportProps) {
  const { email, emailProven, hasPassword } = useAccount();
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const [done, setDone] = useState<string | null>(null);
  const [deleting, setDeleting] = useState(false);
  const signOut = useSignOut(unsentCount);
  const mail = useAction(async (setsPassword: boolean) => {
    setDone(null);
    setRequest(await requestCode(email, setsPassword));
  });
  const passwordTitle = hasPassword ? "Change password" : "Set a password";

  return (
    <Card title="Your account">
      <AppText color="textSecondary">{email}</AppText>
      {!emailProven && (
        <ListRow icon={MailCheck} title="Confirm your address" disabled={mail.busy} onPress={() => mail.run(false)} />
      )}
      <ListRow
        icon={KeyRound}
        title={passwordTitle}
        detail="Signs out your other devices"
        disabled={mail.busy}
        onPress={() => mail.run(true)}
      />
      <Notice tone="progress" message={done} />
      <Notice tone="attention" message={mail.error ?? signOut.error} />
      <ListRow icon={LogOut} title="Sign out" onPress={signOut.run} />
      <ListRow icon={UserX} tone="attention" title="Delete account" onPress={() => setDeleting(true)} />
      <PrivacyLink />
      {request && (
        <CodeSheet
          title={request.setsPassword ? passwordTitle : "Confirm your address"}
          request={request}
          onRedeemed={() => setDone(request.setsPassword ? "Your password is set." : "Your address is confirmed.")}
          onClose={() => setRequest(null)}
        />
      )}
      {deleting && <DeleteAccountSheet {...exporting} unsentCount={unsentCount} onClose={() => setDeleting(false)} />}
    </Card>
  );
}
