import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { formatCount } from '@/scoring/quantity-text';
import type { MorningAfterRow } from '@/services/storage/ActivityRepository';

import { formatDate, formatNumber, MISSING_VALUE } from '../text/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

/** It has no colour or comment, because active energy is context and is never interpreted. */
export const MorningAfterItem = memo(function MorningAfterItem(row: MorningAfterRow): ReactElement {
  const { date, activeKcal, wornHours, blank, nextMorningScore } = row;
  const energy = activeKcal === null ? null : formatNumber(activeKcal);
  const accessibilityLabel = [
    formatDate(date, 'long'),
    energy === null ? 'No active energy shown' : `${energy} kilocalories`,
    ...(blank ? [`Watch worn for ${formatCount(wornHours, 'hour')}`] : []),
    nextMorningScore === null ? 'No score next morning' : `Next morning ${nextMorningScore}`,
  ].join('. ');
  return (
    <Card accessibilityLabel={accessibilityLabel} style={styles.card}>
      <View style={styles.day}>
        <AppText variant="secondary">
          {formatDate(date, 'medium')}
          {blank && ` · worn ${wornHours} h`}
        </AppText>
        <View style={styles.energy}>
          <AppText variant="value">{energy ?? MISSING_VALUE}</AppText>
          {energy !== null && <AppText variant="secondary">kcal</AppText>}
        </View>
      </View>
      <View style={styles.morning}>
        <Icon name="arrow-forward" size={16} />
        <View>
          <AppText variant="secondary">Next morning</AppText>
          {nextMorningScore === null ? (
            <AppText color={COLORS.secondaryText}>No score</AppText>
          ) : (
            <AppText variant="value" isTabular>
              {nextMorningScore}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: SPACING.tile,
    paddingVertical: SPACING.content,
  },
  day: { flexGrow: 1, flexShrink: 1 },
  energy: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  morning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.section },
});
