import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { recordId } from "./fields";

export const memberRole = z.enum(["owner", "technician"]);

export const memberEntity = defineEntity({
  name: "member",
  noun: "member",
  writable: {},
  defaults: {},
  owned: { userId: recordId.nullable(), email: z.string(), role: memberRole, status: z.enum(["invited", "active"]) },
  writtenBy: "server",
  title: ({ email }) => email,
});

export type Member = z.infer<typeof memberEntity.record>;
