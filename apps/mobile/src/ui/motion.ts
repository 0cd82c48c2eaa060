import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, LayoutAnimation } from 'react-native';

const VALUE_ANIMATION_MS = 450;
const LAYOUT_ANIMATION_MS = 180;

/** Returns the system's Reduce Motion setting. It is true until the system has answered. */
function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Returns a number that eases to `target` whenever `target` changes. */
export function useAnimatedNumber(target: number): number {
  const isMotionReduced = useIsMotionReduced();
  const [animatedValue] = useState(() => new Animated.Value(target));
  const [currentValue, setCurrentValue] = useState(target);

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ value }) => setCurrentValue(value));
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: isMotionReduced ? 0 : VALUE_ANIMATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, target]);

  return currentValue;
}

/** Returns a function to call before a state change that adds, removes or moves rows. */
export function useLayoutAnimation(): () => void {
  const isMotionReduced = useIsMotionReduced();
  return function animateNextLayout() {
    if (isMotionReduced) return;
    LayoutAnimation.configureNext(
      LayoutAnimation.create(LAYOUT_ANIMATION_MS, 'easeInEaseOut', 'opacity'),
    );
  };
}
