import { scoreLastNight, scoreMornings, scoreToday } from '@/test/builders/mornings';
import {
  buildBaselineSamples,
  buildHrv,
  buildNightSamples,
  buildSleep,
} from '@/test/builders/samples';
import { toMs, YESTERDAY } from '@/test/builders/time';

import { formatDuration } from '../quantity-text';
import { formatSummary } from '../reading-text';

/** A baseline of 30 nights adds no note of its own. */
function buildSamples(night = {}, extraSamples = []) {
  return [...buildBaselineSamples(30), ...buildNightSamples(night), ...extraSamples];
}

function getNotes(night, extraSamples) {
  return scoreToday({ samples: buildSamples(night, extraSamples) }).notes;
}

describe('summary', () => {
  function summarizePoints(points) {
    return formatSummary(
      ['hrv', 'rhr', 'sleep'].map((input, index) => ({ input, value: 1, points: points[index] })),
    );
  }

  test.each([
    [[9, -8, 2], 'Higher HRV lifted your score the most.'],
    [[-9, 5, 8], 'Lower HRV pulled your score down the most.'],
    [[2, 5, 1], 'Lower resting HR lifted your score the most.'],
    [[9, -10, 2], 'Higher resting HR pulled your score down the most.'],
    [[0, 0, 1], 'Sleep beyond your target lifted your score the most.'],
    [[3, 3, -4], 'Sleep short of your target pulled your score down the most.'],
  ])('names the largest absolute points of %j', (points, summary) => {
    expect(summarizePoints(points)).toBe(summary);
  });

  test('a tie goes to HRV, then to resting HR', () => {
    expect(summarizePoints([5, -5, 5])).toContain('HRV');
    expect(summarizePoints([0, -5, 5])).toContain('resting HR');
  });

  test('under 1 point, it adds that everything was close to baseline', () => {
    expect(summarizePoints([0.2, 0, -0.99])).toMatch(/^Sleep .* everything was close to baseline/);
  });

  test('never names a missing input', () => {
    expect(scoreLastNight({ hrv: [] }).summary).toMatch(/^Resting HR/);
  });

  test('without a score, it names the missing inputs', () => {
    expect(scoreLastNight({ hrv: [], rhr: null }).summary).toBe('No HRV or resting HR');
  });
});

describe('notes', () => {
  test('a complete night has none', () => {
    expect(getNotes()).toEqual([]);
  });

  test.each([
    [{ hrv: [50] }, 'HRV from 1 reading only.'],
    [{ hrv: [50, 50] }, 'HRV from 2 readings only.'],
    [{ hrv: [] }, 'No HRV was recorded, so it adds 0 points.'],
    [{ rhr: null }, 'No resting HR was recorded, so it adds 0 points.'],
  ])('%j gives "%s"', (night, note) => {
    expect(getNotes(night)).toEqual([note]);
  });

  test('a baseline under 30 nights', () => {
    const samples = [...buildBaselineSamples(29), ...buildNightSamples()];
    expect(scoreToday({ samples }).notes).toEqual(['Your baseline has only 29 nights so far.']);
  });

  test('an evening nap that was counted', () => {
    const nap = buildSleep(toMs('18:30', YESTERDAY), toMs('19:05', YESTERDAY));
    expect(getNotes({}, [nap])).toEqual(['Sleep includes an evening nap of 35 min.']);
  });

  test('sleep before a short waking is no nap', () => {
    expect(getNotes({}, [buildSleep(toMs('22:00', YESTERDAY), toMs('22:45', YESTERDAY))])).toEqual(
      [],
    );
  });

  test('sleep after noon that was not counted', () => {
    expect(getNotes({}, [buildSleep(toMs('12:30'), toMs('13:45'))])).toEqual([
      '1 h 15 min of sleep after noon was not counted.',
    ]);
  });

  test('HRV from another source', () => {
    const readings = ['01:00', '02:00', '03:00'].map((time) =>
      buildHrv(toMs(time), 50, { source: 'Ring' }),
    );
    expect(getNotes({ hrv: [] }, readings)).toEqual(['HRV came from Ring, not from Apple Watch.']);
  });
});

describe('the note about a changed score', () => {
  test.each([
    [{ sleepMin: 420 }, 'Was 54 until more sleep arrived.'],
    [{ sleepMin: 540 }, 'Was 70 until your sleep was updated.'],
    [{ rhr: 57 }, 'Was 49 until your resting HR was updated.'],
    [{ hrv: [51] }, 'Was 70 until another HRV reading arrived.'],
  ])('after %j it is "%s"', (earlierNight, note) => {
    const stored = scoreMornings({ samples: buildSamples(earlierNight) });
    expect(scoreToday({ stored, samples: buildSamples() }).notes).toEqual([note]);
  });

  test('names a new sleep target', () => {
    expect(scoreToday({ stored: scoreMornings(), sleepTargetMin: 420 }).notes).toContain(
      'Was 62 until your sleep target changed.',
    );
  });

  test('stays after a refresh that changes nothing', () => {
    const stored = scoreMornings({ stored: scoreMornings({ sleepTargetMin: 420 }) });
    expect(scoreToday({ stored }).notes).toContain('Was 70 until your sleep target changed.');
  });

  test('is absent from a first score', () => {
    const stored = scoreMornings({ samples: buildSamples({ sleepMin: 0 }) });
    expect(scoreToday({ stored, samples: buildSamples() }).notes).toEqual([]);
  });
});

test.each([
  [45, '45 min'],
  [420, '7 h'],
  [438.4, '7 h 18 min'],
  [59.5, '1 h'],
])('formatDuration(%d) is "%s"', (minutes, text) => {
  expect(formatDuration(minutes)).toBe(text);
});
