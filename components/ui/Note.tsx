import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoteProps {
  text: string;
  isError?: boolean;
}

export function Note({ text, isError }: NoteProps): ReactElement {
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(text);
  }, [isError, text]);

  const color = isError ? COLORS.worse : COLORS.secondaryText;
  return (
    <View style={styles.note} accessible role={isError ? 'alert' : undefined}>
      <View style={styles.icon}>
        <Icon
          name={isError ? 'warning-outline' : 'information-circle-outline'}
          color={color}
          size={16}
        />
      </View>
      <AppText variant="secondary" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.tile },
  icon: { paddingTop: 2 },
});
