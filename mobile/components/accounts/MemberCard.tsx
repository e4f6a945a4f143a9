import type { MailReceipt } from "@restoration/core/protocol/accounts";
import { memberName } from "@restoration/core/records/labels";
import type { Member } from "@restoration/core/records/member";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { Mail, User } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useMemberCalls } from "@/hooks/useMemberCalls";
import { describeDelivery } from "./codeRequest";

const roleLabels = { owner: "Owner", technician: "Technician" };

const endings = {
  invited: { verb: "Withdraw", what: "this invitation", effect: "will no longer be able to join." },
  active: {
    verb: "Remove",
    what: "this technician",
    effect:
      "loses access at once. What they recorded stays. Work that their phone has not sent arrives only if you invite them back.",
  },
};

interface Props {
  member: Member;
  /** How the invitation went out, if that was just now. */
  mailed?: MailReceipt;
}

export const MemberCard = memo(function MemberCard({ member, mailed }: Props) {
  const { id, name, certification, email, role, status } = member;
  const calls = useMemberCalls();
  const confirm = useConfirm();
  const [resent, setResent] = useState<MailReceipt | null>();
  const { verb, what, effect } = endings[status];
  const invited = status === "invited";
  const receipt = resent === undefined ? mailed : resent;

  const resend = useAction(async () => {
    setResent(null);
    setResent(await calls.resend(id));
  });
  const remove = useAction(async () => {
    if (
      !(await confirm({
        title: `${verb} ${what}?`,
        message: `${memberName(member)} ${effect}`,
        confirmLabel: verb,
        danger: true,
      }))
    )
      return false;
    await calls.remove(id);
  });
  const button = { compact: true, variant: "secondary", style: styles.button } as const;

  return (
    <Card>
      <ListRow
        icon={invited ? Mail : User}
        tone={invited ? "neutral" : "progress"}
        title={memberName(member)}
        detail={[roleLabels[role], invited ? "Invited" : "Active", certification, name && email]
          .filter(Boolean)
          .join(" · ")}
      />
      {invited && receipt && (
        <Notice
          tone="progress"
          message={describeDelivery(receipt, resent ? "a new invitation" : "the invitation", "this address")}
        />
      )}
      <Notice tone="attention" message={remove.error ?? resend.error} />
      {role !== "owner" && (
        <Row wrap style={styles.buttons}>
          {invited && (
            <Button
              {...button}
              label="Resend"
              aria-label={`Resend to ${email}`}
              busy={resend.busy}
              onPress={resend.run}
            />
          )}
          <Button {...button} label={verb} aria-label={`${verb} ${email}`} busy={remove.busy} onPress={remove.run} />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  buttons: { justifyContent: "flex-end" },
  button: { minWidth: 104 },
});
