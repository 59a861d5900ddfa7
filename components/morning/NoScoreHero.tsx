import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';
import { SPACING } from '@/constants/spacing';

import { CenteredMessage } from '../ui/CenteredMessage';
import { Icon } from '../ui/Icon';
import { EmptyRing } from './ScoreRing';

interface NoScoreHeroProps {
  /** Null shows a progress indicator. */
  icon: IconName | null;
  iconColor?: string;
  title: string;
  message: string;
}

export function NoScoreHero({ icon, iconColor, ...text }: NoScoreHeroProps): ReactElement {
  const ring = (
    <EmptyRing>
      {icon ? (
        <Icon name={icon} color={iconColor} size={52} />
      ) : (
        <ActivityIndicator size="large" color={COLORS.secondaryText} aria-hidden />
      )}
    </EmptyRing>
  );
  return <CenteredMessage {...text} graphic={ring} style={styles.hero} />;
}

const styles = StyleSheet.create({ hero: { padding: SPACING.tile } });
