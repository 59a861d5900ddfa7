import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

interface SplitRowProps {
  children: ReactNode;
}

/** Puts its children at opposite ends of a line, and stacks them when large text does not fit. */
export function SplitRow({ children }: SplitRowProps): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.tile,
  },
});
