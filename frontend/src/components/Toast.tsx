import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH, radii, spacing, useColors } from "../theme";
import { Reveal } from "./Reveal";

/** Floats a card over the top of whatever screen is open. */
export function Toast({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { top: insets.top + spacing.sm }]}>
      <View style={styles.column}>
        <Reveal>
          <View
            style={[styles.lift, { boxShadow: `0 6px 20px ${colors.outline}` }]}
          >
            {children}
          </View>
        </Reveal>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  column: { width: "100%", maxWidth: CONTENT_WIDTH },
  lift: { borderRadius: radii.row },
});
