import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { captionText, emailAddress, nameText, notesText } from "./fields";
import { dayRuleWording, equipmentDayRule } from "./equipmentRules";
import { lengthUnit, moistureScale, tempUnit } from "./measures";
import { sizingFactors } from "./sizingFactors";

export const companyEntity = defineEntity({
  name: "company",
  noun: "company",
  writable: {
    name: nameText.min(1, "Enter the company's name"),
    phone: nameText,
    email: nameText
      .toLowerCase()
      .refine((email) => !email || emailAddress.safeParse(email).success, "Enter an e-mail address"),
    address: captionText,
    tempUnit,
    lengthUnit,
    moistureScale,
    /** The forms' wording. Where it is empty, the starter text is used. */
    authorizationWording: notesText,
    certificateWording: notesText,
    earlyRemovalWording: notesText,
    equipmentDayRule,
    /** Null for the defaults. */
    sizingFactors: sizingFactors.nullable(),
  },
  defaults: {
    phone: "",
    email: "",
    address: "",
    tempUnit: "C",
    lengthUnit: "m",
    moistureScale: "WME",
    authorizationWording: "",
    certificateWording: "",
    earlyRemovalWording: "",
    equipmentDayRule: "periods",
    sizingFactors: null,
    logoUrl: null,
    logoLost: false,
    freeUnlockUsed: false,
  },
  owned: {
    logoUrl: z.string().nullable(),
    /** The server's disk lacks the logo, so an owner's phone that has it sends it again. */
    logoLost: z.boolean(),
    freeUnlockUsed: z.boolean(),
  },
  writtenBy: "owner",
  passesLock: () => true,
  file: { kind: "logo", extension: "png", keyField: "logoUrl" },
  wording: {
    name: "Name",
    phone: "Phone",
    email: "E-mail",
    address: "Address",
    tempUnit: "Temperature unit",
    lengthUnit: "Length unit",
    moistureScale: "Moisture scale",
    authorizationWording: "Work authorization",
    certificateWording: "Certificate of completion",
    earlyRemovalWording: "Early removal",
    equipmentDayRule: dayRuleWording,
    sizingFactors: ["Sizing factors", () => "the company's own"],
  },
});

export type Company = z.infer<typeof companyEntity.record>;
