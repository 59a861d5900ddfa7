import { useEffect, useState } from 'react';

import type { FakeDevice } from '../fakes/fake-device';
import { prepareDevice } from '../replay/replay-scenario';
import { parseScenario } from '../replay/scenario';
import { createLongHistoryDevice, type LongHistoryOptions } from '../scenarios/long-history';
import { DEFAULT_SCENARIO_NAME, getNamedScenario } from '../scenarios/named-scenarios';
import { createScenarioDevice } from '../scenarios/scenario-device';
import { DownloadFileSharer } from './browser-files';
import { showPreviewAlert } from './PreviewAlert';
import { PreviewDatabaseFile } from './PreviewDatabaseFile';
import { PreviewTimePicker } from './PreviewTimePicker';

/** A named scenario, unless a file or a long history is given. A new object restarts the app. */
export interface ScenarioSource {
  name: string;
  file?: File;
  longHistory?: LongHistoryOptions;
}

/** Reads `?scenario=NAME`, or `?historyDays=COUNT&seed=SEED`. A development build has no URL. */
export function readSourceFromUrl(): ScenarioSource {
  const parameters = new URLSearchParams(globalThis.location?.search);
  const historyDays = Number(parameters.get('historyDays'));
  if (!historyDays) return { name: parameters.get('scenario') ?? DEFAULT_SCENARIO_NAME };
  const seed = Number(parameters.get('seed'));
  return { name: `${historyDays} days`, longHistory: { seed, historyDays } };
}

interface PreviewDevice {
  source: ScenarioSource;
  device?: FakeDevice;
  errorMessage?: string;
}

/** Returns null while the device for `source` is being prepared. */
export function usePreviewDevice(source: ScenarioSource): PreviewDevice | null {
  const [result, setResult] = useState<PreviewDevice | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void createPreviewDevice(source)
      .then(
        (device) => ({ source, device }),
        (error: Error) => ({ source, errorMessage: error.message }),
      )
      .then((prepared) => isCurrent && setResult(prepared));
    return () => {
      isCurrent = false;
    };
  }, [source]);

  return result?.source === source ? result : null;
}

async function createPreviewDevice({
  name,
  file,
  longHistory,
}: ScenarioSource): Promise<FakeDevice> {
  const databaseFile = new PreviewDatabaseFile();
  const standIns: Partial<FakeDevice> = {
    TimePicker: PreviewTimePicker,
    fileSharer: new DownloadFileSharer(),
    requestConfirmation: showPreviewAlert,
    openSystemSettings: async () => {
      await showPreviewAlert({
        title: 'Settings',
        message: 'An iPhone opens its Settings app here.',
      });
    },
  };
  if (longHistory)
    return Object.assign(await createLongHistoryDevice(longHistory, databaseFile), standIns);
  if (!file) return createScenarioDevice(getNamedScenario(name), databaseFile, standIns);
  const device = await prepareDevice(parseScenario(await file.text()), databaseFile);
  return Object.assign(device, standIns);
}
