import type { Account } from "@restoration/core/protocol/accounts";
import { useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";
import { appSession } from "@/stores/appSession";

export const AccountContext = createContext<Account | null>(null);

/** The signed-in user's account, as the phone last heard it. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount is only for screens that need a sign-in");
  return account;
}

const checkEveryMs = 15_000;

/** Invitations do not come by sync, so a screen that shows them asks while it is open. */
export function useInvitations() {
  const { userId, invitations } = useAccount();
  const reload = () =>
    appSession()
      .session.reloadAccount()
      .then(() => null);
  useQuery({ queryKey: ["account", userId], queryFn: reload, refetchInterval: checkEveryMs, retry: false });
  return invitations;
}
