import type { FakeDevice } from '@/dev/fakes/fake-device';

/** An "error" fails one operation. A "crash" also fails all later ones, like a killed process. */
export type FaultMode = 'error' | 'crash';

/** Numbers a device's SQL statements and its calls to the other stores, and fails a chosen one. */
export class FaultInjector {
  /** A view of the original device, with which it shares all stored data. */
  readonly device: FakeDevice;
  hasInjected = false;
  private fault: { operationIndex: number; mode: FaultMode } | null = null;
  private operationCount = 0;

  constructor(device: FakeDevice) {
    const databaseFile = this.wrapMethods(device.databaseFile, ['open', 'delete']);
    this.device = {
      ...device,
      databaseFile: {
        open: async () =>
          this.wrapMethods(await databaseFile.open(), ['execAsync', 'runAsync', 'getAllAsync']),
        delete: () => databaseFile.delete(),
      },
      keyValueStore: this.wrapMethods(device.keyValueStore, [
        'getItem',
        'setItem',
        'getAllKeys',
        'multiRemove',
      ]),
      syncChannel: this.wrapMethods(device.syncChannel, ['readSnapshot', 'writeSnapshot']),
      notifier: this.wrapMethods(device.notifier, ['getPermission', 'scheduleAt', 'cancel']),
      backgroundScheduler: this.wrapMethods(device.backgroundScheduler, ['scheduleAt', 'cancel']),
      fileSharer: this.wrapMethods(device.fileSharer, ['deleteTemporaryFiles']),
    };
  }

  /** `operationIndex` counts from this call. */
  scheduleFault(operationIndex: number, mode: FaultMode): void {
    this.fault = { operationIndex, mode };
    this.operationCount = 0;
  }

  clearFault(): void {
    this.fault = null;
  }

  private wrapMethods<Target extends object>(target: Target, names: (keyof Target)[]): Target {
    const wrapper = Object.create(target);
    for (const name of names) {
      wrapper[name] = async (...parameters: unknown[]) => {
        this.countOperation(String(name));
        return Reflect.apply(target[name] as () => unknown, target, parameters);
      };
    }
    return wrapper;
  }

  private countOperation(name: string): void {
    const index = this.operationCount++;
    if (this.fault === null || index < this.fault.operationIndex) return;
    if (index > this.fault.operationIndex && this.fault.mode === 'error') return;
    this.hasInjected = true;
    throw new Error(`Injected failure of ${name} at operationIndex=${index}`);
  }
}

/**
 * Calls `runWithFault` with 0, 1, 2 and so on, until the injector that it returns was never
 * reached. Returns the number of injected faults.
 */
export async function injectAtEveryOperation(
  runWithFault: (operationIndex: number) => Promise<FaultInjector>,
): Promise<number> {
  let operationIndex = 0;
  while ((await runWithFault(operationIndex)).hasInjected) operationIndex += 1;
  return operationIndex;
}
