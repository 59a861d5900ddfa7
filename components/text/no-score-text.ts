import type { IconName } from '@/constants/inputs';
import { isResetInEffect } from '@/scoring/baseline-status';
import { MIN_BASELINE_NIGHTS } from '@/scoring/constants';
import { formatCount, formatDuration } from '@/scoring/quantity-text';
import { hasOnlyEveningSleep, hasOnlyInBedSamples } from '@/scoring/sleep-checks';
import type { MorningReading, NightSummary, ReasonCode } from '@/scoring/types';

import { formatDate } from './format';

export const REASON_ICONS: Record<ReasonCode, IconName> = {
  insufficientBaseline: 'hourglass-outline',
  missingAllInputs: 'watch-outline',
  missingHrvAndRhr: 'pulse-outline',
  missingSleep: 'moon-outline',
  sleepOutsideWindow: 'partly-sunny-outline',
  insufficientWearTime: 'battery-dead-outline',
};

export interface NoScoreContext {
  reading: MorningReading;
  night: NightSummary;
  /** Only today's text says what to do next. */
  isToday: boolean;
  isWindowOpen: boolean;
  nightsUntilScore: number;
}

export function formatNoScoreTitle({ reading: { summary }, isToday }: NoScoreContext): string {
  const reason = `${summary[0].toLowerCase()}${summary.slice(1)}`;
  return `${isToday ? 'No score today' : 'No score'} –\n${reason}`;
}

export function formatNoScoreMessage(reasonCode: ReasonCode, context: NoScoreContext): string {
  const [fact, nextStep] = formatSentences(reasonCode, context);
  return context.isToday ? `${fact} ${nextStep}`.trim() : fact;
}

function formatSentences(reasonCode: ReasonCode, context: NoScoreContext): [string, string] {
  const { night } = context;
  const syncStep = 'If you wore your watch, keep it near your iPhone and pull down to refresh.';
  switch (reasonCode) {
    case 'insufficientBaseline':
      return [`${formatResetSentence(context)}${formatBaselineSentence(context)}`, ''];
    case 'missingAllInputs':
      return ['Dawnline found no HRV, resting HR or sleep for this night.', syncStep];
    case 'missingHrvAndRhr':
      return ['Dawnline found your sleep, but a score also needs HRV or resting HR.', syncStep];
    case 'missingSleep':
      if (hasOnlyInBedSamples(night)) return ['Health has time in bed, but no time asleep.', ''];
      if (hasOnlyEveningSleep(night)) return ['So far, Health has only an evening nap.', syncStep];
      if (context.isWindowOpen)
        return [
          'Last night’s sleep hasn’t arrived yet.',
          'It can take a while after you wake. Keep your watch near your iPhone.',
        ];
      return ['Dawnline found no sleep between the evening and noon.', syncStep];
    case 'sleepOutsideWindow':
      return [
        `You slept ${formatDuration(night.sleepAfterWindowMin)} after noon and only ${formatDuration(night.sleep?.minutes ?? 0)} before it, so a score would miss most of your sleep.`,
        'Scores return with your next night’s sleep.',
      ];
    case 'insufficientWearTime':
      return [
        'Your watch stopped recording for part of the night, so your sleep may look shorter than it was.',
        'Charge it before bed to record the whole night.',
      ];
  }
}

function formatResetSentence({ reading: { date, baselineResetAt } }: NoScoreContext): string {
  if (baselineResetAt === null || !isResetInEffect(baselineResetAt, date)) return '';
  return `Your baseline restarted on ${formatDate(baselineResetAt, 'dayAndMonth')}. `;
}

function formatBaselineSentence({ isToday, nightsUntilScore }: NoScoreContext): string {
  if (!isToday || nightsUntilScore > MIN_BASELINE_NIGHTS) {
    return `Dawnline needs ${MIN_BASELINE_NIGHTS} nights of HRV, resting HR and sleep to learn your normal.`;
  }
  return `Wear your watch to bed for ${formatCount(nightsUntilScore, 'more night')} and your score appears.`;
}
