// The whole description of one kind of synced record. Saving, judging, merging, the job's log and the Sync screen's
// words all follow from it.
import { z } from "zod";
import type { EquipmentDayRule } from "./equipmentRules";
import { instant, recordId } from "./fields";
import type { LengthUnit, MoistureScale, TempUnit } from "./measures";

export type Fields = Record<string, unknown>;

/** Another record, typed by its description. */
export type Lookup = <Found>(kind: { name: string; record: z.ZodType<Found> }, id: string | null) => Found | undefined;

export interface WordingContext {
  tempUnit: TempUnit;
  lengthUnit: LengthUnit;
  timeZone: string;
  lookup: Lookup;
  titleOf(id: string | null): string | undefined;
}

interface FieldProblem {
  field: string;
  message: string;
}

/** A label alone shows the value as it is, a link by its record's title, and a time in the job's zone. */
type Wording<Value, Stored> =
  | string
  | readonly [label: string, show: (value: NonNullable<Value>, context: WordingContext, record: Stored) => string];

type ByField<Stored, Value> = { readonly [Field in keyof Stored]?: Value };
type FieldName<Stored> = keyof Stored & string;

interface Rules<Stored, Written> {
  /** What a user calls one. */
  noun: string;
  /** Where adding an s is wrong. */
  plural?: string;
  /** Its word in a count of what a deletion takes, where that is not the noun. Null leaves it out. */
  countedAs?(record: Stored): string | null;
  /** Any member, when left out. */
  writtenBy?: "owner" | "server";
  /**
   * The kinds that these fields name, nearest first. The first that is set is the parent, whose deletion hides this
   * record. A kind with none belongs to the company and to no job.
   */
  parents?: ByField<Stored, string>;
  /** Other records that it names. Once one is deleted, the job's log reads the field as null. */
  links?: ByField<Stored, string>;
  /**
   * A stamped time comes from the phone's clock, is corrected with it, and cannot lie ahead, as `either` can. A time is
   * never moved if it is picked: here, for always, or in its edit's `picked`.
   */
  times?: ByField<Stored, "stamped" | "picked" | "either">;
  /** When two people write one of these unaware of each other, the text that loses is kept in Activity. */
  freeText?: readonly FieldName<Stored>[];
  /** The times in which an edit tells again what the record holds. If it had not seen them, the earlier stands. */
  toldTwice?(held: Stored, fields: Partial<Written>): readonly FieldName<Stored>[];
  /** What devices still receive of a deleted one, besides its place. Never anything that a person typed. */
  inTombstone?: readonly FieldName<Stored>[];
  /** Once one of these has a value, it keeps it. */
  fixed?: readonly FieldName<Stored>[];
  /** Why one cannot be deleted by itself. It still goes with its job. */
  neverDeleted?: string;
  /** Marks a place. Work that is moved joins the new job's own if they agree in these, and otherwise brings it along. */
  samePlace?: readonly FieldName<Stored>[];
  /** A new one that would be untrue of any other job, and so cannot be moved. */
  staysInJob?(fields: Partial<Written>): boolean;
  /** The field that the server fills with the user who made it. */
  author?: FieldName<Stored>;
  /** Its bytes travel apart from it. The server sets `keyField` once it has them. */
  file?: { kind: FileKind; extension: string; keyField: FieldName<Stored> };
  /** The photos that its own section of the report prints large. They are not repeated among the job's photos. */
  printsLarge?(record: Stored): readonly (string | null)[];
  /** What a new record takes from the company for the fields that it leaves out. */
  fromCompany?(company: CompanyDefaults): Partial<Written>;
  /** Fields worked out again after each edit. */
  derive?(record: Stored): Partial<Stored>;
  /** The rules that span fields or records, checked on the record as it stands after an edit. */
  problem?(record: Stored, lookup: Lookup): FieldProblem | null;
  /** Edits that stay possible while the job is locked. */
  passesLock?(fields: Partial<Written> & { deletedAt?: string | null }): boolean;
  /** What tells one from the others of its kind: "North wall". */
  title?(record: Stored, context: WordingContext): string | undefined;
  /** The fields that a description of a change tells, in order. */
  wording?: { readonly [Field in keyof Stored]?: Wording<Stored[Field], Stored> };
}

export const fileKinds = ["photo", "logo", "report"] as const;
type FileKind = (typeof fileKinds)[number];

/** What new records may take from the company. It is stated here because the company is itself described by this file. */
interface CompanyDefaults {
  moistureScale: MoistureScale;
  equipmentDayRule: EquipmentDayRule;
}

const shared = {
  id: recordId,
  companyId: recordId,
  createdAt: instant,
  updatedAt: instant,
  deletedAt: instant.nullable(),
};

type Shaped<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;
type StoredOf<Writable extends z.ZodRawShape, Owned extends z.ZodRawShape> = Shaped<typeof shared & Writable & Owned>;

interface Definition<Name, List, Writable extends z.ZodRawShape, Owned extends z.ZodRawShape> extends Rules<
  NoInfer<StoredOf<Writable, Owned>>,
  NoInfer<Shaped<Writable>>
> {
  name: Name;
  /** What a device may write. */
  writable: Writable;
  /** What the server alone writes. A `jobId` here is the parent's. */
  owned: Owned;
  /**
   * For a new record that leaves a field out, and for a row stored before the field existed. Stored rows are never
   * rewritten, so a field added to a released kind must have one. A writable field with none is required.
   */
  defaults: NoInfer<Partial<Shaped<Writable & Owned>>>;
  /** Its list in the job's log, and the time that orders it. */
  list?: { name: List; by: NoInfer<FieldName<StoredOf<Writable, Owned>>> };
}

/** A description as the code that serves every kind reads it. */
export interface Kind extends Rules<Fields, Fields> {
  name: string;
  defaults: Fields;
  list?: { name: string; by: string };
  fields: z.ZodObject;
  edit: z.ZodObject;
  record: z.ZodObject;
}

export function defineEntity<
  const Name extends string,
  Writable extends z.ZodRawShape,
  Owned extends z.ZodRawShape,
  const List extends string = never,
>({ name, writable, owned, defaults, list, ...rules }: Definition<Name, List, Writable, Owned>) {
  return {
    ...(rules as Rules<Fields, Fields>),
    name,
    defaults,
    list: list as { name: List; by: string } | undefined,
    fields: z.object(writable),
    /** One change's fields. Parsing drops whatever a device may not write. */
    edit: z.object({ ...writable, deletedAt: shared.deletedAt }).partial(),
    record: z.object({ entity: z.literal(name), ...shared, ...writable, ...owned }),
  };
}

/** For `passesLock`. */
export const touchesOnly = (fields: object, ...names: string[]) =>
  Object.keys(fields).every((name) => names.includes(name));
