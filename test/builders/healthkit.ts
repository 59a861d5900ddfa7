import type {
  CategorySampleTyped,
  CategoryValueSleepAnalysis,
  QuantitySampleTyped,
  QueryStatisticsResponse,
  SourceRevision,
} from '@kingstinct/react-native-healthkit';

import { toMs } from './time';

export const WATCH_REVISION = {
  source: { name: 'Sam’s Apple Watch', bundleIdentifier: 'com.apple.health.5E1F3C52-0B7A' },
  operatingSystemVersion: '26.1.0',
  productType: 'Watch7,5',
} satisfies SourceRevision;

function buildBaseSample(identifier: string, endTime: string) {
  return {
    uuid: '9C0D6E1A-44B2',
    startDate: new Date(toMs('01:00')),
    endDate: new Date(toMs(endTime)),
    sourceRevision: WATCH_REVISION,
    sampleType: {
      identifier,
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
    hasUndeterminedDuration: false,
    metadata: {},
  };
}

export const HRV_SAMPLE = {
  ...buildBaseSample('HKQuantityTypeIdentifierHeartRateVariabilitySDNN', '01:01'),
  quantityType: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  quantity: 48.5,
  unit: 'ms',
} satisfies QuantitySampleTyped<'HKQuantityTypeIdentifierHeartRateVariabilitySDNN'>;

export const RHR_SAMPLE = {
  ...buildBaseSample('HKQuantityTypeIdentifierRestingHeartRate', '21:00'),
  quantityType: 'HKQuantityTypeIdentifierRestingHeartRate',
  quantity: 55,
  unit: 'count/min',
} satisfies QuantitySampleTyped<'HKQuantityTypeIdentifierRestingHeartRate'>;

/** The sample lasts 30 minutes. */
export function buildSleepAnalysisSample(value: CategoryValueSleepAnalysis) {
  return {
    ...buildBaseSample('HKCategoryTypeIdentifierSleepAnalysis', '01:30'),
    categoryType: 'HKCategoryTypeIdentifierSleepAnalysis',
    value,
  } satisfies CategorySampleTyped<'HKCategoryTypeIdentifierSleepAnalysis'>;
}

export const EMPTY_HOUR = {
  startDate: new Date(toMs('01:00')),
  endDate: new Date(toMs('02:00')),
  sources: [WATCH_REVISION.source],
} satisfies QueryStatisticsResponse;

export const ENERGY_HOUR = {
  ...EMPTY_HOUR,
  sumQuantity: { quantity: 42.5, unit: 'kcal' },
} satisfies QueryStatisticsResponse;

export const HEART_RATE_HOUR = {
  ...EMPTY_HOUR,
  averageQuantity: { quantity: 58, unit: 'count/min' },
} satisfies QueryStatisticsResponse;
