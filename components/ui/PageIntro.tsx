import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/inputs';
import { SPACING } from '@/constants/spacing';

import { CenteredMessage } from './CenteredMessage';
import { IconCircle } from './Icon';

interface PageIntroProps {
  icon: IconName;
  color: string;
  title: string;
  message: string;
  /** Centres it in the free height of the screen, as an empty or failed state. */
  isFullHeight?: boolean;
}

export function PageIntro({ icon, color, isFullHeight, ...text }: PageIntroProps): ReactElement {
  return (
    <CenteredMessage
      {...text}
      graphic={<IconCircle name={icon} color={color} size={80} />}
      style={[styles.intro, isFullHeight && styles.fullHeight]}
    />
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: SPACING.card },
  fullHeight: { flexGrow: 1, justifyContent: 'center', paddingBottom: 48 },
});
