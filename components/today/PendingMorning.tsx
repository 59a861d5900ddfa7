import type { ReactElement, ReactNode } from 'react';

import { COLORS, SCORE_TONE_COLORS } from '@/constants/colors';
import { useAppController, useAppState } from '@/hooks/useAppController';
import { useLatestMorning } from '@/hooks/useMorningReading';
import { useSettings } from '@/hooks/useSettings';
import { addDays, toTimestamp } from '@/scoring/calendar';
import { getScoreLevel } from '@/scoring/interpretation';
import { PENDING_SUMMARY } from '@/scoring/reading-text';
import type { IsoDate } from '@/scoring/types';

import { NoScoreHero } from '../morning/NoScoreHero';
import { formatDate, formatTime } from '../text/format';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { Section } from '../ui/Section';

interface PendingMorningProps {
  notices: ReactNode;
  onOpenMorning: (date: IsoDate) => void;
}

/** Today before its night has been read, with the latest earlier score under its own date. */
export function PendingMorning({ notices, onOpenMorning }: PendingMorningProps): ReactElement {
  const today = useAppState((state) => state.today);
  const latest = useLatestMorning(({ reading }) => reading.state === 'scored')?.reading;
  return (
    <>
      <PendingHero />
      {notices}
      {latest && latest.score !== null && (
        <Section title={latest.date === addDays(today, -1) ? 'Yesterday' : 'Your last score'}>
          <EarlierScoreCard
            date={latest.date}
            score={latest.score}
            onPress={() => onOpenMorning(latest.date)}
          />
        </Section>
      )}
    </>
  );
}

function PendingHero(): ReactElement {
  const { clock } = useAppController().dependencies;
  const { notBefore } = useSettings();
  const isTooEarly = useAppState(
    ({ nowMs, today }) => nowMs < toTimestamp(today, notBefore, clock.getUtcOffsetMin),
  );
  const hasFailed = useAppState((state) => state.refreshFailure !== null);

  if (isTooEarly) {
    const message = `Dawnline scores your night from ${formatTime(notBefore)}.`;
    return (
      <NoScoreHero icon="moon" iconColor={COLORS.sleep} title={PENDING_SUMMARY} message={message} />
    );
  }
  return (
    <NoScoreHero
      icon={hasFailed ? 'sunny-outline' : null}
      iconColor={COLORS.morning}
      title={PENDING_SUMMARY}
      message={hasFailed ? 'Last night hasn’t been read yet.' : 'Reading last night from Health…'}
    />
  );
}

interface EarlierScoreCardProps {
  date: IsoDate;
  score: number;
  onPress: () => void;
}

function EarlierScoreCard({ date, score, onPress }: EarlierScoreCardProps): ReactElement {
  const { label, tone } = getScoreLevel(score);
  const title = formatDate(date, 'long');
  return (
    <PressableCard accessibilityLabel={`${title}. Score ${score}. ${label}`} onPress={onPress}>
      <IconRow
        icon="calendar"
        color={SCORE_TONE_COLORS[tone]}
        title={title}
        subtitle={label}
        accessory={<AppText variant="heading">{score}</AppText>}
        hasChevron
      />
    </PressableCard>
  );
}
