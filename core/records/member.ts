import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { nameText, recordId } from "./fields";
import { memberName } from "./labels";

export const memberRole = z.enum(["owner", "technician"]);

/** What a member says of themselves. Both may stay empty. */
export const memberProfile = z.object({ name: nameText, certification: nameText });

export const memberEntity = defineEntity({
  name: "member",
  noun: "member",
  writable: {},
  defaults: { name: "", certification: "" },
  owned: {
    userId: recordId.nullable(),
    email: z.string(),
    role: memberRole,
    status: z.enum(["invited", "active"]),
    ...memberProfile.shape,
  },
  writtenBy: "server",
  title: memberName,
});

export type Member = z.infer<typeof memberEntity.record>;
