// Hashed notes use these formats, so a change here must also be made in the Swift scorer.
import { roundHalfUp } from './statistics';

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats `minutes`, rounded, as "45 min", "7 h" or "7 h 18 min". */
export function formatDuration(minutes: number): string {
  const wholeMinutes = roundHalfUp(minutes);
  const hours = Math.floor(wholeMinutes / 60);
  const remainder = wholeMinutes % 60;
  if (hours === 0) return `${remainder} min`;
  return remainder === 0 ? `${hours} h` : `${hours} h ${remainder} min`;
}
