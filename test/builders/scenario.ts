import { buildHistorySamples } from './samples';
import { TIME_ZONE, TODAY } from './time';

export const SCENARIO_SAMPLES = buildHistorySamples().map((sample) => ({
  ...sample,
  start: new Date(sample.start).toISOString(),
  end: new Date(sample.end).toISOString(),
}));

export function buildRefresh(time: string, fields: object = {}): object {
  return { refreshAt: `${TODAY}T${time}:00Z`, ...fields };
}

/** Returns the text of a scenario file. By default, its one refresh scores 62. */
export function formatScenario(fields: object = {}): string {
  return JSON.stringify({
    timeZone: TIME_ZONE,
    samples: SCENARIO_SAMPLES,
    refreshes: [buildRefresh('08:00')],
    ...fields,
  });
}
