import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import type { IsoDate } from '@/scoring/types';

import { formatDate } from '../text/format';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface TodayHeaderProps {
  today: IsoDate;
  isRefreshing: boolean;
  onOpenHowItWorks: () => void;
  onOpenSettings: () => void;
}

export function TodayHeader(props: TodayHeaderProps): ReactElement {
  const { today, isRefreshing, onOpenHowItWorks, onOpenSettings } = props;
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="secondary">{formatDate(today, 'long')}</AppText>
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading">
            Today
          </AppText>
          {isRefreshing && (
            <ActivityIndicator
              accessible
              accessibilityLabel="Reading Health"
              color={COLORS.secondaryText}
            />
          )}
        </View>
      </View>
      <IconButton
        icon="help-circle-outline"
        accessibilityLabel="How it works"
        onPress={onOpenHowItWorks}
      />
      <IconButton icon="settings-outline" accessibilityLabel="Settings" onPress={onOpenSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.content },
});
