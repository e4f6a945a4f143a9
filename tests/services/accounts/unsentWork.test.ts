import { day, minute, shareAccountServer } from "@restoration/server/accounts/testing/accountServer";
import { addTechnician, signUpOwner, signUpUser } from "@restoration/server/testing/accounts";
import { backUpDatabase } from "@restoration/server/testing/backup";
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

test("a member who joined after the backup is invited again, and their phone sends what the restored server lacks", async () => {
  const [owner, user] = [await signUpOwner(shared.server), await signUpUser(shared.server)];
  const restore = await backUpDatabase(shared.server);
  const technician = await addTechnician(shared.server, owner, user.email);
  const { jobId } = await seedJob(shared.server, technician);
  const device = await openDevice(shared.server, technician, { idle: true });
  onTestFinished(() => device.close());
  await device.workspace.sync.runToEnd();

  await restore();
  await expect(device.workspace.sync.runToEnd()).rejects.toMatchObject({ code: "no_company" });
  await addTechnician(shared.server, owner, user.email);
  await (await device.restart()).sync.runToEnd();
  expect(await pullRecords(shared.server, owner)).toContainEqual(
    expect.objectContaining({ id: jobId, createdBy: user.userId }),
  );
});
