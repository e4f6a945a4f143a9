// The forms' starter text, used until the owner writes the company's own. None of it calls anything dry: only the log may.
import type { Company } from "../records/company";

export const starterWording = {
  authorizationWording: [
    "I own this property, or may act for its owner. I allow the company named above to enter it and do the work " +
      "needed to limit the water damage and dry it. That may include taking out water, removing materials that " +
      "cannot be dried, and running drying equipment on the property's power.",
    "I will leave the equipment running, and call the company if it stops or has to be moved.",
    "The company may share its readings, photos and invoice with my insurer, and I ask my insurer to pay the " +
      "company directly. Payment is due within 30 days of the invoice. I owe my deductible, and whatever else my " +
      "insurer does not pay.",
    "I have read this form, and am entitled to a copy of it.",
  ].join("\n\n"),
  certificateWording: [
    "The company named above has finished the work that I authorized at this property. I have been shown the " +
      "readings on this form, and have had the chance to look at the work and ask questions.",
    "Repairs and rebuilding are not part of this work, unless we have agreed on them separately.",
  ].join("\n\n"),
  earlyRemovalWording: [
    "I have asked the company named above to take out its equipment before drying is finished. I have been shown " +
      "the readings on this form.",
    "I understand that materials left wet can be damaged further or grow mold, and that further drying is now up " +
      "to me. I still owe payment for the work done so far.",
  ].join("\n\n"),
};

export type WordingName = keyof typeof starterWording;

/** For the company's eyes. It is never part of a form. */
export const starterAdvice =
  "The starter text is not legal advice, and the law differs from place to place. Have it checked before you rely on it.";

export const wordingOf = (company: Pick<Company, WordingName>, name: WordingName) =>
  company[name] || starterWording[name];
