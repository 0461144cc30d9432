import * as z from 'zod';

export const modulesSchema = z.object({ pm: z.boolean(), procurement: z.boolean() });
export type Modules = z.infer<typeof modulesSchema>;

export const companySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  address: z.string(),
  logoKey: z.uuid().nullable(),
  timeZone: z.string(),
  currency: z.string(),
  /** 0 is Sunday. */
  weekStartsOn: z.int().min(0).max(6),
  modules: modulesSchema,
});
export type Company = z.infer<typeof companySchema>;
