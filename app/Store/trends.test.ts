import { addDays } from '@Domain/dates';
import { createDailyOccurrences } from '@Test/support/factories';
import { createHistory, type RoutineHistory } from '@Test/support/histories';
import { createTestRuntime } from '@Test/support/testRuntime';
import type { PeriodKind } from '@Types/insights';

import { loadRoutineTrend } from './trends';

const WORKDAYS = { weekdays: [1, 2, 3, 4, 5] };

async function loadTrend(
  { routine, occurrences }: RoutineHistory,
  today: string,
  kind: PeriodKind = 'week',
  offset = 0,
) {
  const { database } = await createTestRuntime({ routines: [routine], occurrences });
  return database.read((reader) => loadRoutineTrend(reader, routine, kind, today, offset));
}

async function loadLabel(...parameters: Parameters<typeof loadTrend>) {
  return (await loadTrend(...parameters)).label;
}

describe('Taking root', () => {
  it('holds for three finished weeks at exactly 80%', async () => {
    const history = createHistory('xxxx... xxxx... xxxx...', WORKDAYS);
    expect(await loadLabel(history, '2027-03-22')).toBe('takingRoot');
  });

  it('does not hold when one of the weeks is at 75%', async () => {
    const history = createHistory('xxxr... xxxxx.. xxxxx..', WORKDAYS);
    expect(await loadLabel(history, '2027-03-22')).toBe('steady');
  });

  it('does not count a week on its own Sunday', async () => {
    expect(await loadLabel(createHistory('x'.repeat(21)), '2027-03-21')).toBe('steady');
  });

  it('holds after a miss while the period has under 3 samples', async () => {
    const history = createHistory(`${'x'.repeat(21)} x.`);
    expect(await loadLabel(history, '2027-03-24')).toBe('takingRoot');
  });

  it('ends when the period has 3 samples and is under 80%', async () => {
    const history = createHistory(`${'x'.repeat(21)} x.x`);
    expect(await loadLabel(history, '2027-03-24')).toBe('slipping');
  });

  it('skips a week that is all rested', async () => {
    const history = createHistory('xxxxxxx xxxxxxx rrrrrrr xxxxxxx');
    expect(await loadLabel(history, '2027-03-29')).toBe('takingRoot');
  });

  it('looks back over a long pause', async () => {
    const schedule = { repeatType: 'daily' as const, weekdays: [] };
    const history = createHistory('x'.repeat(14), {
      previousSchedules: [
        { ...schedule, endDate: '2027-03-14', active: true },
        { ...schedule, endDate: '2028-02-27', active: false },
      ],
    });
    history.occurrences.push(
      ...createDailyOccurrences(history.routine, '2028-02-28', '2028-03-05'),
    );
    expect(await loadLabel(history, '2028-03-06')).toBe('takingRoot');
  });

  it('labels an earlier period by the weeks up to its end', async () => {
    const history = createHistory('x'.repeat(21));
    expect(await loadLabel(history, '2027-04-07', 'week', -3)).toBe('takingRoot');
  });
});

describe('Slipping', () => {
  /** 7 of 10 in March, then `aprilPattern`. */
  function createTwoMonths(aprilPattern: string): RoutineHistory {
    return createHistory(`xxxxxxx... ${aprilPattern}`, { createdAt: '2027-03-22' });
  }

  it('holds for a drop of exactly 20 points, from 70% to 50%', async () => {
    const trend = await loadTrend(createTwoMonths('xx..'), '2027-04-05', 'month');
    expect(trend).toMatchObject({ label: 'slipping', rate: 0.5, previousRate: 0.7 });
  });

  it('does not hold for a drop of 17 points', async () => {
    const history = createTwoMonths('xxxxxxxx.......');
    expect(await loadLabel(history, '2027-04-16', 'month')).toBe('steady');
  });

  it('needs 3 samples while the period lasts', async () => {
    const trend = await loadTrend(createTwoMonths('..'), '2027-04-03', 'month');
    expect(trend).toMatchObject({ label: 'steady', hasSufficientSamples: false });
  });

  it('needs only 1 sample once the period has ended', async () => {
    const history = createHistory('x', { weekdays: [1] });
    expect(await loadLabel(history, '2027-03-15', 'week', -1)).toBe('slipping');
  });
});

it("leaves today's pending occurrence out of the rate", async () => {
  expect(await loadTrend(createHistory('xx'), '2027-03-03')).toMatchObject({ rate: 1 });
});

it('is Steady, with no previous rate, for a routine created mid-period', async () => {
  const createdAt = '2027-03-10';
  const trend = await loadTrend(createHistory('x..', { createdAt }), addDays(createdAt, 3));
  expect(trend).toMatchObject({ label: 'steady', rate: 1 / 3, previousRate: null });
});
