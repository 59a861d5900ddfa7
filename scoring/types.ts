/** A calendar date, `YYYY-MM-DD`. Lexicographic order is chronological order. */
export type IsoDate = string;

/** A local time of day, `HH:mm`. */
export type TimeOfDay = string;

export const INPUT_NAMES = ['hrv', 'rhr', 'sleep'] as const;
export type InputName = (typeof INPUT_NAMES)[number];

export const SAMPLE_TYPES = [...INPUT_NAMES, 'activeEnergy', 'heartRate'] as const;
export type SampleType = (typeof SAMPLE_TYPES)[number];

export const SLEEP_STAGES = [
  'inBed',
  'awake',
  'asleepUnspecified',
  'asleepCore',
  'asleepDeep',
  'asleepREM',
] as const;
export type SleepStage = (typeof SLEEP_STAGES)[number];

export const REASON_CODES = [
  'insufficientBaseline',
  'missingAllInputs',
  'missingHrvAndRhr',
  'missingSleep',
  'sleepOutsideWindow',
  'insufficientWearTime',
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

export type Confidence = 'high' | 'medium' | 'low';
export type Band = 'below' | 'normal' | 'above';
export type DeviceName = 'phone' | 'watch';

/** The half-open range [start, end), in epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

export interface Sample extends Interval {
  id: string;
  type: SampleType;
  /** Milliseconds (hrv), bpm (rhr, heartRate), minutes (sleep) or kcal (activeEnergy). */
  value: number;
  /** `WATCH_SOURCE`, or the name of the app that wrote the sample. */
  source: string;
  stage?: SleepStage;
}

export interface NightWindow extends Interval {
  /** Local 00:00 of the night's date, in epoch milliseconds. */
  midnight: number;
  /** The UTC offset at `end`. */
  utcOffsetMin: number;
}

export interface NightHrv {
  meanMs: number;
  /** The start of each reading, ascending, in epoch milliseconds. */
  readingTimes: number[];
  coverageMin: number;
  sources: string[];
}

export interface NightRhr extends Interval {
  bpm: number;
}

export interface NightSleep {
  minutes: number;
  /** Disjoint, ascending and clipped to the window. */
  intervals: Interval[];
}

/** Everything that scoring needs from one night. An input without data is null. */
export interface NightSummary {
  date: IsoDate;
  window: NightWindow;
  hrv: NightHrv | null;
  rhr: NightRhr | null;
  sleep: NightSleep | null;
  sleepAfterWindowMin: number;
  hasInBedSample: boolean;
  /** How many of the `WEAR_CHECK_HOURS` have a heart-rate sample; null if the window has none. */
  wornHourCount: number | null;
}

export interface Baseline {
  /** Null when `nights` is 0. */
  median: number | null;
  /** The measured median absolute deviation, without `MIN_MAD`. Null when `nights` is 0. */
  mad: number | null;
  nights: number;
}

export interface InputResult {
  input: InputName;
  value: number | null;
  /** The baseline median. This, `mad` and `normalRange` are null while the baseline is missing. */
  baseline: number | null;
  mad: number | null;
  normalRange: { min: number; max: number } | null;
  baselineNights: number;
  deviationZ: number | null;
  /** Unrounded. 0 when the value is missing or the reading has no score. */
  points: number;
  /** Rounded by largest remainder, so that the three values add up to the unclamped score. */
  wholePoints: number;
  minPoints: number;
  maxPoints: number;
  band: Band;
}

export interface ScoreChange {
  previousScore: number;
  input: InputName;
  cause: 'dataAdded' | 'dataRevised' | 'sleepTarget' | 'baseline';
}

export interface MorningReading {
  date: IsoDate;
  state: 'scored' | 'insufficient' | 'pending';
  score: number | null;
  confidence: Confidence | null;
  reasonCode: ReasonCode | null;
  /** In the order of `INPUT_NAMES`; empty while pending. */
  inputs: InputResult[];
  hrvReadings: number;
  hrvCoverageMin: number;
  whatIfPlusHourSleep: number | null;
  summary: string;
  notes: string[];
  scoreChange: ScoreChange | null;
  sleepTargetMin: number;
  baselineResetAt: IsoDate | null;
  isFrozen: boolean;
  computedOn: DeviceName;
  /** Epoch milliseconds. */
  computedAt: number;
  /** SHA-256 of `toCanonicalString`, in lowercase hexadecimal. */
  hash: string;
}

export type UnhashedReading = Omit<MorningReading, 'hash'>;

/** A reading with the night that it was computed from. `night` is null while pending. */
export interface Morning<Reading = MorningReading> {
  reading: Reading;
  night: NightSummary | null;
}

export type UnhashedMorning = Morning<UnhashedReading>;

export interface ScoringSettings {
  sleepTargetMin: number;
  notBefore: TimeOfDay;
  baselineResetAt: IsoDate | null;
}

export interface DayActivity {
  date: IsoDate;
  activeKcal: number | null;
  wornHours: number;
  blank: boolean;
}

export interface WakeModel {
  /** Oldest first. */
  recentWakeTimes: TimeOfDay[];
  predictedWake: TimeOfDay;
}
