import type { Company } from "@restoration/core/records/company";
import { createContext, use } from "react";
import type { Roster } from "@/services/jobs/liveViews";

export const RosterContext = createContext<Roster | null>(null);

export function useRoster(): Roster {
  const roster = use(RosterContext);
  if (!roster) throw new Error("The company is only known inside CompanyGate");
  return roster;
}

export const useCompany = (): Company => useRoster().company;
