import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { IconCircle } from './Icon';

interface PageIntroProps {
  icon: IconName;
  color: string;
  title: string;
  message: string;
  /** Centres it in the free height of the screen, as an empty or failed state. */
  isFullHeight?: boolean;
}

export function PageIntro(props: PageIntroProps): ReactElement {
  const { icon, color, title, message, isFullHeight } = props;
  return (
    <View style={[styles.intro, isFullHeight && styles.fullHeight]}>
      <IconCircle name={icon} color={color} size={80} />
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
  intro: { alignItems: 'center', gap: SPACING.tile, paddingVertical: SPACING.card },
  fullHeight: { flexGrow: 1, justifyContent: 'center', paddingBottom: 48 },
  title: { marginTop: SPACING.tile },
});
