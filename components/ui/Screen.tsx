import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

/** The margins of a screen's scrolling content, clear of the home indicator. */
export function useScreenPadding(): ViewStyle {
  return {
    paddingTop: SPACING.tile,
    paddingHorizontal: SPACING.screen,
    paddingBottom: useSafeAreaInsets().bottom + SPACING.screen,
  };
}

export function Screen({ contentContainerStyle, ...rest }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      testID="screen"
      indicatorStyle="white"
      style={styles.screen}
      contentContainerStyle={[styles.content, useScreenPadding(), contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  content: { flexGrow: 1, gap: SPACING.tile },
});
