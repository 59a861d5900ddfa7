import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Topic } from '@/components/articles/articles';
import type { InputName, IsoDate } from '@/scoring/types';
import type { Settings } from '@/services/storage/settings';

export type RouteParameters = {
  Welcome: undefined;
  HealthAccess: undefined;
  SleepTarget: undefined;
  MorningTime: Pick<Settings, 'sleepTargetMin'>;
  ReadingHistory: Pick<Settings, 'sleepTargetMin' | 'notBefore' | 'isReminderEnabled'>;

  Today: undefined;
  Morning: { date: IsoDate };
  Breakdown: { date: IsoDate; input: InputName };
  Confidence: { date: IsoDate };
  Trends: undefined;
  MorningAfter: undefined;
  HowItWorks: undefined;
  Topic: { topic: Topic };
  /** With a topic, only that topic's sources are listed. */
  Sources: { topic: Topic } | undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;
