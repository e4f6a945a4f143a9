// What an operator does to one account, named by its address.
import { countOf } from "@restoration/core/records/labels";
import { eq } from "drizzle-orm";
import { removeAccount } from "../accounts/deleteAccount";
import { findMembershipOf } from "../accounts/memberships";
import { users } from "../accounts/tables";
import { grant } from "../billing/grants";
import type { ServerContext } from "../context";
import { LaunchError } from "../launch/LaunchError";
import { describeCompany, describePlan } from "./companies";

async function findAccount({ db }: ServerContext, typed: string) {
  const email = typed.trim().toLowerCase();
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user) throw new LaunchError(`No account has the address ${email}. "companies" lists the owners.`);
  const membership = await findMembershipOf(db, user.id);
  return { ...user, ownedId: membership?.role === "owner" ? membership.companyId : undefined };
}

export async function grantToOwner(context: ServerContext, typed: string, amounts: Parameters<typeof grant>[2]) {
  const { email, emailProven, ownedId } = await findAccount(context, typed);
  if (!ownedId) throw new LaunchError(`${email} owns no company. "companies" lists the owners.`);
  const plan = describePlan(await grant(context, ownedId, amounts));
  const { name } = await describeCompany(context, ownedId);
  const caution = emailProven ? "" : `\nThis account has not yet confirmed that ${email} is its address.`;
  return `Granted to ${name}. Its plan: ${plan}. Its phones learn of it at their next sync.${caution}`;
}

export async function removeByAddress(context: ServerContext, typed: string, { confirmed }: { confirmed: boolean }) {
  const { id, email, ownedId } = await findAccount(context, typed);
  const company = ownedId && (await describeCompany(context, ownedId));
  const what = company
    ? `${email} and the company ${company.name}, with ${countOf(company.jobs, "job")} and ${company.files} of files`
    : `${email}, whose work stays with its company`;
  if (!confirmed) throw new LaunchError(`This would remove ${what}. It cannot be undone. Add --yes to do it.`);
  await removeAccount(context, id);
  return `Removed ${what}.${company ? " The running server deletes the files." : ""}`;
}
