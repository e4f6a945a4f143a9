import { countOf } from "@restoration/core/records/labels";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { useAction } from "@/hooks/useAction";
import { appSession } from "@/stores/appSession";

const warningFor = (unsentCount: number) => ({
  title: `Sign out with ${countOf(unsentCount, "item")} not sent?`,
  message: "Unsent work stays on this phone. Nobody else can see it until you sign in here again and it is sent.",
  confirmLabel: "Sign out anyway",
  danger: true,
});

const question = {
  title: "Sign out?",
  message: "You will need a connection to sign in again.",
  confirmLabel: "Sign out",
};

export function useSignOut(unsentInCompany: number) {
  const confirm = useConfirm();
  return useAction(async () => {
    const unsentCount = unsentInCompany + (await appSession().workspaces.countKept());
    if (!(await confirm(unsentCount > 0 ? warningFor(unsentCount) : question))) return false;
    await appSession().session.signOut();
  });
}
