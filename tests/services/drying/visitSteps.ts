// Short ways to work a visit's keypad and read what it shows.
import { visitsOf } from "@restoration/core/drying/visits";
import { currentStep, fieldsOf } from "@/services/drying/visitState";

export function enter(visit, ...figures) {
  for (const figure of figures) {
    for (const key of String(figure)) visit.type(key);
    visit.next();
  }
}
export const stepOf = (visit) => currentStep(visit.state.getState());
export const nameOf = (step) => step?.point?.name ?? step?.place;
export const textsOf = (visit) => fieldsOf(visit.state.getState(), stepOf(visit)).map(({ text }) => text);
export const valuesIn = ({ points, readings }) =>
  points.map(({ id }) => readings.filter(({ pointId }) => pointId === id).map(({ value }) => value));

/** One chamber with three points never read, and its visit at the first of them. */
export async function atFirstPoint(openPhone) {
  const phone = await openPhone({ points: 3, days: 0 });
  const visit = await phone.openVisit();
  visit.goTo((await phone.log()).points[0].id);
  return { phone, visit };
}

export const setClock = ({ clock }, time) => void (clock.aheadMs = Date.parse(`${time}-06:00`) - Date.now());
export const columnsIn = (log) =>
  visitsOf(log).map(({ day, readings }) => [day, ...readings.map(({ value }) => value)]);
