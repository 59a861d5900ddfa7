import type { Snapshot } from '@/services/sync/snapshot';
import type { OpaqueReading, SyncChannel } from '@/services/sync/SyncChannel';

export class MemorySyncChannel implements SyncChannel {
  watchReadings: OpaqueReading[] = [];
  private snapshotJson: string | null = null;

  getSnapshot(): Snapshot | null {
    return this.snapshotJson === null ? null : JSON.parse(this.snapshotJson);
  }

  async readSnapshot(): Promise<string | null> {
    return this.snapshotJson;
  }

  async writeSnapshot(snapshotJson: string): Promise<void> {
    const previous = this.getSnapshot();
    this.snapshotJson = snapshotJson;
    if (previous && previous.generationStartedAt !== this.getSnapshot()?.generationStartedAt) {
      this.watchReadings = [];
    }
  }

  async readWatchReadings(): Promise<OpaqueReading[]> {
    return this.watchReadings;
  }
}
