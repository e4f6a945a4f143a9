// A form's lists, which are stored as text: a line for each row, and a tab between its two cells.
export type FormRow = [label: string, value: string];

const oneLine = (text: string) => text.trim().replace(/\s*[\t\r\n]\s*/g, ", ");

/** Rows with no value are left out. */
export const joinRows = (rows: readonly FormRow[]) =>
  rows.flatMap((row) => (row[1] ? row.map(oneLine).join("\t") : [])).join("\n");

export const splitRows = (text: string) =>
  text.split("\n").flatMap((line): FormRow[] => {
    const [label = "", value = ""] = line.split("\t");
    return line ? [[label, value]] : [];
  });
