import { randomUUID } from "node:crypto";
import { eventually, filesUnder, plainImage, samplePdf } from "@restoration/server/media/testing/mediaCalls";
import { removeStored } from "@restoration/server/media/mediaFolder";
import { addTechnician } from "@restoration/server/testing/accounts";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { describe, expect, it } from "vitest";
import { changePhoto, deletePhoto } from "@/services/photos/photoEdits";
import { readQueue } from "@/services/records/changeQueue";
import { dropSyncedData } from "@/services/sync/dropSyncedData";
import { dropSyncedFiles } from "@/services/uploads/createLocalFiles";
import { withPhotoCompany } from "./photoCompany";

const company = withPhotoCompany();

const twoPhones = async () => [
  await company.openPhone(),
  await company.openPhone(await addTechnician(company.server, company.owner)),
];
const deleteJob = ({ workspace }) =>
  workspace.records.save([{ entity: "job", id: company.jobId, fields: { deletedAt: new Date().toISOString() } }]);
const queued = ({ workspace }) => workspace.database.read((db) => readQueue(db, undefined));
const sampleLogo = async (colour) => new Uint8Array(await plainImage(40, 40, colour).png().toBuffer());

async function keepReport({ workspace }) {
  await company.server.call(`POST /jobs/${company.jobId}/unlock`, { as: company.owner, body: { source: "free" } });
  const id = randomUUID();
  const report = {
    id,
    jobId: company.jobId,
    generatedAt: new Date().toISOString(),
    bytes: new Uint8Array(samplePdf(id)),
  };
  await workspace.reportFiles.keep(report);
  return report;
}

