import { scoreLastNight, scoreToday } from '@/test/builders/mornings';
import { buildHistorySamples, buildHourlySamples, buildSleep } from '@/test/builders/samples';
import { toMs, YESTERDAY } from '@/test/builders/time';

function scoreWithSamples(night, extraSamples, time = '08:00') {
  return scoreToday({
    samples: [...buildHistorySamples(night), ...extraSamples],
    nowMs: toMs(time),
  });
}

function buildWornHours(hourCount) {
  return buildHourlySamples('heartRate', toMs('00:00'), hourCount);
}

describe('missing inputs', () => {
  test('a missing baseline comes before every other reason', () => {
    expect(scoreToday({ samples: [] }).reasonCode).toBe('insufficientBaseline');
  });

  test.each([
    ['missingAllInputs', { hrv: [], rhr: null, sleepMin: 0 }],
    ['missingHrvAndRhr', { hrv: [], rhr: null }],
    ['missingSleep', { sleepMin: 0 }],
    ['missingSleep', { hrv: [], sleepMin: 0 }],
  ])('%s is the reason for %j', (reasonCode, night) => {
    expect(scoreLastNight(night)).toMatchObject({
      state: 'insufficient',
      reasonCode,
      score: null,
      confidence: null,
      whatIfPlusHourSleep: null,
    });
  });

  test('a reading without a score still lists its three values', () => {
    const { inputs } = scoreLastNight({ hrv: [48], sleepMin: 0 });
    expect(inputs.map(({ value }) => value)).toEqual([48, 55, null]);
  });

  test('time in bed alone is missingSleep', () => {
    const inBed = buildSleep(toMs('00:00'), toMs('07:00'), { stage: 'inBed' });
    expect(scoreWithSamples({ sleepMin: 0 }, [inBed]).reasonCode).toBe('missingSleep');
  });
});

describe('sleep that all ends by 00:00', () => {
  const nap = buildSleep(toMs('23:00', YESTERDAY), toMs('00:00'));

  test('is missingSleep before noon', () => {
    expect(scoreWithSamples({ sleepMin: 0 }, [nap], '11:59').reasonCode).toBe('missingSleep');
  });

  test('is scored from noon on', () => {
    expect(scoreWithSamples({ sleepMin: 0 }, [nap], '12:00').score).toBe(42);
  });

  test('does not include sleep that ends at 00:01', () => {
    expect(scoreLastNight({ sleepMin: 60, wakeTime: '00:01' }).score).toBe(42);
  });
});

describe('sleepOutsideWindow', () => {
  test('applies if the 6 hours after noon hold more sleep than the window', () => {
    const sleep = buildSleep(toMs('09:00'), toMs('15:01'));
    expect(scoreWithSamples({ sleepMin: 0 }, [sleep], '18:00').reasonCode).toBe(
      'sleepOutsideWindow',
    );
  });

  test('does not apply if both hold the same', () => {
    const sleep = buildSleep(toMs('09:00'), toMs('15:00'));
    expect(scoreWithSamples({ sleepMin: 0 }, [sleep], '18:00').reasonCode).toBeNull();
  });

  test('comes before insufficientWearTime', () => {
    const samples = [buildSleep(toMs('11:00'), toMs('17:00')), ...buildWornHours(1)];
    expect(scoreWithSamples({ sleepMin: 0 }, samples, '18:00').reasonCode).toBe(
      'sleepOutsideWindow',
    );
  });
});

describe('insufficientWearTime', () => {
  test.each([
    [239, 4, 'insufficientWearTime'],
    [239, 5, null],
    [240, 4, null],
    [239, 0, null],
  ])('%i min of sleep and %i worn hours give the reason %s', (sleepMin, hourCount, reasonCode) => {
    expect(scoreWithSamples({ sleepMin }, buildWornHours(hourCount)).reasonCode).toBe(reasonCode);
  });

  test('applies if the only heart-rate samples are from the evening', () => {
    const heartRate = buildHourlySamples('heartRate', toMs('18:00', YESTERDAY), 6);
    expect(scoreWithSamples({ sleepMin: 100 }, heartRate).reasonCode).toBe('insufficientWearTime');
  });
});
