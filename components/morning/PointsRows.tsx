import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { formatPoints } from '../text/format';
import { AppText } from '../ui/AppText';
import { PointsFill, PointsText } from './Points';

/** Keeps a fraction of a point from filling the whole bar. */
const MIN_SCALE_POINTS = 3;

interface PointsRowsProps {
  rows: { label: string; points: number }[];
  decimalCount: 0 | 1;
}

/** A table of labelled points, with bars around one centred zero. */
export function PointsRows({ rows, decimalCount }: PointsRowsProps): ReactElement {
  const limit = Math.max(MIN_SCALE_POINTS, ...rows.map(({ points }) => Math.abs(points)));
  return (
    <View style={styles.rows}>
      {rows.map(({ label, points }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${formatPoints(points, decimalCount)} points`}
          style={styles.row}
        >
          <AppText style={styles.label}>{label}</AppText>
          <View style={styles.bar}>
            <PointsFill points={points} scale={{ min: -limit, max: limit }} />
          </View>
          <View style={styles.points}>
            <PointsText points={points} decimalCount={decimalCount} variant="label" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tile },
  label: { width: '38%', flexShrink: 0 },
  bar: { width: '42%', flexShrink: 1 },
  points: { flexGrow: 1, alignItems: 'flex-end' },
});
