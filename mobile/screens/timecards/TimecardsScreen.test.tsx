import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, tap, type } from '@/testing/app';
import { phoneWithCrew, TODAY } from '@/testing/timecards';

const REJECTED = { status: 'rejected', reason: 'José left at noon' };

async function openWith(cards, project) {
  const phone = phoneWithCrew(project);
  cards.forEach(phone.publishCard);
  await phone.openOffline();
}

it('says on the tile that a card was rejected', async () => {
  await openWith([REJECTED]);

  expect(screen.getByRole('button', { name: 'Timecards, 1 rejected' })).toBeVisible();
});

it('shows the reason for a rejection', async () => {
  await openWith([REJECTED]);

  await tap(/^Timecards/, /1 person/);

  expect(screen.getByText('José left at noon')).toBeVisible();
});

it('lets the author correct a rejected card', async () => {
  await openWith([REJECTED]);
  await tap(/^Timecards/, /1 person/, 'Edit');

  await type('Regular hours', '4');
  await tap('Submit', 'Submit anyway');

  expect(await screen.findByRole('button', { name: /4 hours/ })).toHaveTextContent(/Submitted/);
});

it.each([
  ['a submitted card', { status: 'submitted' }, {}],
  ['someone else’s rejected card', { ...REJECTED, createdBy: randomUUID() }, {}],
  ['a draft on a closed project', { status: 'draft', round: 0 }, { status: 'closed' }],
])('opens %s read-only', async (_what, card, project) => {
  await openWith([card], project);

  await tap(/^Timecards/, /1 person/);

  expect(screen.getByText('8 regular')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Edit|Submit/ })).toBeNull();
});

it('offers no new card on a closed project', async () => {
  await openWith([{}], { status: 'closed' });

  await tap(/^Timecards/);

  expect(screen.queryByRole('button', { name: 'New' })).toBeNull();
});

describe('the labour chart', () => {
  beforeEach(async () => {
    await openWith([
      { crewSize: 3 },
      { date: TODAY, regHours: '6.5' },
      { status: 'void', reason: 'Entered twice' },
      { date: '2026-12-30', regHours: '4' },
    ]);
    await tap(/^Timecards/);
    await openTab('Labour');
  });

  it('adds up this week’s cards that are not void', () => {
    expect(screen.getByLabelText('Electrician: 30.5 hours')).toBeVisible();
  });

  it('draws an axis that reaches past the busiest day', async () => {
    const chart = screen.getByLabelText('Chart of hours by day and trade');

    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    expect(chart).toHaveTextContent(/32/);
  });

  it('goes back a week', async () => {
    await tap('Previous week');

    expect(screen.getByLabelText('Electrician: 4 hours')).toBeVisible();
  });
});
