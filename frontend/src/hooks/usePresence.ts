import { useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { useReducedMotion } from "./useReducedMotion";

const ENTER_MS = 220;
const LEAVE_MS = 180;

interface Presence {
  /** Stays true until the part has finished leaving. */
  mounted: boolean;
  /** 0 when gone, 1 when fully in. */
  progress: Animated.Value;
}

export function usePresence(visible: boolean): Presence {
  const reducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [mounted, setMounted] = useState(visible);
  if (visible && !mounted) setMounted(true);

  useEffect(() => {
    if (!mounted) return;
    const duration = reducedMotion ? 0 : visible ? ENTER_MS : LEAVE_MS;
    const animation = Animated.timing(progress, {
      toValue: visible ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start();
    // A timer rather than the animation's callback, which never comes while the app is in the background.
    const timer = visible
      ? undefined
      : setTimeout(() => setMounted(false), duration);
    return () => {
      animation.stop();
      clearTimeout(timer);
    };
  }, [visible, mounted, progress, reducedMotion]);

  return { mounted, progress };
}
