import type {
  CategorySampleTyped,
  QuantitySample,
  QueryStatisticsResponse,
  SourceRevision,
} from '@kingstinct/react-native-healthkit';
import { CategoryValueSleepAnalysis } from '@kingstinct/react-native-healthkit/types';

import { MS_PER_MINUTE } from '@/scoring/calendar';
import { WATCH_SOURCE } from '@/scoring/constants';
import type { Sample, SleepStage } from '@/scoring/types';

const APPLE_BUNDLE_PREFIX = 'com.apple.health';
const APPLE_HEALTH_SOURCE = 'Apple Health';

const SLEEP_STAGES_BY_VALUE: Partial<Record<number, SleepStage>> = {
  [CategoryValueSleepAnalysis.inBed]: 'inBed',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleepUnspecified',
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepCore]: 'asleepCore',
  [CategoryValueSleepAnalysis.asleepDeep]: 'asleepDeep',
  [CategoryValueSleepAnalysis.asleepREM]: 'asleepREM',
};

/** Apple's own sources are named after the wearer's device, so their names are never used. */
export function getSourceName({ source, productType }: SourceRevision): string {
  if (!source.bundleIdentifier.toLowerCase().startsWith(APPLE_BUNDLE_PREFIX)) return source.name;
  return productType?.toLowerCase().startsWith('watch') ? WATCH_SOURCE : APPLE_HEALTH_SOURCE;
}

export function mapQuantitySample(type: 'hrv' | 'rhr', sample: QuantitySample): Sample {
  return {
    id: sample.uuid,
    type,
    start: sample.startDate.getTime(),
    end: sample.endDate.getTime(),
    value: sample.quantity,
    source: getSourceName(sample.sourceRevision),
  };
}

/** A stage that a later iOS adds is left undefined, and so is not counted as sleep. */
export function mapSleepSample(
  sample: CategorySampleTyped<'HKCategoryTypeIdentifierSleepAnalysis'>,
): Sample {
  const start = sample.startDate.getTime();
  const end = sample.endDate.getTime();
  return {
    id: sample.uuid,
    type: 'sleep',
    start,
    end,
    value: (end - start) / MS_PER_MINUTE,
    source: getSourceName(sample.sourceRevision),
    stage: SLEEP_STAGES_BY_VALUE[sample.value],
  };
}

/** Returns null for an hour without data. */
export function mapHourlyStatistics(
  type: 'activeEnergy' | 'heartRate',
  { startDate, endDate, sumQuantity, averageQuantity }: QueryStatisticsResponse,
): Sample | null {
  const quantity = type === 'activeEnergy' ? sumQuantity : averageQuantity;
  if (!quantity || !startDate || !endDate) return null;
  return {
    id: `${type}-${startDate.getTime()}`,
    type,
    start: startDate.getTime(),
    end: endDate.getTime(),
    value: quantity.quantity,
    source: APPLE_HEALTH_SOURCE,
  };
}
