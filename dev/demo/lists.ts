import { randomUUID } from 'node:crypto';
import type { Material, Trade } from '@triplicate/domain/lists/entries';
import type { TestCompany } from '../fixtures/company.ts';
import { newEmployee, newMaterial, newTrade } from '../fixtures/lists.ts';

const JOURNEYMEN = [
  'José Peña',
  'Siobhán O’Neill',
  'Marcus Bell',
  'Irina Volkova',
  'Andre Fontaine',
  'Grace Okafor',
  'Tom Lindqvist',
];
const APPRENTICES = ['Thị Hương Nguyễn', 'Alex Kim', 'Luis Ortega', 'Kayla Brandt'];

export async function seedLists(company: TestCompany, schoolId: string) {
  const trades = {
    foreman: newTrade('Foreman', { regularRate: '108', overtimeRate: '149' }),
    journeyman: newTrade('Journeyman electrician', { regularRate: '94.5', overtimeRate: '131' }),
    apprentice: newTrade('Apprentice', { regularRate: '58', overtimeRate: '81.5' }),
  };

  const employees = [
    newEmployee('Dana Reyes', { tradeId: trades.foreman.id }),
    ...JOURNEYMEN.map((name) => newEmployee(name, { tradeId: trades.journeyman.id })),
    ...APPRENTICES.map((name) => newEmployee(name, { tradeId: trades.apprentice.id })),
  ].map((employee, index) => ({ ...employee, number: String(4 + index * 3).padStart(3, '0') }));

  const materials = {
    conduit: newMaterial('EMT conduit, 1"', {
      code: '00418',
      unit: 'ft',
      unitPrice: '142.6',
      per: 100,
    }),
    coupling: newMaterial('EMT coupling, 1"', { code: '00431', unitPrice: '96', per: 100 }),
    wire: newMaterial('THHN #10 stranded, red', {
      code: '01135',
      unit: 'ft',
      unitPrice: '294',
      per: 1000,
    }),
    cable: newMaterial('MC cable, 12/2, hospital grade', {
      code: '01410',
      unit: 'ft',
      unitPrice: '1180',
      per: 1000,
    }),
    box: newMaterial('Square box, 4-11/16"', { code: '02245', unitPrice: '4.85' }),
    receptacle: newMaterial('Receptacle, 20 A, hospital grade', {
      code: '02610',
      unitPrice: '12.4',
    }),
    breaker: newMaterial('Breaker, 30 A, two pole', { code: '03022', unitPrice: '31.75' }),
    light: newMaterial('LED troffer, 2 × 4', { code: '06100', unitPrice: '118' }),
    lift: newMaterial('Scissor lift, 19 ft', {
      code: 'EQ-01',
      unit: 'day',
      unitPrice: '165',
      equipment: true,
    }),
    drill: newMaterial('Core drill', {
      code: 'EQ-02',
      unit: 'day',
      unitPrice: '90',
      equipment: true,
    }),
  };

  function atSchool<Entry extends Trade | Material>(entry: Entry, prices: Partial<Entry>): Entry {
    return { ...entry, ...prices, id: randomUUID(), projectId: schoolId, overridesId: entry.id };
  }

  // A public job pays prevailing wages.
  const schoolTrades = [
    atSchool(trades.journeyman, { regularRate: '102', overtimeRate: '142.5' }),
    atSchool(trades.apprentice, { regularRate: '64', overtimeRate: '89' }),
  ];

  await company.addLists({
    trades: [...Object.values(trades), ...schoolTrades],
    employees,
    materials: [...Object.values(materials), atSchool(materials.breaker, { unitPrice: '28.4' })],
  });
  return { trades, schoolTrades, employees, materials };
}
