import type { DatabaseFile } from '@/services/storage/Database';

import type { FakeDevice } from '../fakes/fake-device';
import { prepareDevice } from '../replay/replay-scenario';
import type { NamedScenario } from './named-scenarios';
import { createWearerScenario } from './wearer-scenario';

/** Returns a device in the state of `scenario`, just before the app launches. */
export async function createScenarioDevice(
  scenario: NamedScenario,
  databaseFile: DatabaseFile,
  standIns: Partial<FakeDevice> = {},
): Promise<FakeDevice> {
  const device = await prepareDevice(createWearerScenario(scenario), databaseFile);
  Object.assign(device, standIns);
  if (scenario.isFreshInstall) device.keyValueStore.items.clear();
  else device.notifier.permission = 'granted';
  device.healthSource.deniedTypes = scenario.deniedTypes ?? [];
  device.healthSource.readBehavior = scenario.readBehavior ?? 'succeed';
  await scenario.applyFault?.(device);
  return device;
}
