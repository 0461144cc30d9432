import type { Template } from './template.ts';

export const dailyReport: Template = {
  id: '6f1c1d0e-7a55-4d0b-9c3e-000000000001',
  version: 1,
  companyId: null,
  name: 'Daily report',
  category: 'daily',
  archived: false,
  fields: [
    { key: 'date', label: 'Date', kind: 'date', required: true, options: [] },
    {
      key: 'weather',
      label: 'Weather',
      kind: 'choice',
      required: false,
      options: ['Clear', 'Cloudy', 'Rain', 'Snow', 'High wind'],
    },
    { key: 'temperature', label: 'Temperature', kind: 'number', required: false, options: [] },
    { key: 'work', label: 'Work completed', kind: 'text', required: true, options: [] },
    { key: 'photos', label: 'Photos', kind: 'photo', required: false, options: [] },
  ],
};

/** Forms name the version that they were filled in on, so raise `version` with any change here. */
export const library: Template[] = [dailyReport];
