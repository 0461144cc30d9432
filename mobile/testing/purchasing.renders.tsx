import * as lineCardModule from '@/components/LineCard';
import { orderLine } from '../../dev/fixtures/purchasing.ts';
import { type } from './app';
import { startReceiving } from './purchasing';
import { report } from './renders';

const LineCard = jest.spyOn(lineCardModule, 'LineCard');

it('counts the lines that a keystroke renders', async () => {
  await startReceiving(
    Array.from({ length: 200 }, (_, index) => orderLine({ name: `Part ${index + 1}` })),
  );
  await type('Received now on line 7', '1');
  LineCard.mockClear();

  await type('Received now on line 2', '6');

  const rendered = new Set(LineCard.mock.calls.map(([{ title }]) => title));
  expect(rendered).toContain('Part 2');
  report({
    name: 'A keystroke on a 200-line receipt re-renders',
    value: rendered.size,
    unit: 'lines',
    atMost: 1,
  });
});
