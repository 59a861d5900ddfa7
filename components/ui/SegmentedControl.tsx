import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '@/constants/spacing';

import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  options: { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactElement {
  const { options, value, onChange } = props;
  return (
    <View style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="button"
            accessibilityState={{ selected: isSelected }}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <View style={[styles.fill, isSelected && styles.selected]}>
              <AppText variant="badge" color={isSelected ? COLORS.text : COLORS.secondaryText}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 12, backgroundColor: COLORS.card },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  fill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  selected: { backgroundColor: COLORS.selected },
  pressed: { opacity: PRESSED_OPACITY },
});
