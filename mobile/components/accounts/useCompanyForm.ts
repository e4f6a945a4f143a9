// The one company form, which Company Setup and Settings share.
import { zodResolver } from "@hookform/resolvers/zod";
import { changedFields } from "@restoration/core/records/changedFields";
import { companyEntity } from "@restoration/core/records/company";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { Bytes } from "@/services/uploads/ports";

// The logo's bytes stay out of the form, which copies and compares its values; the flag makes them count as unsaved.
const schema = companyEntity.fields.omit({ sizingFactors: true }).extend({ logoChanged: z.boolean() });

export type CompanyValues = z.infer<typeof schema>;
type Details = Omit<CompanyValues, "logoChanged">;

export function useCompanyForm(start: Partial<Details>) {
  const [defaultValues] = useState<Partial<CompanyValues>>(() => ({
    ...companyEntity.defaults,
    ...start,
    logoChanged: false,
  }));
  const form = useForm<CompanyValues>({ resolver: zodResolver(schema), defaultValues });
  const [logo, setLogo] = useState<Bytes | null>();

  return {
    form,
    /** A new logo, null to remove it, or undefined to leave it. */
    logo,
    chooseLogo: (chosen: Bytes | null) => {
      setLogo(chosen);
      form.setValue("logoChanged", true, { shouldDirty: true });
    },
    /** Only these are saved, so that what another device changed meanwhile is not overwritten. */
    editedIn: ({ logoChanged: _flag, ...details }: CompanyValues) => changedFields<Details>(defaultValues, details),
  };
}

export type CompanyForm = ReturnType<typeof useCompanyForm>;
