// Formats values in the device's locale. Dates and times are already local when they arrive here,
// so they are formatted as UTC, independently of the time zone that Hermes has cached.
import { INPUT_APPEARANCES } from '@/constants/inputs';
import { MS_PER_MINUTE, toMinuteOfDay } from '@/scoring/calendar';
import { getDecimalCount } from '@/scoring/interpretation';
import { roundToDecimals } from '@/scoring/statistics';
import type { InputName, InputResult, IsoDate, TimeOfDay } from '@/scoring/types';

export const MISSING_VALUE = '—';
export const MINUS_SIGN = '−';

const NUMBER_FORMATS = [0, 1].map(
  (decimalCount) =>
    new Intl.NumberFormat(undefined, {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
);

const DATE_FORMATS = {
  long: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
  medium: createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
  dayAndMonth: createDateFormat({ day: 'numeric', month: 'short' }),
  monthAndYear: createDateFormat({ month: 'long', year: 'numeric' }),
  weekdayInitial: createDateFormat({ weekday: 'narrow' }),
};

const TIME_FORMAT = createDateFormat({ timeStyle: 'short' });

/** Rounds half up first, because `Intl` on iOS rounds half to even, unlike the watch. */
export function formatNumber(value: number, decimalCount: 0 | 1 = 0): string {
  return NUMBER_FORMATS[decimalCount].format(roundToDecimals(value, decimalCount));
}

/** Formats with a sign, unless the value rounds to zero. */
export function formatPoints(points: number, decimalCount: 0 | 1 = 0): string {
  const magnitude = formatNumber(Math.abs(points), decimalCount);
  if (isRoundedToZero(points, decimalCount)) return magnitude;
  return `${points > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

export function isRoundedToZero(value: number, decimalCount: 0 | 1): boolean {
  return roundToDecimals(Math.abs(value), decimalCount) === 0;
}

export function formatDate(date: IsoDate, style: keyof typeof DATE_FORMATS): string {
  return DATE_FORMATS[style].format(Date.parse(date));
}

export function formatTime(time: TimeOfDay): string {
  return TIME_FORMAT.format(toMinuteOfDay(time) * MS_PER_MINUTE);
}

/** Converts a stored value to its displayed unit. */
export function toDisplayValue(input: InputName, value: number): number {
  return input === 'sleep' ? value / 60 : value;
}

/** Formats `value`, in its stored unit, with the precision that `result` is displayed with. */
export function formatInputNumber(
  result: Pick<InputResult, 'input' | 'value' | 'baseline'>,
  value: number | null,
): string {
  if (value === null) return MISSING_VALUE;
  return formatNumber(toDisplayValue(result.input, value), getDecimalCount(result));
}

/** Like `formatInputNumber`, with the unit. */
export function formatInputValue(
  result: Pick<InputResult, 'input' | 'value' | 'baseline'>,
  value: number,
): string {
  return `${formatInputNumber(result, value)} ${INPUT_APPEARANCES[result.input].unit}`;
}

/** Joins `items` as "a", "a or b" or "a, b or c". */
export function formatList(items: string[], conjunction: 'and' | 'or'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}
