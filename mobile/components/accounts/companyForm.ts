// The one company form, which Company Setup and Settings share.
import { zodResolver } from "@hookform/resolvers/zod";
import { companyEntity } from "@restoration/core/records/company";
import { useForm } from "react-hook-form";
import type { z } from "zod";

const schema = companyEntity.fields;

export type CompanyValues = z.infer<typeof schema>;

export const useCompanyForm = (defaultValues: CompanyValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });

export const newCompanyValues = (email: string): CompanyValues => ({
  ...schema.parse({ ...companyEntity.defaults, name: "-" }),
  name: "",
  email,
});
