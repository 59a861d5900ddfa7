import { COLORS } from '@/constants/colors';
import { INPUT_APPEARANCES } from '@/constants/inputs';
import { BASE_SCORE } from '@/scoring/constants';
import { INPUT_LABELS } from '@/scoring/reading-text';
import { findTrendResult, type TrendDay, type Trends } from '@/scoring/trends';
import type { InputName, IsoDate } from '@/scoring/types';

import { formatInputNumber, formatNumber, MISSING_VALUE, toDisplayValue } from '../text/format';

/** One day of a chart, in the displayed unit. A null leaves a gap. */
export interface ChartPoint {
  date: IsoDate;
  value: number | null;
  valueText: string;
  /** The line that this morning was judged by. */
  reference: number | null;
  normalRange: { min: number; max: number } | null;
}

export interface ChartSeries {
  name: string;
  unit: string;
  color: string;
  mark: 'line' | 'bars';
  points: ChartPoint[];
  averageText: string;
  /** Null if no day has a reference. */
  referenceLabel: string | null;
}

export function createScoreSeries({ days, averageScore }: Trends): ChartSeries {
  return {
    name: 'Score',
    unit: '',
    color: COLORS.accent,
    mark: 'line',
    points: days.map(({ date, reading }) => ({
      date,
      value: reading?.score ?? null,
      valueText: String(reading?.score ?? MISSING_VALUE),
      reference: BASE_SCORE,
      normalRange: null,
    })),
    averageText: averageScore === null ? MISSING_VALUE : formatNumber(averageScore),
    referenceLabel: `Baseline ${BASE_SCORE}`,
  };
}

export function createInputSeries({ days, inputs }: Trends, input: InputName): ChartSeries {
  const { color, unit } = INPUT_APPEARANCES[input];
  const points = days.map((day) => createInputPoint(day, input));
  const averageValue = inputs.find((trend) => trend.input === input)?.averageValue ?? null;
  return {
    name: INPUT_LABELS[input],
    unit,
    color,
    mark: input === 'sleep' ? 'bars' : 'line',
    points,
    averageText: formatInputNumber({ input, value: null, baseline: null }, averageValue),
    referenceLabel: formatReferenceLabel(input, points),
  };
}

function createInputPoint({ date, reading }: TrendDay, input: InputName): ChartPoint {
  const result = findTrendResult(reading, input);
  const value = result?.value ?? null;
  const isSleep = input === 'sleep';
  const reference = (isSleep ? reading?.sleepTargetMin : result?.baseline) ?? null;
  return {
    date,
    value: value === null ? null : toDisplayValue(input, value),
    valueText: result ? formatInputNumber(result, value) : MISSING_VALUE,
    reference: reference === null ? null : toDisplayValue(input, reference),
    normalRange: isSleep ? null : (result?.normalRange ?? null),
  };
}

function formatReferenceLabel(input: InputName, points: ChartPoint[]): string | null {
  const references = points.flatMap(({ reference }) => reference ?? []);
  const latest = references.at(-1);
  if (latest === undefined) return null;

  const { unit } = INPUT_APPEARANCES[input];
  if (input !== 'sleep') return `Baseline ${formatNumber(latest)} ${unit}`;
  const previous = references.filter((reference) => reference !== latest).at(-1);
  const change =
    previous === undefined ? '' : `, changed from ${formatNumber(previous, 1)} ${unit}`;
  return `Target ${formatNumber(latest, 1)} ${unit}${change}`;
}
