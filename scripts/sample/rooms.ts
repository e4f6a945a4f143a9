// The sample job's rooms, and where its points and equipment are on their maps.
import { toMetres, toSquareMetres } from "@restoration/core/drying/units";
import { drawScene, pictureSize } from "./pictures";

const feet = (length) => toMetres(length, "ft");

/** Each chamber's room, with the pins of its points and units, by name. */
const rooms = [
  {
    fields: { name: "Kitchen and dining area", lengthM: feet(15), widthM: feet(12), wetWallM: feet(1) },
    wetSquareFeet: 150,
    pins: {
      "Wall behind dishwasher": [0.42, 0],
      "Subfloor at sink": [0.62, 0.2],
      "Cabinet toe kick": [0.25, 0.17],
      "DH-04": [0.85, 0.8],
      "AM-08": [0.12, 0.5],
      "AM-09": [0.45, 0.5],
      "AM-11": [0.85, 0.35],
      "AM-15": [0.3, 0.8],
    },
  },
  {
    fields: { name: "Laundry and stairs", lengthM: feet(21), widthM: feet(20), wetWallM: feet(2), offsets: 1 },
    wetSquareFeet: 120,
    isSketched: true,
    pins: {
      "North wall": [0.4, 0.14],
      "Sill plate": [0.58, 0.14],
      "Slab by the stairs": [0.6, 0.62],
      "DH-07": [0.3, 0.6],
      "AM-12": [0.34, 0.3],
      "AM-13": [0.62, 0.3],
      "AM-14": [0.5, 0.66],
      "AM-15": [0.75, 0.25],
    },
  },
];

const sketch = `<path d="M0 0h400v300H0z" fill="#f7f4ea"/>
  <g fill="none" stroke="#2b3a67" stroke-width="2.5" stroke-linejoin="round">
    <path d="M70 42l262 1-1 226-150-1v-48l-112 1z"/><path d="M270 150h61M270 150v119M270 170h61M270 190h61M270 210h61M270 230h61M270 250h61" stroke-width="1.3"/>
    <path d="M78 52h34v34H78zM78 92h34v34H78z" stroke-width="1.3"/><path d="M125 46q10 90 70 120t80-120" stroke-dasharray="5 5" stroke-width="1.3"/></g>
  <g font-family="sans-serif" font-size="12" font-style="italic" fill="#2b3a67"><text x="185" y="100">wet</text>
    <text x="278" y="142">stairs up</text><text x="76" y="142">washer</text><text x="340" y="160">20 ft</text><text x="240" y="286">21 ft</text></g>`;

/** Call once the chambers, points and equipment have been added. */
export async function addRooms({ changes, add, addPhoto, at }, chamberIds) {
  const placed = changes.filter(({ entity }) => entity === "readingPoint" || entity === "equipment");
  const count = changes.length;
  for (const [index, { fields, wetSquareFeet, isSketched, pins }] of rooms.entries()) {
    const chamberId = chamberIds[index];
    if (isSketched) addPhoto(await drawScene(sketch), { caption: "Sketch", takenAt: at(0, 15, 20), ...pictureSize });
    const photoId = isSketched ? changes.at(-1).id : undefined;
    const wetFloorSqm = toSquareMetres(wetSquareFeet, "ft");
    const roomId = add("room", { chamberId, heightM: feet(8), wetFloorSqm, mapPhotoId: photoId ?? null, ...fields });
    for (const { entity, fields: own } of placed.filter((change) => change.fields.chamberId === chamberId)) {
      const [x, y] = pins[own.name ?? own.label] ?? [];
      Object.assign(own, { roomId, pin: x === undefined ? null : { x, y, photoId } });
      if (entity === "readingPoint") own.meter = own.scale === "REF" ? "Sample Pinless 2" : "Sample Pin 1";
    }
  }
  // A room must be sent before whatever names it.
  changes.splice(changes.indexOf(placed[0]), 0, ...changes.splice(count));
}
