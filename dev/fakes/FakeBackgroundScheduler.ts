import type { BackgroundScheduler, Unsubscribe } from '@/services/dependencies';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  scheduledMs: number | null = null;
  private readonly listeners = new Set<() => Promise<void>>();

  async runTask(): Promise<void> {
    await Promise.all([...this.listeners].map((onWake) => onWake()));
  }

  async scheduleAt(timeMs: number): Promise<void> {
    this.scheduledMs = timeMs;
  }

  async cancel(): Promise<void> {
    this.scheduledMs = null;
  }

  subscribe(onWake: () => Promise<void>): Unsubscribe {
    this.listeners.add(onWake);
    return () => this.listeners.delete(onWake);
  }
}
