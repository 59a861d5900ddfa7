import { roundToDecimals } from './statistics';
import type { InputResult, NightSummary, UnhashedMorning } from './types';

const NULL_FIELD = '-';
const DECIMAL_COUNT = 6;

/**
 * Serialises a reading and its night for hashing and comparison. The Swift scorer returns the same
 * string. It omits `computedOn` and `computedAt`, so that two devices agree on an equal result.
 */
export function toCanonicalString({ reading, night }: UnhashedMorning): string {
  const { scoreChange } = reading;
  return [
    formatLine('reading', [
      reading.date,
      reading.state,
      reading.score,
      reading.confidence,
      reading.reasonCode,
      reading.hrvReadings,
      reading.hrvCoverageMin,
      reading.whatIfPlusHourSleep,
      reading.sleepTargetMin,
      reading.baselineResetAt,
      reading.isFrozen,
    ]),
    ...reading.inputs.map(formatInputLine),
    formatLine(
      'change',
      scoreChange ? [scoreChange.previousScore, scoreChange.input, scoreChange.cause] : [],
    ),
    formatLine('text', [reading.summary, ...reading.notes]),
    ...(night ? formatNightLines(night) : []),
  ].join('\n');
}

function formatInputLine(result: InputResult): string {
  return formatLine(result.input, [
    formatDecimal(result.value),
    formatDecimal(result.baseline),
    formatDecimal(result.mad),
    result.baselineNights,
    formatDecimal(result.deviationZ),
    formatDecimal(result.points),
    result.wholePoints,
    result.band,
  ]);
}

function formatNightLines(night: NightSummary): string[] {
  const { window, hrv, rhr, sleep } = night;
  return [
    formatLine('night', [
      window.start,
      window.midnight,
      window.end,
      window.utcOffsetMin,
      formatDecimal(night.sleepAfterWindowMin),
      night.hasInBedSample,
      night.wornHourCount,
    ]),
    formatLine('hrvTimes', hrv?.readingTimes ?? []),
    formatLine('hrvSources', hrv?.sources ?? []),
    formatLine('rhrInterval', rhr ? [rhr.start, rhr.end] : []),
    formatLine('sleepIntervals', sleep?.intervals.flatMap(({ start, end }) => [start, end]) ?? []),
  ];
}

/** Every number in `fields` must be an integer. */
function formatLine(label: string, fields: (string | number | boolean | null)[]): string {
  return `${label}:${fields.map((field) => field ?? NULL_FIELD).join('|')}`;
}

/** Rounds before formatting, because `toFixed` and C's `printf` break ties differently. */
function formatDecimal(value: number | null): string | null {
  return value === null ? null : roundToDecimals(value, DECIMAL_COUNT).toFixed(DECIMAL_COUNT);
}
