import { appendNight, computeBaselines, createBaselineHistory } from './baseline';
import { addDays } from './calendar';
import { BASELINE_NIGHTS } from './constants';
import { INPUT_NAMES, type IsoDate, type NightSummary } from './types';

/** True if the reset first applies to a morning after `date`. */
export function isResetPending(baselineResetAt: IsoDate | null, date: IsoDate): boolean {
  return baselineResetAt !== null && baselineResetAt > date;
}

/** True if the reset shortens the baseline of `date`, or will shorten a later one. */
export function isResetInEffect(baselineResetAt: IsoDate | null, date: IsoDate): boolean {
  return baselineResetAt !== null && baselineResetAt > addDays(date, -BASELINE_NIGHTS);
}

export interface BaselineForecastInput {
  /** Oldest first, and none after `today`. */
  nights: NightSummary[];
  today: IsoDate;
  baselineResetAt: IsoDate | null;
  requiredNights: number;
}

/**
 * Returns how many complete nights after `today` lead to a morning whose baseline has
 * `requiredNights`. Old nights leave the baseline meanwhile, and a night is not part of its own.
 */
export function countNightsUntilBaseline(input: BaselineForecastInput): number {
  const { nights, today, baselineResetAt, requiredNights } = input;
  const history = createBaselineHistory();
  nights.forEach((night) => appendNight(history, night));
  for (let nightCount = 1; ; nightCount += 1) {
    const baselines = computeBaselines(history, addDays(today, nightCount), baselineResetAt);
    const storedCount = Math.min(...INPUT_NAMES.map((name) => baselines[name].nights));
    if (storedCount + nightCount - 1 >= requiredNights) return nightCount;
  }
}
