import { toInstant } from "@restoration/core/records/fields";
import { placeName } from "@restoration/core/report/photoOrder";
import { copyOfItem, listedItems } from "@restoration/core/work/workItems";
import { expect, test } from "vitest";
import { addRoom } from "@/services/drying/roomEdits";
import { changePhoto } from "@/services/photos/photoEdits";
import { addWork, changeWork, deleteWork } from "@/services/work/workEdits";
import { correctionsIn, dryingPhones } from "./dryingPhone";

const openPhone = dryingPhones();
const placesIn = (log) => log.photos.map((photo) => placeName(log, photo));

test("work files its unfiled photos in its room, and leaves them there when it is deleted", async () => {
  const phone = await openPhone({ chambers: 2, points: 0, days: 0, photos: 3 });
  await phone.save((context, { chambers }) => addRoom(context, chambers[0].id, { name: "Den" }));
  await phone.save((_, { photos, chambers }) =>
    photos.flatMap(({ id }, index) => changePhoto(id, { chamberId: index === 0 ? chambers[1].id : null })),
  );
  let log = await phone.save((context, { rooms: [room], photos }) =>
    addWork(context, {
      ...copyOfItem(listedItems([])[0]),
      ...{ chamberId: room.chamberId, roomId: room.id, quantity: 9.290304, performedAt: toInstant(context.now) },
      photoIds: [photos[0].id, photos[1].id],
    }),
  );
  const elsewhere = log.chambers[1].name;
  expect(placesIn(log)).toEqual([elsewhere, "Kitchen · Den", ""]);

  await phone.save((context, { work, photos }) => changeWork(context, work[0], { photoIds: [photos[2].id] }));
  log = await phone.save((context, { work }) => deleteWork(context, work[0]));
  expect(placesIn(log)).toEqual([elsewhere, "Kitchen · Den", "Kitchen · Den"]);
  expect(correctionsIn(log)).toEqual(["Work deleted: Extract water, 100 ft² in Den"]);
});
