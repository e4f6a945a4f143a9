// A room of a chamber. Points, photos, equipment and work link to it, and so outlive its deletion.
import { z } from "zod";
import { roomProblem } from "../drying/roomSize";
import { formatArea, formatLength } from "../drying/units";
import { defineEntity, type WordingContext } from "./defineEntity";
import { nameText, recordId } from "./fields";
import { numberWithin, ranges } from "./measures";

const length = numberWithin(ranges.lengthM, "m").nullable();
const area = numberWithin(ranges.areaSqm, "m²").nullable();
const asLength = (metres: number, { lengthUnit }: WordingContext) => formatLength(metres, lengthUnit);
const asArea = (squareMetres: number, { lengthUnit }: WordingContext) => formatArea(squareMetres, lengthUnit);

export const roomEntity = defineEntity({
  name: "room",
  noun: "room",
  writable: {
    chamberId: recordId,
    name: nameText.min(1, "Enter the room's name"),
    lengthM: length,
    widthM: length,
    heightM: length,
    /** For a room that is no rectangle. It takes the place of length times width. */
    areaSqm: area,
    wetFloorSqm: area,
    /** How far up the walls are wet. */
    wetWallM: length,
    wetCeilingSqm: area,
    /** Insets and offsets deeper than 18 inches. */
    offsets: numberWithin(ranges.offsets).int("Enter a whole number"),
    mainlyLowerWalls: z.boolean(),
    /** With none, the map is the room's outline. */
    mapPhotoId: recordId.nullable(),
  },
  defaults: {
    lengthM: null,
    widthM: null,
    heightM: null,
    areaSqm: null,
    wetFloorSqm: null,
    wetWallM: null,
    wetCeilingSqm: null,
    offsets: 0,
    mainlyLowerWalls: false,
    mapPhotoId: null,
  },
  owned: { jobId: recordId },
  parents: { chamberId: "chamber" },
  links: { mapPhotoId: "photo" },
  list: { name: "rooms", by: "createdAt" },
  samePlace: ["name"],
  printsLarge: ({ mapPhotoId }) => [mapPhotoId],
  problem: roomProblem,
  title: ({ name }) => name,
  wording: {
    name: "Name",
    lengthM: ["Length", asLength],
    widthM: ["Width", asLength],
    heightM: ["Height", asLength],
    areaSqm: ["Area", asArea],
    wetFloorSqm: ["Wet floor", asArea],
    wetWallM: ["Wet wall height", asLength],
    wetCeilingSqm: ["Wet ceiling", asArea],
    offsets: "Insets and offsets",
    mainlyLowerWalls: "Mainly lower walls",
    mapPhotoId: ["Map", () => "a photo"],
  },
});

export type Room = z.infer<typeof roomEntity.record>;
