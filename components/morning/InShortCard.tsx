import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { MorningReading } from '@/scoring/types';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Note } from '../ui/Note';

export function InShortCard({ reading }: { reading: MorningReading }): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="section" role="heading">
        In short
      </AppText>
      <AppText variant="lead">{reading.summary}</AppText>
      {reading.notes.map((note) => (
        <Note key={note} text={note} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.tile } });
