import { deviceEnvironmentModule } from '@/modules/device-environment';
import type { Clock } from '@/services/dependencies';

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMin: (timestampMs) => deviceEnvironmentModule.getUtcOffsetMin(timestampMs),
};
