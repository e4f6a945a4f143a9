import { zodResolver } from "@hookform/resolvers/zod";
import { typedPassword } from "@restoration/core/protocol/accounts";
import { countOf } from "@restoration/core/records/labels";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useStore } from "zustand";
import { AppText } from "@/components/shared/AppText";
import { FormSheet } from "@/components/shared/FormSheet";
import { Notice } from "@/components/shared/Notice";
import { TextField } from "@/components/shared/TextField";
import { useAccount } from "@/hooks/useAccount";
import { appSession } from "@/stores/appSession";
import { PasswordField } from "./PasswordField";

const consequences = {
  owner:
    "This deletes your account and your company, with every job, photo and report, for all its members. " +
    "Their phones also erase any work that they have not yet sent.",
  technician: "This deletes your account. What you recorded stays with the company, without your address.",
  none: "This deletes your account.",
};

const subscriptionWarning =
  "This does not cancel a subscription. Cancel it separately, in the store where you bought it.";

const confirmation = z.string().regex(/^\s*delete\s*$/i, "Type DELETE to confirm");

export interface ExportProps {
  /** For an owner. */
  exportOffer?: ReactNode;
  isExporting?: boolean;
}

interface Props extends ExportProps {
  unsentCount: number;
  onClose: () => void;
}

export function DeleteAccountSheet({ unsentCount, exportOffer, isExporting, onClose }: Props) {
  const { membership, hasPassword } = useAccount();
  const lostCount = unsentCount + useStore(appSession().workspaces.state, ({ keptUnsent }) => keptUnsent);
  const schema = z.object({ confirmation, password: hasPassword ? typedPassword : z.string() });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { confirmation: "", password: "" } });
  const { control } = form;

  return (
    <FormSheet
      danger
      title="Delete account"
      submitLabel="Delete for good"
      form={form}
      blockedReason={isExporting ? "Wait for the export to finish." : null}
      onClose={onClose}
      onSubmit={({ password }) => appSession().session.deleteAccount(password)}
    >
      <AppText>{consequences[membership?.role ?? "none"]} It cannot be undone.</AppText>
      {exportOffer}
      {membership?.role === "owner" && <Notice tone="attention" message={subscriptionWarning} />}
      {lostCount > 0 && (
        <Notice
          tone="attention"
          message={`You will lose ${countOf(lostCount, "item")} that this phone has not sent.`}
        />
      )}
      <TextField
        control={control}
        name="confirmation"
        label="Type DELETE"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {hasPassword && <PasswordField control={control} name="password" label="Password" />}
    </FormSheet>
  );
}
