import { expect, it } from 'vitest';
import { newEmployee, newMaterial, newTrade } from '../../../dev/fixtures/lists.ts';
import { costLinesOf, costsOf, formatCost } from './costs.ts';
import { labourLine, materialLine, unlistedLine } from './lines.ts';

const jose = newEmployee('José Peña');
const costs = (lines) => costsOf(costLinesOf(lines));

it('makes 582.50 of 8 h at 50, 2 h at 75 and 10 units at 3.25', () => {
  const labour = [
    labourLine(jose, newTrade('Electrician', { regularRate: '50', overtimeRate: '75' }), '8', '2'),
  ];
  const materials = [materialLine(newMaterial('Box', { unitPrice: '3.25' }), '10')];

  expect(costs({ labour, materials })).toMatchObject({
    labour: '550.00',
    material: '32.50',
    total: '582.50',
  });
});

it('makes 13.96 of 26 boxes at 53.70 per hundred', () => {
  const box = newMaterial('Box', { unitPrice: '53.70', per: 100 });

  expect(costs({ materials: [materialLine(box, '26')] }).total).toBe('13.96');
});

it('makes 50.00 of 1.5 hours at 33.33', () => {
  const helper = newTrade('Helper', { regularRate: '33.33' });

  expect(costs({ labour: [labourLine(jose, helper, '1.5')] }).total).toBe('50.00');
});

it('keeps equipment apart from material', () => {
  const lift = newMaterial('Lift', { unitPrice: '165', equipment: true });

  expect(costs({ materials: [materialLine(lift, '2')] })).toMatchObject({
    material: '0.00',
    equipment: '330.00',
  });
});

it('counts an unlisted line as unpriced', () => {
  expect(costs({ materials: [unlistedLine('Putty pads', '4')] }).unpricedLines).toBe(1);
});

it('takes zero as a price', () => {
  const supplied = newMaterial('Owner’s fixture', { unitPrice: '0' });

  expect(costs({ materials: [materialLine(supplied, '4')] }).unpricedLines).toBe(0);
});

it('needs no overtime rate where there is no overtime', () => {
  const helper = newTrade('Helper', { overtimeRate: null });

  expect(costs({ labour: [labourLine(jose, helper, '8', '0,0')] }).unpricedLines).toBe(0);
});

it.each([
  ['0.00', 0, '$0.00'],
  ['0.00', 1, 'unpriced'],
  ['32.50', 1, '$32.50 + unpriced'],
])('prints %s with %i unpriced lines as %s', (total, unpricedLines, printed) => {
  expect(formatCost(total, unpricedLines, 'USD')).toBe(printed);
});
