import { sumOfPoints } from "@gym-check/common";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Notice, Reveal } from "../../../../components";
import { haptics } from "../../../../device/haptics";
import { useDebounced } from "../../../../hooks/useDebounced";
import { useIsInFront } from "../../../../hooks/useIsInFront";
import { useAppDispatch, useAppSelector } from "../../../../store/hooks";
import { type Landed, landingSeen } from "../../../../store/landedSlice";
import { contentWidth, radii, spacing, useColors } from "../../../../theme";
import { formatSigned } from "../../../../utils/format";
import { momentsOf } from "../awardEffect";
import { toAward } from "../wording";

/** Long enough for the awards screen, if it is open, to show the result first. */
const SETTLE_MS = 700;
const SHOWN_MS = 10_000;

function tell({ awards, reasons }: Landed): string {
  const gain = sumOfPoints(awards);
  if (gain === 0 && reasons.length === 0) return "";
  return [
    gain > 0 ? `Synced: ${formatSigned(gain)} points.` : "Workout synced.",
    ...momentsOf(awards.map(toAward)),
    ...reasons,
  ].join(" ");
}

/** Says, on whatever screen is open, that points which were waiting have landed. */
export function LandedToast(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const landed = useAppSelector((state) => state.landed);
  const inFront = useIsInFront();
  const settled = useDebounced(landed, SETTLE_MS) === landed;
  const message = settled && inFront ? tell(landed) : "";

  useEffect(() => {
    if (!message) return;
    if (landed.awards.length > 0) haptics.success();
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(landingSeen(landed)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, landed, message]);

  if (!message) return null;
  return (
    <View style={[styles.anchor, { top: insets.top + spacing.sm }]}>
      <View style={styles.column}>
        <Reveal>
          <View
            style={[styles.lift, { boxShadow: `0 6px 20px ${colors.outline}` }]}
          >
            <Notice
              tone={landed.awards.length > 0 ? "success" : "info"}
              message={message}
              action={{
                label: "OK",
                onPress: () => dispatch(landingSeen(landed)),
              }}
            />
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
  column: { width: "100%", maxWidth: contentWidth.regular },
  lift: { borderRadius: radii.row },
});
