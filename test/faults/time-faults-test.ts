import { pairs } from 'd3-array';

import { addDays, listDates } from '@/scoring/calendar';
import { getReading, launchApp, loadReadings, refreshAt, relaunchApp } from '@/test/builders/app';
import { buildBaselineSamples } from '@/test/builders/samples';
import { TODAY, TOMORROW, toMs, YESTERDAY } from '@/test/builders/time';

describe('after 200 days unopened', () => {
  const returnDate = addDays(TODAY, 200);

  async function returnToApp() {
    const app = await launchApp({ samples: buildBaselineSamples(230, { date: returnDate }) });
    const oldReadings = await loadReadings(app);
    app.device.clock.nowMs = toMs('08:00', returnDate);
    return { ...(await relaunchApp(app)), oldReadings };
  }

  test('today has a score at once', async () => {
    expect(getReading(await returnToApp(), returnDate).score).toBe(62);
  });

  test('the old readings are unchanged, and 90 new ones follow them', async () => {
    const app = await returnToApp();
    const readings = await loadReadings(app);

    expect(readings.slice(0, 90)).toEqual(app.oldReadings);
    expect(readings.slice(90).map(({ date }) => date)).toEqual(listDates(returnDate, 90));
  });
});

describe('a clock that is set back', () => {
  test.each([1, 3, 400])('by %i days loses no score', async (dayCount) => {
    const app = await launchApp();
    const scores = (await loadReadings(app)).filter(({ state }) => state === 'scored');
    await refreshAt(app, toMs('08:00', addDays(TODAY, -dayCount)));

    expect(app.controller.store.getState().refreshFailure).toBeNull();
    expect(await loadReadings(app)).toEqual(expect.arrayContaining(scores));
  });

  test('to before noon does not unfreeze a score', async () => {
    const app = await launchApp({ nowMs: toMs('13:00') });
    await refreshAt(app, toMs('03:00'));

    expect(getReading(app)).toMatchObject({ score: 62, isFrozen: true });
  });

  test('and then corrected shows the same history', async () => {
    const app = await launchApp({ nowMs: toMs('13:00') });
    const { mornings } = app.controller.store.getState();
    await refreshAt(app, toMs('13:00', addDays(TODAY, -3)));
    await refreshAt(app, toMs('13:00'));

    expect(app.controller.store.getState().mornings).toEqual(mornings);
  });
});

describe('a flight across the date line', () => {
  async function flyBetween(origin, destination, departure, arrival) {
    const app = await launchApp({ timeZone: origin, nowMs: Date.parse(departure) });
    const before = app.controller.store.getState().mornings;
    app.device.clock.setTimeZone(destination);
    await refreshAt(app, Date.parse(arrival));
    return { ...app, before, state: app.controller.store.getState() };
  }

  test('to the east repeats a date, and keeps the later reading', async () => {
    const { before, state } = await flyBetween(
      'Pacific/Auckland',
      'Pacific/Honolulu',
      `${TODAY}T13:00+13:00`,
      `${YESTERDAY}T23:00-10:00`,
    );
    expect(state.today).toBe(YESTERDAY);
    expect(state.mornings.slice(-90)).toEqual(before);
  });

  test('to the west skips a date, and no two windows overlap', async () => {
    const { state } = await flyBetween(
      'Pacific/Honolulu',
      'Pacific/Auckland',
      `${TODAY}T13:00-10:00`,
      `${addDays(TOMORROW, 1)}T08:00+13:00`,
    );
    const windows = state.mornings.map(({ night }) => night.window);

    expect(windows).toHaveLength(90);
    expect(pairs(windows).filter(([first, second]) => second.start < first.end)).toEqual([]);
  });
});
