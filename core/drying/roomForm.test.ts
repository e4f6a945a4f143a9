import { expect, test } from "vitest";
import { sampleRecord } from "../testing/sampleRecords";
import { touchedValues } from "./forms";
import { roomFields, roomForm, shownRoom } from "./roomForm";

const typedRoom = (fields) => ({ ...shownRoom(undefined, "ft"), name: "Den", lengthM: "12", widthM: "14", ...fields });
const parse = (typed) => roomForm(typed, "ft").safeParse(typed);

test.each([
  [{ floorExtent: "part", wetFloorSqm: "170" }, "wetFloorSqm", "The wet area cannot be larger than the room"],
  [{ ceilingExtent: "part" }, "wetCeilingSqm", "Enter the wet area"],
  [{ heightM: "8", wetWallM: `8'1"` }, "wetWallM", "The wet height cannot be above the ceiling"],
  [{ widthM: "", floorExtent: "whole" }, "floorExtent", "Give the room's length and width, or its area"],
  [{ widthM: "0" }, "widthM", "Enter more than 0"],
  [{ offsets: "1.5" }, "offsets", "Enter a whole number"],
])("%j is refused beside its field", (fields, field, message) => {
  expect(parse(typedRoom(fields)).error.issues).toMatchObject([{ path: [field], message }]);
});

test("a floor that is all wet follows a new length, and nothing untouched is written", () => {
  const made = roomFields(parse(typedRoom({ widthM: `14'1"`, floorExtent: "whole", ceilingExtent: "dry" })).data);
  const room = sampleRecord("room", { chamberId: sampleRecord("chamber").id, ...made });
  expect(room).toMatchObject({ wetFloorSqm: room.lengthM * room.widthM, wetCeilingSqm: 0, wetWallM: null });

  const shown = shownRoom(room, "ft");
  const edited = (fields) => {
    const valid = parse({ ...shown, ...fields }).data;
    return roomFields(valid, touchedValues(valid, shown, { ...shown, ...fields }), room);
  };
  expect(edited({ name: "Study" })).toEqual({ name: "Study" });
  expect(edited({ lengthM: "3 m" })).toEqual({ lengthM: 3, wetFloorSqm: 3 * room.widthM });
});