describe("downloads", () => {
  it("says that a photo is still on a colleague's phone, then fetches it and keeps it for offline use", async () => {
    const [mine, theirs] = await twoPhones();
    const [announced] = await mine.addPhotos(1);
    await mine.workspace.sync.runToEnd();
    await theirs.catchUp();
    const { photos, records } = theirs.workspace;
    await expect(photos.uriOf(announced, "thumbnail")).rejects.toThrow("still on a colleague's phone");
    expect(await photos.fetchMissing([announced])).toEqual([announced]);

    await mine.catchUp();
    await theirs.catchUp();
    const photo = await records.find("photo", announced.id);
    await photos.uriOf(photo, "thumbnail");
    expect(await photos.fetchMissing([photo])).toEqual([]);
    theirs.online = false;
    expect(await photos.uriOf(photo, "thumbnail")).toContain("thumbnails");
    expect(await photos.printCopy(photo, 200, 0.6)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  it.each([
    ["a captive portal's page", () => Promise.resolve(new Response("<html>Sign in</html>"))],
    [
      "damaged bytes",
      async (_, send) => send().then(async (reply) => new Response((await reply.text()).slice(1), reply)),
    ],
  ])("does not keep %s as a photo", async (_, fault) => {
    const [mine, theirs] = await twoPhones();
    await mine.addPhotos(1);
    await mine.catchUp();
    await theirs.catchUp();
    theirs.network.onTransfer = fault;
    expect(await theirs.workspace.photos.fetchMissing(await company.onServer("photo"))).toHaveLength(1);
    expect(theirs.files()).toEqual([]);
  });

  it("carries the logo chosen last to a colleague, and its removal too", async () => {
    const [mine, theirs] = await twoPhones();
    await mine.workspace.photos.logo.save(await sampleLogo("red"));
    await mine.workspace.photos.logo.save(await sampleLogo("blue"));
    const chosen = await mine.workspace.photos.logo.dataUri();
    for (const phone of [mine, theirs]) await phone.catchUp();
    expect(chosen).toContain(Buffer.from(await sampleLogo("blue")).toString("base64"));
    theirs.online = false;
    expect(await theirs.workspace.photos.logo.dataUri()).toBe(chosen);
    theirs.online = true;

    await mine.workspace.photos.logo.save(null);
    for (const phone of [mine, theirs]) await phone.catchUp();
    expect(await theirs.workspace.photos.logo.dataUri()).toBeNull();
    expect([...mine.files(), ...theirs.files()]).toEqual([]);
  });

  it("a report whose reply was lost makes one version, and a colleague opens it", async () => {
    const [mine, theirs] = await twoPhones();
    const { bytes } = await keepReport(mine);
    mine.network.onTransfer = (_, send) => send().then(() => Promise.reject(new Error("reset")));
    await mine.catchUp();
    mine.network.onTransfer = (_, send) => send();
    await mine.catchUp();

    const reports = await company.onServer("report");
    expect(reports).toMatchObject([{ version: 1 }]);
    expect(await theirs.workspace.reportFiles.open(reports[0])).toEqual({ bytes });
  });
});

describe("deletion", () => {
  it("removes a job's files from the server and from every phone, unsent ones too on the phone that deleted it", async () => {
    const [mine, theirs] = await twoPhones();
    await mine.addPhotos(2);
    await keepReport(mine);
    for (const phone of [mine, theirs]) await phone.catchUp();
    await theirs.workspace.photos.fetchMissing(await company.onServer("photo"));
    await theirs.workspace.reportFiles.open((await company.onServer("report"))[0]);
    await mine.addPhotos(1);
    await mine.workspace.sync.runToEnd();
    await mine.addPhotos(1);
    expect(theirs.files()).toHaveLength(3);

    await deleteJob(mine);
    for (const phone of [mine, theirs]) await phone.workspace.sync.runToEnd();
    const serverFiles = () => filesUnder(company.server, company.owner.companyId);
    await eventually(() => expect([...mine.files(), ...theirs.files(), ...serverFiles()]).toEqual([]));
    expect([...(await queued(mine)), ...mine.unsent()]).toEqual([]);
  });

  it("keeps a file that another photo shares", async () => {
    const phone = await company.openPhone();
    const picked = await phone.pickNew();
    const { savedIds } = await phone.workspace.photos.add(company.jobId, [picked, picked]);
    await phone.workspace.records.save(deletePhoto({ now: phone.workspace.clock.now() }, savedIds[0]));
    await phone.catchUp();
    await company.expectUploaded(await company.onServer("photo"));
    expect(phone.files()).toHaveLength(2);
  });

  it("a job's unsent photos outlive a deletion that is refused", async () => {
    const [mine, theirs] = await twoPhones();
    await mine.addPhotos(2);
    await deleteJob(mine);
    await mine.restart();
    await mine.workspace.uploads.runToEnd();
    await theirs.addPhotos(1);
    await theirs.catchUp();
    await mine.catchUp();
    await mine.catchUp();
    const photos = await company.onServer("photo");
    expect(photos).toHaveLength(3);
    await company.expectUploaded(photos);
  });

  async function strandPhotos() {
    const [mine, theirs] = await twoPhones();
    const [announced] = await theirs.addPhotos(1);
    await theirs.workspace.records.save(changePhoto(announced.id, { caption: "Behind the washer" }));
    await theirs.workspace.sync.runToEnd();
    await theirs.addPhotos(1);
    await mine.catchUp();
    await deleteJob(mine);
    await mine.catchUp();
    await theirs.catchUp();
    await theirs.restart();
    await theirs.catchUp();
    const rejected = await queued(theirs);
    expect(rejected.filter(({ entity }) => entity === "photo")).toMatchObject(
      Array(2).fill({ refusalCode: "deleted" }),
    );
    expect(theirs.files()).toHaveLength(4);
    return { theirs, sequences: rejected.map(({ sequence }) => sequence) };
  }

  it("a colleague's unsent photos wait, and upload once moved to another job", async () => {
    const jobId = await company.addJob();
    const { theirs, sequences } = await strandPhotos();
    await theirs.workspace.sync.move(sequences, { jobId });
    await theirs.catchUp();

    const moved = (await company.onServer("photo")).filter((photo) => photo.jobId === jobId);
    expect(moved.map(({ caption }) => caption).sort()).toEqual(["", "Behind the washer"]);
    await company.expectUploaded(moved);
  });

  it("a colleague's unsent photos go when they are discarded", async () => {
    const { theirs, sequences } = await strandPhotos();
    await theirs.workspace.sync.discard(sequences);
    await eventually(() => expect(theirs.files()).toEqual([]));
  });

  it("a removed member's phone keeps only the files that it has yet to send, and sends them on return", async () => {
    const phone = await company.openPhone();
    await phone.addPhotos(1);
    await phone.catchUp();
    const unsent = await phone.addPhotos(1);
    await phone.workspace.sync.runToEnd();
    const { database, media } = phone.workspace;
    await dropSyncedData(database);
    await dropSyncedFiles(database, media.files, company.owner.companyId);
    expect(phone.files()).toEqual(Array(2).fill(expect.stringContaining(unsent[0].sha256)));

    await phone.restart();
    await phone.catchUp();
    await company.expectUploaded(unsent);
  });
});

describe("the server is restored from a backup", () => {
  async function backUp() {
    const restore = await backUpDatabase(company.server);
    return () => restore().then(() => removeStored(company.server.context, company.owner.companyId));
  }

  it("whichever phone holds a photo, a report or the logo sends it again", async () => {
    const [lost, theirs] = await twoPhones();
    const mine = await company.openPhone();
    const before = await lost.addPhotos(1);
    await lost.workspace.sync.runToEnd();
    await company.server.call(`POST /jobs/${company.jobId}/unlock`, { as: company.owner, body: { source: "free" } });
    const restore = await backUp();

    const after = await lost.addPhotos(1);
    const { bytes } = await keepReport(lost);
    await mine.workspace.photos.logo.save(await sampleLogo("red"));
    for (const phone of [lost, mine, theirs]) await phone.catchUp();
    await theirs.workspace.photos.fetchMissing(await company.onServer("photo"));
    await theirs.workspace.reportFiles.open((await company.onServer("report"))[0]);
    await restore();
    for (const phone of [theirs, mine]) await phone.catchUp();

    await company.expectUploaded([...before, ...after]);
    const get = async (path) => new Uint8Array((await company.server.call(`GET ${path}`, { as: company.owner })).body);
    expect(await get(`/jobs/${company.jobId}/report`)).toEqual(bytes);
    expect(await get("/company/logo")).toEqual(await sampleLogo("red"));
  });

  it("a lost photo keeps its file when its job's deletion arrives part-way through the recovery", async () => {
    const jobId = await company.addJob();
    const mine = await company.openPhone();
    const theirs = await company.openPhone(company.owner, {
      // One row goes back at a time, and the files are tidied before each.
      async fetch(url, init) {
        const { recovered = [] } = url.endsWith("/sync") ? JSON.parse(init.body) : {};
        if (recovered.length > 1) return new Response("", { status: 413 });
        if (recovered.length === 1) await theirs.workspace.uploads.runToEnd();
        return fetch(url, init);
      },
    });
    const restore = await backUp();
    const [blurred] = await theirs.addPhotos(2);
    // A deleted row goes back last, so after the job.
    await theirs.workspace.records.save(deletePhoto({ now: Date.now() }, blurred.id));
    await theirs.catchUp();
    await restore();
    await deleteJob(mine);
    for (const phone of [mine, theirs]) await phone.catchUp();

    const sequences = (await queued(theirs)).map(({ sequence }) => sequence);
    await theirs.workspace.sync.move(sequences, { jobId });
    await theirs.catchUp();
    await company.expectUploaded((await company.onServer("photo")).filter((photo) => photo.jobId === jobId));
  });

  it("an upload that the restore undid before any pull showed it is sent again", async () => {
    const phone = await company.openPhone();
    const photos = await phone.addPhotos(1);
    await phone.workspace.sync.runToEnd();
    const restore = await backUp();
    await phone.workspace.uploads.runToEnd();
    await restore();

    await phone.catchUp();
    await company.expectUploaded(photos);
  });
});
