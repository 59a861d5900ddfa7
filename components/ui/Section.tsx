import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

interface SectionProps {
  title?: string;
  /** Shown at the end of the header line. */
  accessory?: ReactNode;
  /** The first section of a screen has no space above it. */
  isFirst?: boolean;
  children: ReactNode;
}

export function Section({ title, accessory, isFirst, children }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, isFirst && styles.first]}>
      {title !== undefined && (
        <View style={styles.header}>
          <SplitRow>
            <AppText variant="section" role="heading">
              {title}
            </AppText>
            {accessory}
          </SplitRow>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The screen already puts `SPACING.tile` between its children.
  section: { gap: SPACING.tile, marginTop: SPACING.section - SPACING.tile },
  first: { marginTop: 0 },
  header: { marginBottom: 2 },
});
