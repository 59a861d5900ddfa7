import type { InputName, TimeOfDay } from './types';

export const WATCH_SOURCE = 'Apple Watch';

export const WINDOW_START_TIME: TimeOfDay = '18:00';
export const WINDOW_END_TIME: TimeOfDay = '12:00';
/** A resting HR sample may end this many hours before the window starts. */
export const RHR_LOOKBACK_HOURS = 6;
/** Sleep in this many hours after the window is compared with the sleep inside it. */
export const AFTER_WINDOW_HOURS = 6;
export const VALID_RANGES = { hrv: { min: 1, max: 500 }, rhr: { min: 25, max: 150 } } as const;

/** The wear check covers `WEAR_CHECK_HOURS` that end `WEAR_CHECK_END_HOURS` before the window. */
export const WEAR_CHECK_HOURS = 6;
export const WEAR_CHECK_END_HOURS = 6;
export const MIN_WORN_CHECK_HOURS = 5;
/** The wear check applies only to sleep shorter than this. */
export const SHORT_SLEEP_MIN = 240;
/** Sleep intervals at least this far apart belong to different sleep periods. */
export const SLEEP_PERIOD_GAP_MIN = 90;

export const REFRESH_NIGHTS = 90;
export const BASELINE_NIGHTS = 60;
export const MIN_BASELINE_NIGHTS = 14;

/** Converts a median absolute deviation to the standard deviation of a normal distribution. */
export const MAD_SCALE = 1.4826;
/** The lower bound of MAD in the z-score, in each input's unit. It prevents division by zero. */
export const MIN_MAD: Record<InputName, number> = { hrv: 1, rhr: 1, sleep: 10 };
export const MAX_ABS_Z = 3;
export const NORMAL_BAND_Z = 0.5;

export const BASE_SCORE = 62;
export const MAX_SCORE = 100;
export const POINTS_PER_Z = { hrv: 12, rhr: -10 } as const;
export const POINTS_PER_SLEEP_HOUR = 8;
export const POINTS_RANGES: Record<InputName, { min: number; max: number }> = {
  hrv: { min: -35, max: 25 },
  rhr: { min: -25, max: 5 },
  sleep: { min: -20, max: 8 },
};
export const WHAT_IF_SLEEP_MIN = 60;

export const HIGH_CONFIDENCE_HRV_READINGS = 3;
export const HIGH_CONFIDENCE_BASELINE_NIGHTS = 30;

/** A value within this fraction of its baseline is displayed with one decimal. */
export const TENTHS_FRACTION = 0.05;
export const MIN_WORN_HOURS_PER_DAY = 12;

export const WAKE_TIME_COUNT = 14;
export const DEFAULT_WAKE_TIME: TimeOfDay = '07:00';
