import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const DURATION_MS = 900;

/** Moves from 0, and later from the current value, to `target`. With Reduce Motion it jumps. */
export function useAnimatedNumber(target: number): number {
  const [animatedValue] = useState(() => new Animated.Value(0));
  const [value, setValue] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    const listenerId = animatedValue.addListener((event) => setValue(event.value));
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduceMotionEnabled) => {
      if (isCancelled) return;
      if (isReduceMotionEnabled) return animatedValue.setValue(target);
      Animated.timing(animatedValue, {
        toValue: target,
        duration: DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start();
    });
    return () => {
      isCancelled = true;
      animatedValue.stopAnimation();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, target]);

  return value;
}
