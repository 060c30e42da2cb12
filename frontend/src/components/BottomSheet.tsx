import { type ReactNode, useRef, useState } from "react";
import {
  Animated,
  type GestureResponderEvent,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH, radii, spacing, useColors } from "../theme";
import { Overlay, type OverlayProps } from "./Overlay";
import { Surface } from "./Surface";
import { Text } from "./Text";

const CLOSING_DRAG = 60;
const TRAVEL = 600;
/** Outside the style sheet, which on the web gives way to the surface's own radius. */
const SQUARE_FOOT = { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

export function BottomSheet({
  children,
  ...overlay
}: OverlayProps & { children: ReactNode }): ReactNode {
  return (
    <Overlay position="flex-end" {...overlay}>
      {(progress) => (
        <Panel
          progress={progress}
          title={overlay.title}
          onClose={overlay.onClose}
        >
          {children}
        </Panel>
      )}
    </Overlay>
  );
}

interface PanelProps extends Pick<OverlayProps, "title" | "onClose"> {
  progress: Animated.Value;
  children: ReactNode;
}

function Panel({ progress, title, onClose, children }: PanelProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [drag] = useState(() => new Animated.Value(0));
  const grabbedAtY = useRef(0);
  const draggedBy = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, nativeEvent.pageY - grabbedAtY.current);
  const slide = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [TRAVEL, 0],
  });
  return (
    <Animated.View
      style={[
        styles.frame,
        {
          marginTop: insets.top + spacing.section,
          transform: [{ translateY: slide }, { translateY: drag }],
        },
      ]}
    >
      <Surface radius={radii.sheet} style={[styles.panel, SQUARE_FOOT]}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => {
            grabbedAtY.current = nativeEvent.pageY;
          }}
          onResponderMove={(event) => drag.setValue(draggedBy(event))}
          onResponderRelease={(event) => {
            if (draggedBy(event) > CLOSING_DRAG) onClose();
            drag.setValue(0);
          }}
          style={styles.handle}
        >
          <View style={[styles.grabber, { backgroundColor: colors.track }]} />
          {title ? (
            <Text variant="rowTitle" align="center" heading>
              {title}
            </Text>
          ) : null}
        </View>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.md) + spacing.sm },
          ]}
        >
          {children}
        </ScrollView>
      </Surface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: CONTENT_WIDTH, flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderBottomWidth: 0,
  },
  handle: {
    alignItems: "center",
    gap: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  grabber: { width: 40, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
