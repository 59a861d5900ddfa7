import { addDays } from '@/scoring/calendar';
import { flushPromises, getReading, launchApp, refreshAt, relaunchApp } from '@/test/builders/app';
import { buildBaselineSamples } from '@/test/builders/samples';
import { TODAY, TOMORROW, toMs, YESTERDAY } from '@/test/builders/time';

function getSettings({ controller }) {
  return controller.store.getState().settings;
}

describe('updateSettings', () => {
  test('a new target rescores today, and no earlier morning', async () => {
    const app = await launchApp();
    await app.controller.updateSettings({ sleepTargetMin: 420 });
    await flushPromises();

    expect(getReading(app).score).toBe(70);
    expect(getReading(app, YESTERDAY)).toMatchObject({ score: 62, sleepTargetMin: 480 });
  });

  test('two overlapping changes both survive a launch', async () => {
    const app = await launchApp();
    await Promise.all([
      app.controller.updateSettings({ sleepTargetMin: 420 }),
      app.controller.updateSettings({ notBefore: '06:15' }),
    ]);

    expect(getSettings(await relaunchApp(app))).toMatchObject({
      sleepTargetMin: 420,
      notBefore: '06:15',
    });
  });

  test.each([{ sleepTargetMin: 239 }, { sleepTargetMin: 721 }, { notBefore: '12:00' }])(
    'rejects %j',
    async (changes) => {
      const { controller } = await launchApp();
      await expect(controller.updateSettings(changes)).rejects.toThrow(Object.keys(changes)[0]);
    },
  );
});

describe('baseline reset', () => {
  async function launchAndReset(settings = {}) {
    const samples = buildBaselineSamples(40, { date: addDays(TODAY, 15) });
    const app = await launchApp({ samples, settings });
    await app.controller.resetBaseline();
    await flushPromises();
    return app;
  }

  test("is dated tomorrow, so today's score stays", async () => {
    const app = await launchAndReset();

    expect(getSettings(app).baselineResetAt).toBe(TOMORROW);
    expect(getReading(app).score).toBe(62);
  });

  test('pauses scores for 14 nights', async () => {
    const app = await launchAndReset();
    await refreshAt(app, toMs('08:00', addDays(TODAY, 15)));

    const scores = app.controller.store.getState().mornings.map(({ reading }) => reading.score);
    expect(scores.slice(-16)).toEqual([62, ...Array(14).fill(null), 62]);
  });

  test('undo scores the paused mornings', async () => {
    const app = await launchAndReset();
    await refreshAt(app, toMs('08:00', addDays(TODAY, 3)));
    await app.controller.undoBaselineReset();
    await flushPromises();

    expect(getReading(app, TOMORROW)).toMatchObject({ score: 62, baselineResetAt: null });
  });

  test('undo restores an earlier reset date, also after a launch', async () => {
    const app = await relaunchApp(await launchAndReset({ baselineResetAt: '2026-01-01' }));
    await app.controller.undoBaselineReset();

    expect(getSettings(app)).toMatchObject({
      baselineResetAt: '2026-01-01',
      baselineResetUndo: null,
    });
  });

  test('undo works after two resets on one day', async () => {
    const app = await launchAndReset();
    await app.controller.resetBaseline();
    await app.controller.undoBaselineReset();

    expect(getSettings(app).baselineResetAt).toBeNull();
  });
});
