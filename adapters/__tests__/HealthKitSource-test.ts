import * as healthKit from '@kingstinct/react-native-healthkit';
import {
  AuthorizationRequestStatus,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit/types';

import { SAMPLE_TYPES } from '@/scoring/types';
import { DeviceLockedError, MAX_SAMPLES_PER_TYPE } from '@/services/refresh/HealthSource';
import { flushPromises } from '@/test/builders/app';
import {
  buildSleepAnalysisSample,
  EMPTY_HOUR,
  ENERGY_HOUR,
  HEART_RATE_HOUR,
  HRV_SAMPLE,
  RHR_SAMPLE,
} from '@/test/builders/healthkit';
import { toMs } from '@/test/builders/time';

import { HealthKitSource } from '../HealthKitSource';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  configureBackgroundTypes: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
  subscribeToChanges: jest.fn(),
}));

const library = jest.mocked(healthKit);

const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RHR = 'HKQuantityTypeIdentifierRestingHeartRate';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';

const START = toMs('00:00');
const END = toMs('23:00');
const filter = { date: { startDate: new Date(START), endDate: new Date(END) } };
const limit = MAX_SAMPLES_PER_TYPE + 1;

let source;

function setRequestStatus(status) {
  library.getRequestStatusForAuthorization.mockResolvedValue(status);
}

beforeEach(() => {
  jest.resetAllMocks();
  setRequestStatus(AuthorizationRequestStatus.unnecessary);
  source = new HealthKitSource();
});

test('requests read access only, for the five types', async () => {
  await source.requestPermissions(SAMPLE_TYPES);

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: [HRV, RHR, SLEEP, ENERGY, HEART_RATE],
  });
});

describe('getSamples', () => {
  test.each([
    ['hrv', 'ms', HRV, HRV_SAMPLE],
    ['rhr', 'count/min', RHR, RHR_SAMPLE],
  ])('reads %s in %s', async (type, unit, identifier, sample) => {
    library.queryQuantitySamples.mockResolvedValue([sample]);

    expect(await source.getSamples(type, START, END)).toEqual([
      {
        id: sample.uuid,
        type,
        start: sample.startDate.getTime(),
        end: sample.endDate.getTime(),
        value: sample.quantity,
        source: 'Apple Watch',
      },
    ]);
    expect(library.queryQuantitySamples).toHaveBeenCalledWith(identifier, { filter, limit, unit });
  });

  test('reads sleep in minutes', async () => {
    library.queryCategorySamples.mockResolvedValue([buildSleepAnalysisSample(4)]);

    expect(await source.getSamples('sleep', START, END)).toMatchObject([
      { type: 'sleep', start: toMs('01:00'), end: toMs('01:30'), value: 30, stage: 'asleepDeep' },
    ]);
    expect(library.queryCategorySamples).toHaveBeenCalledWith(SLEEP, { filter, limit });
  });

  test.each([
    ['activeEnergy', 'cumulativeSum', 'kcal', ENERGY, ENERGY_HOUR, 42.5],
    ['heartRate', 'discreteAverage', 'count/min', HEART_RATE, HEART_RATE_HOUR, 58],
  ])('reads %s as an hourly %s in %s', async (type, statistic, unit, identifier, hour, value) => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValue([hour]);

    expect(await source.getSamples(type, START, END)).toMatchObject([
      { type, start: toMs('01:00'), end: toMs('02:00'), value },
    ]);
    expect(library.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      identifier,
      [statistic],
      new Date(START),
      { hour: 1 },
      { filter, unit },
    );
  });

  test('does not count an hour without data as worn', async () => {
    library.queryStatisticsCollectionForQuantity.mockResolvedValue([EMPTY_HOUR]);

    expect(await source.getSamples('heartRate', START, END)).toEqual([]);
  });

  test('makes no query before permission was requested', async () => {
    setRequestStatus(AuthorizationRequestStatus.shouldRequest);

    expect(await source.getSamples('hrv', START, END)).toEqual([]);
    expect(library.queryQuantitySamples).not.toHaveBeenCalled();
  });

  test('fails instead of returning no samples if the request status is unknown', async () => {
    setRequestStatus(AuthorizationRequestStatus.unknown);

    await expect(source.getSamples('hrv', START, END)).rejects.toThrow('unknown');
  });

  test('reports Code=6 as a locked device', async () => {
    library.queryQuantitySamples.mockRejectedValue(
      new Error('Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"'),
    );
    await expect(source.getSamples('hrv', START, END)).rejects.toThrow(DeviceLockedError);
  });

  test.each(['Code=5', 'Code=60'])('passes on an error with %s', async (code) => {
    const error = new Error(`Error Domain=com.apple.healthkit ${code}`);
    library.queryQuantitySamples.mockRejectedValue(error);

    await expect(source.getSamples('hrv', START, END)).rejects.toBe(error);
  });
});

describe('subscribe', () => {
  const callbacks = new Map();

  // Like the library, each configuration discards the callbacks, and a type has at most one.
  beforeEach(() => {
    callbacks.clear();
    library.configureBackgroundTypes.mockImplementation(async () => {
      await Promise.resolve();
      callbacks.clear();
    });
    library.subscribeToChanges.mockImplementation((identifier, callback) => {
      callbacks.set(identifier, callback);
    });
  });

  async function subscribeTo(type) {
    const onChange = jest.fn();
    const unsubscribe = source.subscribe(type, onChange);
    await flushPromises();
    return { onChange, unsubscribe };
  }

  test('configures background delivery once for consecutive calls', async () => {
    await Promise.all(['hrv', 'rhr', 'sleep'].map(subscribeTo));

    expect(library.configureBackgroundTypes.mock.calls).toEqual([
      [[HRV, RHR, SLEEP], UpdateFrequency.immediate],
    ]);
  });

  test('subscribes every type after the latest configuration', async () => {
    await subscribeTo('hrv');
    await subscribeTo('sleep');

    expect([...callbacks.keys()]).toEqual([HRV, SLEEP]);
  });

  test('notifies only the listener of the changed type', async () => {
    const [hrv, sleep] = await Promise.all(['hrv', 'sleep'].map(subscribeTo));
    callbacks.get(SLEEP)();

    expect(sleep.onChange).toHaveBeenCalledTimes(1);
    expect(hrv.onChange).not.toHaveBeenCalled();
  });

  test('does not notify after unsubscribing', async () => {
    const { onChange, unsubscribe } = await subscribeTo('hrv');
    unsubscribe();
    callbacks.get(HRV)();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('starts observing only once permission has been requested', async () => {
    setRequestStatus(AuthorizationRequestStatus.shouldRequest);
    await subscribeTo('hrv');
    expect(callbacks.size).toBe(0);

    setRequestStatus(AuthorizationRequestStatus.unnecessary);
    await source.requestPermissions(SAMPLE_TYPES);
    await flushPromises();
    expect([...callbacks.keys()]).toEqual([HRV]);
  });
});
