import { createScheduler } from './scheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it('tries five times with growing pauses, then every five minutes', async () => {
  const seconds = [];
  const scheduler = createScheduler(async () => {
    seconds.push(Date.now() / 1000);
    return 'failed';
  });

  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(400_000);

  expect(seconds).toEqual([0, 2, 6, 14, 30, 330]);
});

it('runs once more for all that asked during a sync', async () => {
  const sync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 1000, 'done')));
  const scheduler = createScheduler(sync);
  scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(500);

  scheduler.syncNow();
  scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(sync).toHaveBeenCalledTimes(2);
});
