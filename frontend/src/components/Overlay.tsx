import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from "react-native";
import { usePresence } from "../hooks/usePresence";
import { TextScaleLimit, textScaleLimits, useColors } from "../theme";

const IOS_DISMISS_LIMIT_MS = 300;

export interface OverlayProps {
  visible: boolean;
  onClose: () => void;
  /** Runs once it has left the screen. iOS refuses to present anything else before then. */
  onClosed?: () => void;
  title?: string;
  /** Names it for a screen reader when it has no title. */
  label?: string;
}

interface Props extends OverlayProps {
  position: "center" | "flex-end";
  children: (progress: Animated.Value) => ReactNode;
}

/** The modal window and scrim beneath sheets and dialogs. */
export function Overlay({
  visible,
  onClose,
  onClosed,
  title,
  label = title,
  position,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const { mounted, progress } = usePresence(visible);
  const closing = useRef(false);

  function reportClosed(): void {
    if (!closing.current) return;
    closing.current = false;
    onClosed?.();
  }

  const reportClosedLater = useEffectEvent(reportClosed);
  useEffect(() => {
    if (mounted) {
      closing.current = true;
      return;
    }
    if (!closing.current) return;
    // iOS says when it has dismissed; the timer covers a window that it never presented.
    const delayMs = Platform.OS === "ios" ? IOS_DISMISS_LIMIT_MS : 0;
    const timer = setTimeout(() => reportClosedLater(), delayMs);
    return () => clearTimeout(timer);
  }, [mounted]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={mounted}
      aria-label={label}
      onRequestClose={onClose}
      onDismiss={Platform.OS === "ios" ? reportClosed : undefined}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim, opacity: progress },
        ]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.stage, { justifyContent: position }]}
      >
        {/* It may have been opened from a bar. */}
        <TextScaleLimit value={textScaleLimits.page}>
          {mounted && children(progress)}
        </TextScaleLimit>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, outlineWidth: 0 },
  stage: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
});
