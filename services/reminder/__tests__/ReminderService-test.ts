import { addDays, listDates, toLocalDate } from '@/scoring/calendar';
import {
  buildDevice,
  launchApp,
  launchOnDevice,
  refreshAt,
  relaunchApp,
} from '@/test/builders/app';
import { buildHistorySamples } from '@/test/builders/samples';
import { TODAY, TOMORROW, toMs, YESTERDAY } from '@/test/builders/time';

import { REMINDER_MESSAGES } from '../ReminderService';

const INVITATION = { title: 'Good morning', timeMs: toMs('07:30') };

/** The wearer usually wakes at 07:00, and closed the app yesterday evening. */
async function launchYesterday(options = {}) {
  const device = await buildDevice({ nowMs: toMs('20:00', YESTERDAY), ...options });
  device.notifier.permission = 'granted';
  const app = await launchOnDevice(device);
  device.appLifecycle.setInForeground(false);
  return app;
}

/** Returns the delivered and the pending notifications of `date`. */
function listReminders({ device: { notifier } }, date = TODAY) {
  return [...notifier.getDelivered(), ...notifier.getPending()].filter(
    ({ timeMs }) => toLocalDate(timeMs, 0) === date,
  );
}

describe('the invitation', () => {
  test('is scheduled ahead, so it arrives without a background run', async () => {
    const app = await launchYesterday();

    expect(listReminders(app)).toMatchObject([INVITATION]);
    expect(listReminders(app, TOMORROW)).toHaveLength(1);
  });

  test('follows a later "Not before"', async () => {
    const app = await launchYesterday({ settings: { notBefore: '09:00' } });
    expect(listReminders(app)).toMatchObject([{ timeMs: toMs('09:30') }]);
  });

  test('moves to the new time zone with the next refresh', async () => {
    const app = await launchYesterday();
    app.device.clock.setTimeZone('Europe/Berlin');
    await app.controller.requestRefresh();

    expect(listReminders(app)).toMatchObject([{ timeMs: toMs('06:30') }]);
  });

  test('is scheduled by the next refresh if scheduling failed', async () => {
    const app = await launchYesterday();
    jest.spyOn(app.device.notifier, 'scheduleAt').mockRejectedValueOnce(new Error('Refused'));
    await expect(app.controller.markScoreSeen(TOMORROW)).rejects.toThrow('Refused');
    await app.controller.requestRefresh();

    expect(listReminders(app)).toMatchObject([INVITATION]);
  });
});

describe('a background refresh', () => {
  test('with a score replaces the invitation', async () => {
    const app = await launchYesterday();
    await refreshAt(app, toMs('07:10'));

    expect(listReminders(app)).toMatchObject([
      { title: 'Your score is ready', timeMs: toMs('07:10') },
    ]);
  });

  test('with an early score waits for the usual wake time', async () => {
    const app = await launchYesterday({ samples: buildHistorySamples({ wakeTime: '05:00' }) });
    await refreshAt(app, toMs('05:10'));

    expect(listReminders(app)).toMatchObject([
      { title: 'Your score is ready', timeMs: toMs('07:00') },
    ]);
  });

  test('without a score keeps the invitation', async () => {
    const app = await launchYesterday({ samples: buildHistorySamples({ sleepMin: 0 }) });
    await refreshAt(app, toMs('07:10'));

    expect(listReminders(app)).toMatchObject([INVITATION]);
  });

  test('on a locked phone keeps the invitation', async () => {
    const app = await launchYesterday();
    app.device.healthSource.readBehavior = 'locked';
    await refreshAt(app, toMs('07:10'));

    expect(listReminders(app)).toMatchObject([INVITATION]);
  });

  test('after the invitation was delivered adds no second reminder', async () => {
    const app = await launchYesterday();
    await refreshAt(app, toMs('09:00'));

    expect(listReminders(app)).toMatchObject([INVITATION]);
  });

  test('that is repeated in a new process adds no second reminder', async () => {
    const app = await launchYesterday();
    await refreshAt(app, toMs('07:10'));
    app.device.clock.nowMs = toMs('07:20');

    expect(listReminders(await relaunchApp(app))).toHaveLength(1);
  });

  test('that failed just after delivering adds no second reminder', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const app = await launchYesterday();
    const { notifier } = app.device;
    const scheduleAt = notifier.scheduleAt.bind(notifier);
    jest
      .spyOn(notifier, 'scheduleAt')
      .mockImplementationOnce(scheduleAt)
      .mockRejectedValueOnce(new Error('Refused'));
    await refreshAt(app, toMs('07:10'));
    await refreshAt(app, toMs('07:20'));

    expect(listReminders(app)).toHaveLength(1);
  });
});

describe('a seen score', () => {
  async function launchAndSeeScore() {
    const app = await launchYesterday();
    app.device.clock.nowMs = toMs('07:10');
    app.device.appLifecycle.setInForeground(true);
    await app.controller.requestRefresh();
    await app.controller.markScoreSeen(TODAY);
    app.device.appLifecycle.setInForeground(false);
    return app;
  }

  test("cancels that morning's reminder only", async () => {
    const app = await launchAndSeeScore();

    expect(listReminders(app)).toEqual([]);
    expect(listReminders(app, TOMORROW)).toHaveLength(1);
  });

  test('gets no reminder from a later background refresh', async () => {
    const app = await launchAndSeeScore();
    await refreshAt(app, toMs('07:20'));

    expect(listReminders(app)).toEqual([]);
  });

  test('stays seen after the wearer looks at earlier mornings', async () => {
    const app = await launchAndSeeScore();
    for (const date of listDates(addDays(TODAY, -2), 5)) await app.controller.markScoreSeen(date);

    expect(listReminders(app)).toEqual([]);
  });
});

describe('the switch', () => {
  test('asks for permission and schedules when it is turned on', async () => {
    const app = await launchApp({ settings: { isReminderEnabled: false } });
    await app.controller.setReminderEnabled(true);

    expect(listReminders(app, TOMORROW)).toHaveLength(1);
  });

  test('cancels every reminder when it is turned off', async () => {
    const { device, controller } = await launchYesterday();
    await controller.setReminderEnabled(false);

    expect(device.notifier.getPending()).toEqual([]);
  });

  test('schedules nothing if permission is refused, and refreshes still work', async () => {
    const { device, controller } = await launchApp();
    device.notifier.promptAnswer = 'denied';
    await controller.setReminderEnabled(true);
    await controller.requestRefresh();

    expect(device.notifier.getPending()).toEqual([]);
    expect(controller.store.getState()).toMatchObject({
      notificationPermission: 'denied',
      refreshFailure: null,
    });
  });
});

test('no message contains a number', () => {
  expect(JSON.stringify(REMINDER_MESSAGES)).not.toMatch(/\d/);
});
