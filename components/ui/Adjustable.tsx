import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps extends Pick<ViewProps, 'style' | 'children'> {
  accessibilityLabel: string;
  value: { min: number; max: number; now: number; text: string };
  onAdjust: (direction: 1 | -1) => void;
}

/** One VoiceOver element whose value a swipe up or down changes. */
export function Adjustable({
  accessibilityLabel,
  value,
  onAdjust,
  ...rest
}: AdjustableProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuemin={value.min}
      aria-valuemax={value.max}
      aria-valuenow={value.now}
      aria-valuetext={value.text}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...rest}
    />
  );
}
