import * as z from 'zod';

export const listKinds = ['employees', 'trades', 'materials'] as const;
export const listKindSchema = z.enum(listKinds, 'Choose employees, trades or materials.');
export type ListKind = z.infer<typeof listKindSchema>;

export const listWords: Record<ListKind, { title: string; singular: string }> = {
  employees: { title: 'Employees', singular: 'employee' },
  trades: { title: 'Trades', singular: 'trade' },
  materials: { title: 'Materials', singular: 'material' },
};
