// The owner removes the technician, whose phone may work on for a while before it hears, and invites them back.
import { removeTechnician, renewTokens } from "@restoration/server/testing/accounts";
import { callOrThrow } from "../support/seedRecords";

/**
 * A restore undoes no removal, and a removed member's phone drops rows that it alone could hand back. Both are stated
 * limits, so the two are kept apart.
 */
function mayRemove({ backup, restoredAt, isRemoved, phones, technician }) {
  const phone = phones.find(({ account }) => account === technician);
  if (backup || isRemoved || !phone.isAlive) return false;
  const { lastSuccessAt, serverOffsetMs, recovering } = phone.workspace.sync.state.getState();
  return !recovering && restoredAt.every((time) => lastSuccessAt + serverOffsetMs > time + 120_000);
}

async function remove(world) {
  const { server, owner, technician } = world;
  await removeTechnician(server, await renewTokens(server, owner), technician);
  world.isRemoved = true;
}

async function inviteBack(world) {
  const { server, owner, technician } = world;
  await Promise.all([renewTokens(server, owner), renewTokens(server, technician)]);
  const { member } = await callOrThrow(server, "POST /members", { as: owner, body: { email: technician.email } });
  await callOrThrow(server, `POST /invitations/${member.id}/accept`, { as: technician });
  technician.memberId = member.id;
  world.isRemoved = false;
}

export const membersPart = {
  events: {
    "the technician is removed": { weight: 0.7, isPossible: mayRemove, run: remove },
    "the technician is invited back": { weight: 8, isPossible: ({ isRemoved }) => isRemoved, run: inviteBack },
  },
  heal: (world) => world.isRemoved && inviteBack(world),
};
