// Inviting, joining and removing a company's members. The list of them arrives by sync.
import { z } from "zod";
import { emailAddress, recordId } from "../records/fields";
import { memberEntity, memberProfile } from "../records/member";
import { accountSchema, mailReceipt } from "./accounts";
import { defineEndpoint } from "./endpoint";

const params = z.object({ id: recordId });

export const inviteEndpoint = defineEndpoint({
  method: "POST",
  path: "/members",
  summary: "Invites a technician by e-mail. The owner must have confirmed their own address",
  caller: "owner",
  body: z.object({ email: emailAddress }),
  reply: mailReceipt.extend({ member: memberEntity.record }),
});

export const resendInvitationEndpoint = defineEndpoint({
  method: "POST",
  path: "/members/:id/resend",
  summary: "Mails an invitation again",
  caller: "owner",
  params,
  reply: mailReceipt,
});

export const removeMemberEndpoint = defineEndpoint({
  method: "DELETE",
  path: "/members/:id",
  summary: "Removes a technician, or withdraws an invitation",
  caller: "owner",
  params,
});

export const setProfileEndpoint = defineEndpoint({
  method: "PUT",
  path: "/account/profile",
  summary: "Sets the caller's own name and certification, which their company's members and reports show",
  caller: "member",
  body: memberProfile,
});

export const acceptInvitationEndpoint = defineEndpoint({
  method: "POST",
  path: "/invitations/:id/accept",
  summary: "Joins the company that invited the caller, giving up an empty company of their own",
  caller: "user",
  params,
  reply: accountSchema,
});
