import type { Edit, FieldsOf } from "@restoration/core/records/entities";
import type { CompanyEditContext } from "../editContext";

export const changeCompany = ({ company }: CompanyEditContext, fields: FieldsOf<"company">): Edit[] => [
  { entity: "company", id: company.id, fields },
];
