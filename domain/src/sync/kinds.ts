/** Every kind of thing that a company stores. */
export const kinds = [
  'project',
  'person',
  'template',
  'trade',
  'employee',
  'material',
  'supplier',
  'approvalRoute',
  'form',
  'approval',
  'signature',
  'timecard',
  'ticket',
  'changeOrder',
  'materialRequest',
  'purchaseOrder',
  'receipt',
  'history',
] as const;

export type Kind = (typeof kinds)[number];
