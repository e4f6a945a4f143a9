import type { Invitation } from "@restoration/core/protocol/accounts";
import { AppError, hasCode } from "@restoration/core/protocol/errors";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Building } from "@/constants/icons";
import { colors } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { appSession } from "@/stores/appSession";
import { requestCode, type CodeRequest } from "./codeRequest";
import { CodeSheet } from "./CodeSheet";

export function InvitationOffer({ invitation, unsentCount = 0 }: { invitation: Invitation; unsentCount?: number }) {
  const { email, membership } = useAccount();
  const confirm = useConfirm();
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const givingUp = {
    title: "Give up your own company?",
    message: `An account belongs to one company. Joining ${invitation.companyName} deletes yours, which is only possible while it is empty.`,
    confirmLabel: "Delete mine and join",
    danger: true,
  };

  const join = useAction(async (confirmed: boolean) => {
    // The server judges whether the company is empty, and cannot see what this phone has not sent.
    if (unsentCount > 0) throw new AppError("conflict", "This phone has work that is not sent yet. Let it sync first");
    if (!confirmed && membership?.role === "owner" && !(await confirm(givingUp))) return false;
    try {
      await appSession().session.acceptInvitation(invitation.id);
    } catch (error) {
      if (!hasCode(error, "proof_required")) throw error;
      setRequest(await requestCode(email, false));
    }
  });

  return (
    <Card style={styles.card}>
      <ListRow icon={Building} tone="progress" title={invitation.companyName} detail="Invited you as a technician" />
      <Notice tone="attention" message={join.error} />
      <Button
        label="Join"
        aria-label={`Join ${invitation.companyName}`}
        busy={join.busy}
        onPress={() => join.run(false)}
      />
      {request && (
        <CodeSheet
          title="Confirm your address"
          request={request}
          onRedeemed={() => join.run(true)}
          onClose={() => setRequest(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.line },
});
