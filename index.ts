import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createBackgroundTaskScheduler } from '@/adapters/BackgroundTaskScheduler';
import { showConfirmationAlert } from '@/adapters/ConfirmationAlert';
import { deviceClock } from '@/adapters/DeviceClock';
import { deviceHaptics } from '@/adapters/DeviceHaptics';
import { deviceLifecycle } from '@/adapters/DeviceLifecycle';
import { HealthKitSource } from '@/adapters/HealthKitSource';
import { localNotifier } from '@/adapters/LocalNotifier';
import { NativeTimePicker } from '@/adapters/NativeTimePicker';
import { shareSheet } from '@/adapters/ShareSheet';
import { sqliteDatabaseFile } from '@/adapters/SqliteDatabaseFile';
import Root from '@/app/root';
import { watchSyncModule } from '@/modules/watch-sync';
import type { AppDependencies } from '@/services/dependencies';

const dependencies: AppDependencies = {
  healthSource: new HealthKitSource(),
  clock: deviceClock,
  databaseFile: sqliteDatabaseFile,
  keyValueStore: AsyncStorage,
  notifier: localNotifier,
  syncChannel: watchSyncModule,
  appLifecycle: deviceLifecycle,
  backgroundScheduler: createBackgroundTaskScheduler(),
  fileSharer: shareSheet,
  haptics: deviceHaptics,
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  openSystemSettings: openSettings,
  requestConfirmation: showConfirmationAlert,
  TimePicker: NativeTimePicker,
};

void preventAutoHideAsync();

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(Root, { dependencies }),
  ),
);
