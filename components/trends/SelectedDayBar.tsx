import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import type { TrendDay } from '@/scoring/trends';
import type { IsoDate } from '@/scoring/types';

import type { ChartSelection } from '../charts/chart-selection';
import { formatDate } from '../text/format';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface SelectedDayBarProps {
  days: TrendDay[];
  selection: ChartSelection;
  onOpenMorning: (date: IsoDate) => void;
}

/** Stays below the charts while a day is selected, and opens that morning. */
export function SelectedDayBar(props: SelectedDayBarProps): ReactElement | null {
  const { days, selection, onOpenMorning } = props;
  const { bottom } = useSafeAreaInsets();
  const day = useStore(selection, ({ date }) => days.find((candidate) => candidate.date === date));
  if (day === undefined) return null;

  const score = day.reading?.score ?? null;
  const title = `${formatDate(day.date, 'medium')} · ${score === null ? 'No score' : `Score ${score}`}`;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, SPACING.content) }]}>
      <Touchable
        accessibilityLabel={`Open this morning. ${title}`}
        onPress={() => onOpenMorning(day.date)}
        style={styles.link}
      >
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="secondary" color={COLORS.text}>
            Open this morning
          </AppText>
        </View>
        <Icon name="chevron-forward" color={COLORS.text} />
      </Touchable>
      <IconButton
        icon="close"
        accessibilityLabel="Clear selection"
        onPress={() => selection.setState({ date: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tile,
    paddingTop: SPACING.content,
    paddingHorizontal: SPACING.screen,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.selected,
    backgroundColor: COLORS.background,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.tile,
    borderRadius: 14,
    backgroundColor: COLORS.buttonFill,
  },
  text: { flex: 1 },
});
