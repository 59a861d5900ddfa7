import { INPUT_APPEARANCES } from '@/constants/inputs';
import {
  BASELINE_NIGHTS,
  NORMAL_BAND_Z,
  POINTS_PER_SLEEP_HOUR,
  POINTS_PER_Z,
  POINTS_RANGES,
  WINDOW_END_TIME,
  WINDOW_START_TIME,
} from '@/scoring/constants';
import { INPUT_LABELS } from '@/scoring/reading-text';
import type { InputName } from '@/scoring/types';

import { formatNumber, formatPoints, formatTime } from '../text/format';
import type { Article } from './article';
import {
  HeartPointsIllustration,
  OwnChartIllustration,
  SleepPointsIllustration,
} from './Illustrations';

export const NIGHT_HOURS = `${formatTime(WINDOW_START_TIME)} and ${formatTime(WINDOW_END_TIME)}`;

const STEP_DEFINITION = `A step is how much your own value typically varies, and your normal range reaches ${formatNumber(NORMAL_BAND_Z, 1)} of a step either side of your baseline.`;

export const INPUT_ARTICLES: Record<InputName, Article> = {
  hrv: {
    ...INPUT_APPEARANCES.hrv,
    title: INPUT_LABELS.hrv,
    subtitle: 'The variation between heartbeats',
    sections: [
      {
        heading: 'What it is',
        paragraphs: [
          `Heart rate variability is how much the time between your heartbeats changes. Your watch records it as SDNN, and Dawnline averages every reading between ${NIGHT_HOURS}.`,
        ],
      },
      {
        heading: 'Compared only with you',
        paragraphs: [
          `HRV differs widely from person to person, so Dawnline uses no population norms. Your baseline is the median of your last ${BASELINE_NIGHTS} nights.`,
        ],
        Illustration: () => <OwnChartIllustration input="hrv" />,
      },
      {
        heading: 'How it is scored',
        paragraphs: [
          `Each step above your baseline adds ${POINTS_PER_Z.hrv} points and each step below takes ${POINTS_PER_Z.hrv}, ${formatLimits('hrv')}. ${STEP_DEFINITION}`,
          'Counting higher as better is a simplification. In elite athletes, rises have also come with poor adaptation to training.',
        ],
        Illustration: () => <HeartPointsIllustration input="hrv" />,
      },
    ],
    citationIds: ['taskForce1996', 'shaffer2017', 'nunan2010', 'plews2013', 'altini2021'],
  },
  rhr: {
    ...INPUT_APPEARANCES.rhr,
    title: INPUT_LABELS.rhr,
    subtitle: 'Your heart rate when you are still',
    sections: [
      {
        heading: 'Usually yesterday’s',
        paragraphs: [
          'Apple’s resting heart rate is a daytime estimate, made from the moments when you are awake and still. It isn’t measured during your sleep, and your watch revises it as the day goes on.',
          'So the value in your morning score is usually yesterday’s. Tap Resting HR on Today to see which day it is from.',
        ],
      },
      {
        heading: 'Compared only with you',
        paragraphs: [
          `In one large study, adults’ usual resting heart rates ran from 40 to 109 bpm. Your baseline is the median of your own last ${BASELINE_NIGHTS} days.`,
        ],
        Illustration: () => <OwnChartIllustration input="rhr" />,
      },
      {
        heading: 'How it is scored',
        paragraphs: [
          `Each step above your baseline takes ${-POINTS_PER_Z.rhr} points, and a lower value adds a few, ${formatLimits('rhr')}. ${STEP_DEFINITION}`,
        ],
        Illustration: () => <HeartPointsIllustration input="rhr" />,
      },
    ],
    citationIds: ['altini2021', 'quer2020', 'oGrady2024'],
  },
  sleep: {
    ...INPUT_APPEARANCES.sleep,
    title: INPUT_LABELS.sleep,
    subtitle: 'Time asleep against your target',
    sections: [
      {
        heading: 'What counts',
        paragraphs: [
          `All time asleep between ${NIGHT_HOURS} counts, evening naps included. Time in bed or awake doesn’t, and sleep that two apps both recorded counts once.`,
          'A watch only estimates sleep, and often differs from a sleep laboratory.',
        ],
        Illustration: () => <OwnChartIllustration input="sleep" />,
      },
      {
        heading: 'How it is scored',
        paragraphs: [
          `Each hour above or below your target is worth ${POINTS_PER_SLEEP_HOUR} points, ${formatLimits('sleep')}. The arrow beside your sleep compares it with your usual night instead.`,
        ],
        Illustration: SleepPointsIllustration,
      },
      {
        heading: 'Your target',
        paragraphs: [
          'You choose the target in Settings. Sleep experts recommend seven hours or more for adults.',
          'The “+1 h sleep” line repeats the sum with one more hour. It is arithmetic, not a prediction of how you would have felt.',
        ],
      },
    ],
    citationIds: ['watson2015', 'vanDongen2003', 'miller2022'],
  },
};

function formatLimits(input: InputName): string {
  const { min, max } = POINTS_RANGES[input];
  return `within limits of ${formatPoints(min)} and ${formatPoints(max)}`;
}
