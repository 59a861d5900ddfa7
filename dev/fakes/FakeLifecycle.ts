import type { AppLifecycle, Unsubscribe } from '@/services/dependencies';

export class FakeLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly listeners = new Set<(isInForeground: boolean) => void>();

  setInForeground(isInForeground: boolean): void {
    this.isForeground = isInForeground;
    this.listeners.forEach((onChange) => onChange(isInForeground));
  }

  isInForeground(): boolean {
    return this.isForeground;
  }

  subscribe(onChange: (isInForeground: boolean) => void): Unsubscribe {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }
}
