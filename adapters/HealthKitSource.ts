import {
  AuthorizationRequestStatus,
  configureBackgroundTypes,
  getRequestStatusForAuthorization,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';

import type { Sample, SampleType } from '@/scoring/types';
import {
  DeviceLockedError,
  MAX_SAMPLES_PER_TYPE,
  type HealthSource,
} from '@/services/refresh/HealthSource';

import { mapHourlyStatistics, mapQuantitySample, mapSleepSample } from './healthkit-samples';

const IDENTIFIERS = {
  hrv: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  rhr: 'HKQuantityTypeIdentifierRestingHeartRate',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  activeEnergy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
} as const;

/** Every query names its unit, because the default follows the wearer's preferences. */
const UNITS = {
  hrv: 'ms',
  rhr: 'count/min',
  activeEnergy: 'kcal',
  heartRate: 'count/min',
} as const;

/** HKError.errorDatabaseInaccessible. The library passes errors on as text. */
const DEVICE_LOCKED_PATTERN = /\bCode=6\b/;

export class HealthKitSource implements HealthSource {
  private readonly listeners = new Set<{ type: SampleType; onChange: () => void }>();
  private observation: Promise<void> = Promise.resolve();
  private isObservationQueued = false;

  async requestPermissions(types: readonly SampleType[]): Promise<void> {
    await requestAuthorization({ toRead: types.map((type) => IDENTIFIERS[type]) });
    this.queueObservation();
  }

  async getSamples(type: SampleType, start: number, end: number): Promise<Sample[]> {
    try {
      return (await wasPermissionRequested([type])) ? await querySamples(type, start, end) : [];
    } catch (error) {
      if (!DEVICE_LOCKED_PATTERN.test(String(error))) throw error;
      throw new DeviceLockedError(`The "${type}" read failed while locked`, { cause: error });
    }
  }

  subscribe(type: SampleType, onChange: () => void): () => void {
    const listener = { type, onChange };
    this.listeners.add(listener);
    this.queueObservation();
    return () => this.listeners.delete(listener);
  }

  /** Consecutive calls share one configuration, because each new observer fires once. */
  private queueObservation(): void {
    if (this.isObservationQueued) return;
    this.isObservationQueued = true;
    this.observation = this.observation
      .then(() => {
        this.isObservationQueued = false;
        return this.observeSubscribedTypes();
      })
      .catch((error: unknown) => console.warn('Observing Health changes failed:', error));
  }

  /**
   * Without `configureBackgroundTypes`, an observer misses samples that started before it did.
   * That call discards the library's callbacks, so every type is subscribed again after it.
   */
  private async observeSubscribedTypes(): Promise<void> {
    const types = [...new Set([...this.listeners].map(({ type }) => type))];
    if (types.length === 0 || !(await wasPermissionRequested(types))) return;
    const identifiers = types.map((type) => IDENTIFIERS[type]);
    await configureBackgroundTypes(identifiers, UpdateFrequency.immediate);
    for (const type of types) {
      subscribeToChanges(IDENTIFIERS[type], () => this.notifyListeners(type));
    }
  }

  private notifyListeners(type: SampleType): void {
    for (const listener of this.listeners) {
      if (listener.type === type) listener.onChange();
    }
  }
}

/** The library can crash on a query for a type whose permission was never requested. */
async function wasPermissionRequested(types: SampleType[]): Promise<boolean> {
  const toRead = types.map((type) => IDENTIFIERS[type]);
  const status = await getRequestStatusForAuthorization({ toRead });
  if (status === AuthorizationRequestStatus.unknown) {
    throw new Error(`The authorization request status of ${types.join(', ')} is unknown`);
  }
  return status === AuthorizationRequestStatus.unnecessary;
}

async function querySamples(type: SampleType, start: number, end: number): Promise<Sample[]> {
  const filter = { date: { startDate: new Date(start), endDate: new Date(end) } };
  const limit = MAX_SAMPLES_PER_TYPE + 1;
  if (type === 'sleep') {
    return (await queryCategorySamples(IDENTIFIERS.sleep, { filter, limit })).map(mapSleepSample);
  }
  if (type === 'hrv' || type === 'rhr') {
    const options = { filter, limit, unit: UNITS[type] };
    const samples = await queryQuantitySamples(IDENTIFIERS[type], options);
    return samples.map((sample) => mapQuantitySample(type, sample));
  }
  // A statistics query counts energy that both the phone and the watch recorded once.
  const hours = await queryStatisticsCollectionForQuantity(
    IDENTIFIERS[type],
    [type === 'activeEnergy' ? 'cumulativeSum' : 'discreteAverage'],
    new Date(start),
    { hour: 1 },
    { filter, unit: UNITS[type] },
  );
  return hours.flatMap((hour) => mapHourlyStatistics(type, hour) ?? []);
}
