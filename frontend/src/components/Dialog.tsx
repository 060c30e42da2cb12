import type { ReactNode } from "react";
import { Animated, ScrollView, StyleSheet } from "react-native";
import { CONTENT_WIDTH, radii, spacing, useHasLargeText } from "../theme";
import { Overlay, type OverlayProps } from "./Overlay";
import { Surface } from "./Surface";
import { Text } from "./Text";

export function Dialog({
  children,
  ...overlay
}: OverlayProps & { children: ReactNode }): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Overlay position="center" {...overlay}>
      {(progress) => {
        const scale = progress.interpolate({
          inputRange: [0, 1],
          outputRange: [0.96, 1],
        });
        return (
          <Animated.View
            style={[
              styles.frame,
              hasLargeText && styles.roomy,
              { opacity: progress, transform: [{ scale }] },
            ]}
          >
            <Surface radius={radii.sheet} style={styles.panel}>
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {overlay.title ? (
                  <Text variant="rowTitle" align="center" heading>
                    {overlay.title}
                  </Text>
                ) : null}
                {children}
              </ScrollView>
            </Surface>
          </Animated.View>
        );
      }}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { width: "88%", maxWidth: 340, maxHeight: "85%" },
  roomy: { width: "94%", maxWidth: CONTENT_WIDTH },
  panel: { flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.section },
});
