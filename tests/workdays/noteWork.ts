// Notes, for the report and internal.
import { addNote, changeNote, withdrawNote } from "@/services/jobs/noteEdits";
import { hour, instant } from "./Technician";

const markOf = (isInternal) => (isInternal ? "internal" : null);
const remark = (world) => `Remark ${++world.remarks}`;

const changing = (work) => async (world, who) => {
  const note = world.dice.pick(world.site.notes.filter(who.knowsAllOf));
  if (!note) return false;
  const record = (await who.look()).log.activities.find(({ text }) => text === note.text);
  await who.save((context) => work(world, note, context, record));
  who.touch(note);
};

export const noteWork = {
  writeNote: {
    weight: 2,
    needsNoDate: true,
    async work(world, who) {
      const { dice, time, site } = world;
      const picked = !who.isAdrift && dice.chance(0.3) ? [time.onTheMinute() - 5 * hour] : [];
      const note = { at: picked[0] ?? time.now(), text: remark(world), isInternal: dice.chance(0.4) };
      const details = { at: instant(picked[0] ?? who.now()), mark: markOf(note.isInternal) };
      await who.save((context) => addNote(context, note.text, details), ...picked);
      site.notes.push(note);
      who.touch(note);
    },
  },
  editNote: {
    weight: 0.7,
    work: changing((world, note, context, record) =>
      changeNote(context, record, { text: (note.text = remark(world)) }),
    ),
  },
  switchNote: {
    weight: 0.7,
    work: changing((_, note, context, record) =>
      changeNote(context, record, { mark: markOf((note.isInternal = !note.isInternal)) }),
    ),
  },
  withdrawNote: {
    weight: 0.4,
    work: changing(({ site }, note, context, record) => {
      site.notes.splice(site.notes.indexOf(note), 1);
      return withdrawNote(context, record);
    }),
  },
};
