import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';

interface CenteredMessageProps {
  graphic: ReactNode;
  title: string;
  message: string;
  style: StyleProp<ViewStyle>;
}

export function CenteredMessage(props: CenteredMessageProps): ReactElement {
  const { graphic, title, message, style } = props;
  return (
    <View style={[styles.container, style]}>
      {graphic}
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
  container: { alignItems: 'center', gap: SPACING.tile },
  title: { marginTop: SPACING.tile },
});
