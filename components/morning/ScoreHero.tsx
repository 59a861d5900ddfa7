import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { SCORE_TONE_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { getScoreLevel } from '@/scoring/interpretation';
import type { Confidence } from '@/scoring/types';

import { CONFIDENCE_APPEARANCES } from '../text/confidence-text';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { SCORE_RING_SIZE, ScoreRing } from './ScoreRing';

const GLOW_SIZE = 370;

interface ScoreHeroProps {
  score: number;
  confidence: Confidence;
  isAnimated: boolean;
  onOpenConfidence: () => void;
}

export function ScoreHero(props: ScoreHeroProps): ReactElement {
  const { score, confidence, isAnimated, onOpenConfidence } = props;
  const { label, icon, color } = CONFIDENCE_APPEARANCES[confidence];
  return (
    <View style={styles.hero}>
      <Glow color={SCORE_TONE_COLORS[getScoreLevel(score).tone]} />
      <ScoreRing score={score} isAnimated={isAnimated} />
      <Touchable accessibilityLabel={label} onPress={onOpenConfidence} style={styles.confidence}>
        <Badge icon={icon} color={color} label={label} hasChevron />
      </Touchable>
    </View>
  );
}

function Glow({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.glow}>
      <Svg viewBox="0 0 2 2" width={GLOW_SIZE} height={GLOW_SIZE}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={0.17} />
            <Stop offset={0.55} stopColor={color} stopOpacity={0.1} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', marginBottom: SPACING.tile, zIndex: -1 },
  glow: { position: 'absolute', top: (SCORE_RING_SIZE - GLOW_SIZE) / 2, pointerEvents: 'none' },
  confidence: { maxWidth: '100%' },
});
