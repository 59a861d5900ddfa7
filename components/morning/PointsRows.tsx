import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
          <AppText>{label}</AppText>
          <View style={styles.result}>
            <View style={styles.bar}>
              <PointsFill points={points} scale={{ min: -limit, max: limit }} />
            </View>
            <View style={styles.points}>
              <PointsText points={points} decimalCount={decimalCount} variant="label" />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // A fixed width keeps the bars aligned, also where a long label puts one on the next line.
  result: { flexDirection: 'row', alignItems: 'center', width: '62%', marginLeft: 'auto' },
  bar: { width: '58%', flexShrink: 1 },
  points: { flexGrow: 1, alignItems: 'flex-end' },
});
