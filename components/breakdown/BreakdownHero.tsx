import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { INPUT_APPEARANCES } from '@/constants/inputs';
import { SPACING } from '@/constants/spacing';
import { useAppController } from '@/hooks/useAppController';
import { toLocalDate, toLocalTime, type GetUtcOffsetMin } from '@/scoring/calendar';
import { hasBand } from '@/scoring/interpretation';
import { formatCount, formatDuration } from '@/scoring/quantity-text';
import { INPUT_NOUNS } from '@/scoring/reading-text';
import { findMainSleep } from '@/scoring/sleep-checks';
import type { InputName, InputResult, MorningReading, NightSummary } from '@/scoring/types';

import { getBandSymbol } from '../morning/band-symbol';
import { formatDate, formatInputNumber, formatTime } from '../text/format';
import { BAND_LABELS } from '../text/input-text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PageIntro } from '../ui/PageIntro';

interface BreakdownHeroProps {
  result: InputResult;
  reading: MorningReading;
  night: NightSummary;
}

/** The value, its band, and when it was measured. */
export function BreakdownHero({ result, reading, night }: BreakdownHeroProps): ReactElement {
  const { clock } = useAppController().dependencies;
  const { input, value, band } = result;
  const { icon, color, unit } = INPUT_APPEARANCES[input];
  if (value === null) {
    const message = `Dawnline found no ${INPUT_NOUNS[input]} for the morning of ${formatDate(night.date, 'long')}.`;
    return <PageIntro icon={icon} color={color} title="Not recorded" message={message} />;
  }

  const symbol = getBandSymbol(result);
  return (
    <View style={styles.hero}>
      <View accessible style={styles.value}>
        <AppText variant="display" isFixedSize>
          {formatInputNumber(result, value)}
        </AppText>
        <AppText variant="lead" color={COLORS.secondaryText}>
          {unit}
        </AppText>
      </View>
      {hasBand(result, reading) && (
        <Badge
          icon={symbol.name}
          color={symbol.color}
          iconSize={symbol.size}
          label={BAND_LABELS[band]}
        />
      )}
      <AppText variant="secondary" isCentered>
        {formatMeasurementTime(input, night, clock.getUtcOffsetMin)}
      </AppText>
    </View>
  );
}

function formatMeasurementTime(
  input: InputName,
  night: NightSummary,
  getUtcOffsetMin: GetUtcOffsetMin,
): string {
  const { hrv, rhr, sleep, window } = night;
  // Only the device's zone knows of a daylight-saving change. After travel, the stored offset applies.
  const isSameZone = getUtcOffsetMin(window.end) === window.utcOffsetMin;
  const formatTimestamp = (timestampMs: number): string =>
    formatTime(
      toLocalTime(timestampMs, isSameZone ? getUtcOffsetMin(timestampMs) : window.utcOffsetMin),
    );

  if (input === 'rhr' && rhr) {
    // The middle of the sample, because one that ends just after midnight describes the day before.
    const date = toLocalDate((rhr.start + rhr.end) / 2, window.utcOffsetMin);
    return `Daytime estimate from ${formatDate(date, 'long')}`;
  }
  if (input === 'hrv' && hrv) {
    const times = hrv.readingTimes.map(formatTimestamp);
    if (times.length === 1) return `One reading, at ${times[0]}`;
    return `Average of ${formatCount(times.length, 'reading')}, ${times[0]} to ${times.at(-1)}`;
  }
  const mainSleep = findMainSleep(night);
  if (sleep === null || mainSleep === null) return '';
  const period = `${formatTimestamp(mainSleep.start)} to ${formatTimestamp(mainSleep.end)}`;
  return `${formatDuration(sleep.minutes)} in all · main sleep ${period}`;
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.tile, marginBottom: SPACING.content },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginBottom: -4 },
});
