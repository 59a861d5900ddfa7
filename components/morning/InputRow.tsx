import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INPUT_APPEARANCES } from '@/constants/inputs';
import { hasBand } from '@/scoring/interpretation';
import { INPUT_LABELS } from '@/scoring/reading-text';
import type { InputResult, MorningReading } from '@/scoring/types';

import { formatInputNumber } from '../text/format';
import { formatComparison, formatInputAccessibilityLabel } from '../text/input-text';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { Measurement } from '../ui/Measurement';
import { getBandSymbol } from './band-symbol';
import { PointsBar, PointsText } from './Points';

interface InputRowProps {
  result: InputResult;
  reading: MorningReading;
  onPress: () => void;
}

export function InputRow({ result, reading, onPress }: InputRowProps): ReactElement {
  const { input, value, wholePoints } = result;
  const { icon, color, unit } = INPUT_APPEARANCES[input];
  const isScored = reading.state === 'scored';
  return (
    <PressableCard
      accessibilityLabel={formatInputAccessibilityLabel(result, reading)}
      onPress={onPress}
    >
      <IconRow
        icon={icon}
        color={color}
        title={
          <View style={styles.title}>
            <AppText variant="label">{INPUT_LABELS[input]}</AppText>
            {value === null ? (
              <AppText variant="secondary">not recorded</AppText>
            ) : (
              <View style={styles.value}>
                <Measurement value={formatInputNumber(result, value)} unit={unit} />
                {hasBand(result, reading) && <Icon {...getBandSymbol(result)} />}
              </View>
            )}
          </View>
        }
        subtitle={formatComparison(result, reading)}
        accessory={isScored && <PointsText points={wholePoints} />}
        hasChevron
      />
      {isScored && <PointsBar input={input} points={wholePoints} />}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  value: { flexDirection: 'row', alignItems: 'baseline', flexShrink: 1, gap: 4 },
});
