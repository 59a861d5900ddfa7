// The text that is stored with a reading. It is hashed, so it must not depend on the locale: it
// contains no dates, times or decimals.
import {
  HIGH_CONFIDENCE_BASELINE_NIGHTS,
  HIGH_CONFIDENCE_HRV_READINGS,
  WATCH_SOURCE,
} from './constants';
import { countBaselineNights } from './input-results';
import { formatCount, formatDuration } from './quantity-text';
import { getEveningNapMin } from './sleep-checks';
import { roundHalfUp } from './statistics';
import type { InputName, InputResult, NightSummary, ReasonCode, ScoreChange } from './types';

export const INPUT_LABELS: Record<InputName, string> = {
  hrv: 'HRV',
  rhr: 'Resting HR',
  sleep: 'Sleep',
};

/** The inputs as they are written inside a sentence. */
export const INPUT_NOUNS: Record<InputName, string> = {
  hrv: 'HRV',
  rhr: 'resting HR',
  sleep: 'sleep',
};

export const PENDING_SUMMARY = 'No score yet';

export const REASON_SUMMARIES: Record<ReasonCode, string> = {
  insufficientBaseline: 'Baseline building',
  missingAllInputs: 'No HRV, resting HR or sleep',
  missingHrvAndRhr: 'No HRV or resting HR',
  missingSleep: 'No sleep data',
  sleepOutsideWindow: 'Most sleep came after noon',
  insufficientWearTime: 'Watch off overnight',
};

const SUMMARY_SUBJECTS: Record<InputName, { positive: string; negative: string }> = {
  hrv: { positive: 'Higher HRV', negative: 'Lower HRV' },
  rhr: { positive: 'Lower resting HR', negative: 'Higher resting HR' },
  sleep: { positive: 'Sleep beyond your target', negative: 'Sleep short of your target' },
};

const DATA_ADDED_CLAUSES: Record<InputName, string> = {
  hrv: 'another HRV reading arrived',
  rhr: 'your resting HR arrived',
  sleep: 'more sleep arrived',
};

/** Names the measured input with the largest absolute points. The earlier input wins a tie. */
export function formatSummary(inputs: InputResult[]): string {
  const { input, points } = inputs
    .filter(({ value }) => value !== null)
    .reduce((largest, result) =>
      Math.abs(result.points) > Math.abs(largest.points) ? result : largest,
    );
  if (Math.abs(points) < 1) {
    return `${INPUT_LABELS[input]} counted the most, but everything was close to baseline.`;
  }
  return points > 0
    ? `${SUMMARY_SUBJECTS[input].positive} lifted your score the most.`
    : `${SUMMARY_SUBJECTS[input].negative} pulled your score down the most.`;
}

/** The notes of a scored reading. */
export function formatNotes(
  night: NightSummary,
  inputs: InputResult[],
  scoreChange: ScoreChange | null,
): string[] {
  const notes: string[] = [];
  if (scoreChange) notes.push(formatScoreChangeNote(scoreChange));

  for (const { input, value } of inputs) {
    if (value === null) notes.push(`No ${INPUT_NOUNS[input]} was recorded, so it adds 0 points.`);
  }
  if (night.hrv) {
    const { readingTimes, sources } = night.hrv;
    if (readingTimes.length < HIGH_CONFIDENCE_HRV_READINGS) {
      notes.push(`HRV from ${formatCount(readingTimes.length, 'reading')} only.`);
    }
    if (!sources.includes(WATCH_SOURCE)) {
      notes.push(`HRV came from ${sources.join(' and ')}, not from Apple Watch.`);
    }
  }
  const baselineNights = countBaselineNights(inputs);
  if (baselineNights < HIGH_CONFIDENCE_BASELINE_NIGHTS) {
    notes.push(`Your baseline has only ${baselineNights} nights so far.`);
  }
  const napMin = roundHalfUp(getEveningNapMin(night));
  if (napMin > 0) notes.push(`Sleep includes an evening nap of ${formatDuration(napMin)}.`);

  return [...notes, ...formatLateSleepNotes(night)];
}

/** The only note that also applies to a reading without a score. */
export function formatLateSleepNotes(night: NightSummary): string[] {
  const minutes = roundHalfUp(night.sleepAfterWindowMin);
  return minutes > 0 ? [`${formatDuration(minutes)} of sleep after noon was not counted.`] : [];
}

function formatScoreChangeNote({ previousScore, input, cause }: ScoreChange): string {
  const clauses: Record<ScoreChange['cause'], string> = {
    dataAdded: DATA_ADDED_CLAUSES[input],
    dataRevised: `your ${INPUT_NOUNS[input]} was updated`,
    sleepTarget: 'your sleep target changed',
    baseline: `your ${INPUT_NOUNS[input]} baseline changed`,
  };
  return `Was ${previousScore} until ${clauses[cause]}.`;
}
