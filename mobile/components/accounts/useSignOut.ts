import { countOf } from "@restoration/core/records/labels";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { useAction } from "@/hooks/useAction";
import { appSession } from "@/stores/appSession";

const warningFor = (unsentCount: number | null) => ({
  title: `Sign out with ${unsentCount === null ? "work that may not be" : `${countOf(unsentCount, "item")} not`} sent?`,
  message: "Unsent work stays on this phone. Nobody else can see it until you sign in here again and it is sent.",
  confirmLabel: "Sign out anyway",
  danger: true,
});

const question = {
  title: "Sign out?",
  message: "You will need a connection to sign in again.",
  confirmLabel: "Sign out",
};

/** The count is null where the database that holds the work cannot be read. */
export function useSignOut(unsentInCompany: number | null) {
  const confirm = useConfirm();
  return useAction(async () => {
    const unsentCount = unsentInCompany === null ? null : unsentInCompany + (await appSession().workspaces.countKept());
    if (!(await confirm(unsentCount === 0 ? question : warningFor(unsentCount)))) return false;
    await appSession().session.signOut();
  });
}
