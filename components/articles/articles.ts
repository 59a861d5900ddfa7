import { COLORS } from '@/constants/colors';
import {
  BASE_SCORE,
  BASELINE_NIGHTS,
  HIGH_CONFIDENCE_HRV_READINGS,
  MAX_SCORE,
  MIN_BASELINE_NIGHTS,
  WINDOW_END_TIME,
} from '@/scoring/constants';

import { formatTime } from '../text/format';
import type { Article } from './article';
import {
  BaseScoreIllustration,
  ConfidenceLevelsIllustration,
  OwnNightIllustration,
  PointsRangesIllustration,
  ScoreLevelsIllustration,
} from './Illustrations';
import { INPUT_ARTICLES, NIGHT_HOURS } from './input-articles';

const SCORE_ARTICLE: Article = {
  title: 'Score',
  subtitle: 'Three inputs, one number',
  icon: 'speedometer',
  color: COLORS.better,
  sections: [
    {
      heading: `It starts at ${BASE_SCORE}`,
      paragraphs: [
        `A morning with your usual HRV, your usual resting HR and sleep on target scores ${BASE_SCORE} of ${MAX_SCORE}. The tick on the ring marks that spot.`,
      ],
      Illustration: BaseScoreIllustration,
    },
    {
      heading: 'Each input adds or takes points',
      paragraphs: [
        `HRV and resting HR are compared with your baseline: the median of your last ${BASELINE_NIGHTS} nights, which a few odd nights barely move. Sleep is compared with your target.`,
        'The starting value, the weights and the limits are Dawnline’s own design. No study has tested this score.',
      ],
      Illustration: PointsRangesIllustration,
    },
    {
      heading: 'What the labels mean',
      paragraphs: [
        'They describe the morning against your own normal. They are not training or medical advice.',
      ],
      Illustration: ScoreLevelsIllustration,
    },
    {
      heading: 'When it can change',
      paragraphs: [
        `Until ${formatTime(WINDOW_END_TIME)}, the score follows new data from your watch, and a note tells you what changed. It is final once Dawnline has read the whole night.`,
        `Without ${MIN_BASELINE_NIGHTS} nights of baseline, without sleep, or with neither HRV nor resting HR, there is no score. Dawnline says why, and never fills in a number.`,
      ],
    },
  ],
  citationIds: ['leys2013', 'buchheit2014', 'altini2021'],
};

const CONFIDENCE_ARTICLE: Article = {
  title: 'Confidence',
  subtitle: 'How far to trust a score',
  icon: 'shield-checkmark',
  color: COLORS.accent,
  sections: [
    {
      heading: 'Three levels',
      paragraphs: [
        'Confidence tells you how much data a score rests on. The levels are Dawnline’s own design. Tap the badge on Today to see what set yours.',
      ],
      Illustration: ConfidenceLevelsIllustration,
    },
    {
      heading: 'High is not exact',
      paragraphs: [
        'In one study, Apple Watch differed from a chest strap by about 29% for HRV and 6% for resting heart rate, on average.',
        'Several mornings say more than one, and no heart measure captures everything about how you feel.',
      ],
    },
  ],
  citationIds: ['buchheit2014', 'oGrady2024', 'plews2014'],
};

const COVERAGE_ARTICLE: Article = {
  title: 'Coverage',
  subtitle: 'How much HRV was measured',
  icon: 'stats-chart',
  color: COLORS.morning,
  sections: [
    {
      heading: 'A few minutes a night',
      paragraphs: [
        `Your watch doesn’t measure HRV all night. It takes a reading of about a minute every few hours, and Dawnline uses those between ${NIGHT_HOURS}.`,
        'Each dot is one reading: solid while you slept, hollow while you were awake. Both count.',
      ],
      Illustration: OwnNightIllustration,
    },
    {
      heading: 'Why it matters',
      paragraphs: [
        `Single readings vary a lot, so with fewer than ${HIGH_CONFIDENCE_HRV_READINGS}, Dawnline adds a note and lowers its confidence.`,
        'HRV also depends on how long a recording is, so these values can’t be compared with five-minute or all-night ones from other devices.',
      ],
    },
  ],
  citationIds: ['taskForce1996', 'shaffer2017', 'hernando2018'],
};

export const TOPICS = ['score', 'hrv', 'rhr', 'sleep', 'confidence', 'coverage'] as const;
export type Topic = (typeof TOPICS)[number];

export const ARTICLES: Record<Topic, Article> = {
  score: SCORE_ARTICLE,
  ...INPUT_ARTICLES,
  confidence: CONFIDENCE_ARTICLE,
  coverage: COVERAGE_ARTICLE,
};
