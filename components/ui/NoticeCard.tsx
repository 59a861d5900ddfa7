import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
  /** Numbered instructions. */
  steps?: string[];
  children?: ReactNode;
}

export function NoticeCard(props: NoticeCardProps): ReactElement {
  const { icon, title, message, color = COLORS.worse, steps, children } = props;
  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Icon name={icon} color={color} />
          <AppText variant="label" role="heading">
            {title}
          </AppText>
        </View>
        <AppText variant="secondary">{message}</AppText>
      </View>
      {steps && (
        <View style={styles.text}>
          {steps.map((step, index) => (
            <View key={step} style={styles.step} accessible>
              <AppText variant="badge" color={color} isTabular style={styles.stepNumber}>
                {index + 1}
              </AppText>
              <AppText variant="secondary" color={COLORS.text}>
                {step}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingLeft: SPACING.card + 4 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  text: { gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tile },
  step: { flexDirection: 'row', gap: SPACING.tile },
  stepNumber: { flexShrink: 0, minWidth: 20, textAlign: 'center' },
});
