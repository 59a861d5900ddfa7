import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';
import { SPACING } from '@/constants/spacing';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { EmptyRing } from './ScoreRing';

interface NoScoreHeroProps {
  /** Null shows a progress indicator. */
  icon: IconName | null;
  iconColor?: string;
  title: string;
  message: string;
}

export function NoScoreHero({ icon, iconColor, title, message }: NoScoreHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <EmptyRing>
        {icon ? (
          <Icon name={icon} color={iconColor} size={52} />
        ) : (
          <ActivityIndicator size="large" color={COLORS.secondaryText} aria-hidden />
        )}
      </EmptyRing>
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color={COLORS.secondaryText} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.tile, padding: SPACING.tile },
  title: { marginTop: SPACING.tile },
});
