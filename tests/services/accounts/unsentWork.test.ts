import { day, minute, shareAccountServer } from "@restoration/server/accounts/testing/accountServer";
import { signUpOwner } from "@restoration/server/testing/accounts";
import { expect, onTestFinished, test } from "vitest";
import { openDevice } from "../../support/device";
import { seedJob } from "../../support/sampleJob";
import { pullRecords } from "../../support/seedRecords";

const shared = shareAccountServer();

test("offline error, sign-out, data wiped: queued readings sync after signing in again", async () => {
  const owner = await signUpOwner(shared.server);
  const { pointIds } = await seedJob(shared.server, owner, { days: 1 });
  const device = await openDevice(shared.server, owner, { idle: true });
  onTestFinished(() => device.close());
  const { sync, records, newId } = device.workspace;
  await sync.runToEnd();

  device.online = false;
  const fields = { pointId: pointIds[0], value: 21.5, takenAt: new Date().toISOString() };
  const readings = [1, 2, 3].map(() => ({ entity: "reading", id: newId(), fields }));
  await records.save(readings);
  shared.advance(16 * minute);
  await expect(sync.runToEnd()).rejects.toMatchObject({ code: "offline" });
  expect(device.session.state.getState().status).toBe("signedIn");

  shared.advance(91 * day);
  device.online = true;
  await expect(sync.runToEnd()).rejects.toMatchObject({ code: "unauthorized" });
  expect(device.session.state.getState().status).toBe("signedOut");

  await (await device.restart()).sync.runToEnd();
  const stored = await pullRecords(shared.server, (await shared.signIn(owner)).body);
  expect(
    stored
      .filter(({ value }) => value === 21.5)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(readings.map(({ id }) => id).sort());
});
