import { useState, type ReactElement, type ReactNode } from 'react';

import { COLORS } from '@/constants/colors';
import { useAppState } from '@/hooks/useAppController';
import { useNightsUntilBaseline } from '@/hooks/useNightsUntilBaseline';
import { MIN_BASELINE_NIGHTS } from '@/scoring/constants';
import { hasOnlyInBedSamples } from '@/scoring/sleep-checks';
import type { InputName, MorningReading, NightSummary } from '@/scoring/types';

import { REASON_ICONS, formatNoScoreMessage, formatNoScoreTitle } from '../text/no-score-text';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';
import { NoticeCard } from '../ui/NoticeCard';
import { Section } from '../ui/Section';
import { BaselineProgress } from './BaselineProgress';
import { InputRow } from './InputRow';
import { InShortCard } from './InShortCard';
import { NightTimeline } from './NightTimeline';
import { NoScoreHero } from './NoScoreHero';
import { ScoreHero } from './ScoreHero';
import { VisibleSum } from './VisibleSum';
import { WhatIfCard } from './WhatIfCard';

const SLEEP_TRACKING_STEPS = [
  'Open the Watch app on your iPhone and tap Sleep.',
  'Turn on Track Sleep with Apple Watch.',
  'Wear your watch to bed with the Sleep Focus on.',
];

interface MorningExplanationProps {
  reading: MorningReading;
  night: NightSummary;
  isToday: boolean;
  /** Cards to show directly below the score, or below the reason that there is none. */
  notices?: ReactNode;
  onOpenInput: (input: InputName) => void;
  onOpenConfidence: () => void;
}

/** One morning's score and everything behind it, or the reason that it has no score. */
export function MorningExplanation(props: MorningExplanationProps): ReactElement {
  const { reading, night, onOpenInput } = props;
  const { score, inputs, whatIfPlusHourSleep } = reading;
  return (
    <>
      {score === null ? <NoScoreOverview {...props} /> : <ScoreOverview {...props} />}
      {inputs.some(({ value }) => value !== null) && (
        <>
          <Section
            title={score === null ? 'What was recorded' : 'What made it'}
            accessory={score !== null && <VisibleSum inputs={inputs} />}
          >
            {inputs.map((result) => (
              <InputRow
                key={result.input}
                result={result}
                reading={reading}
                onPress={() => onOpenInput(result.input)}
              />
            ))}
            {score !== null && whatIfPlusHourSleep !== null && (
              <WhatIfCard score={score} whatIfScore={whatIfPlusHourSleep} />
            )}
          </Section>
          <Section title="HRV coverage">
            <NightTimeline night={night} />
          </Section>
        </>
      )}
    </>
  );
}

function ScoreOverview(props: MorningExplanationProps): ReactElement | null {
  const { reading, isToday, notices, onOpenConfidence } = props;
  // A score that was already stored when this appeared is not new, so its ring does not fill again.
  const [mountedAtMs] = useState(useAppState(({ nowMs }) => nowMs));
  if (reading.score === null || reading.confidence === null) return null;
  return (
    <>
      <ScoreHero
        score={reading.score}
        confidence={reading.confidence}
        isAnimated={isToday && reading.computedAt >= mountedAtMs}
        onOpenConfidence={onOpenConfidence}
      />
      {notices}
      <InShortCard reading={reading} />
    </>
  );
}

function NoScoreOverview(props: MorningExplanationProps): ReactElement | null {
  const { reading, night, isToday, notices } = props;
  const { reasonCode, notes, inputs } = reading;
  const isWindowOpen = useAppState(({ nowMs }) => nowMs < night.window.end);
  const nightsUntilScore = useNightsUntilBaseline(MIN_BASELINE_NIGHTS);
  const context = { reading, night, isToday, isWindowOpen, nightsUntilScore };
  if (reasonCode === null) return null;
  return (
    <>
      <NoScoreHero
        icon={REASON_ICONS[reasonCode]}
        title={formatNoScoreTitle(context)}
        message={formatNoScoreMessage(reasonCode, context)}
      />
      {notices}
      {hasOnlyInBedSamples(night) && (
        <NoticeCard
          icon="moon"
          color={COLORS.sleep}
          title="Turn on sleep tracking"
          message="Only time in bed was recorded. Your watch records time asleep once its sleep tracking is on."
          steps={SLEEP_TRACKING_STEPS}
        />
      )}
      {notes.length > 0 && reasonCode !== 'sleepOutsideWindow' && (
        <Card>
          {notes.map((note) => (
            <Note key={note} text={note} />
          ))}
        </Card>
      )}
      {reasonCode === 'insufficientBaseline' && (
        <Section title="Your baseline">
          {inputs.map((result) => (
            <BaselineProgress key={result.input} result={result} />
          ))}
          {isToday && inputs.some(({ value }) => value !== null) && (
            <Note text="Last night joins your baseline tomorrow." />
          )}
        </Section>
      )}
    </>
  );
}
