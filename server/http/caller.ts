// Who is calling, and whether an endpoint lets them.
import type { Endpoint } from "@restoration/core/protocol/endpoint";
import { AppError } from "@restoration/core/protocol/errors";
import type { Member } from "@restoration/core/records/member";

export interface SignedInUser {
  userId: string;
  email: string;
  emailProven: boolean;
  membership: { companyId: string; role: Member["role"] } | null;
}

export interface CompanyMember {
  userId: string;
  email: string;
  emailProven: boolean;
  companyId: string;
  role: Member["role"];
}

export interface Callers {
  anyone: null;
  user: SignedInUser;
  member: CompanyMember;
  owner: CompanyMember;
}

export async function admit(needed: Endpoint["caller"], identifyUser: () => Promise<SignedInUser>) {
  if (needed === "anyone") return null;
  const user = await identifyUser();
  if (needed === "user") return user;

  const { membership, ...person } = user;
  if (!membership) throw new AppError("no_company");
  if (needed === "owner" && membership.role !== "owner") throw new AppError("owner_only");
  return { ...person, ...membership };
}
