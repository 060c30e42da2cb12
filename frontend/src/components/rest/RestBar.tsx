import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { restAlertId } from "../../store/rest/alertPlan";
import { selectAlertState } from "../../store/rest/alertState";
import type { Rest } from "../../store/rest/restMachine";
import { restSkipped, selectRest } from "../../store/rest/restSlice";
import { sheetOpened } from "../../store/rest/restStatusSlice";
import type { RootState } from "../../store/rootReducer";
import { spacing } from "../../theme";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Surface } from "../Surface";
import { Tappable } from "../Tappable";
import { ALERT_WARNINGS } from "./alertWarnings";
import { RestClock } from "./RestClock";

const HEIGHT = 60;

function selectIsAtRisk(root: RootState, rest: Rest | null): boolean {
  if (!rest || rest.isOver) return false;
  const state = selectAlertState(root, restAlertId(rest));
  return (
    state !== "set" && state !== "setting" && !ALERT_WARNINGS[state].isMild
  );
}

/** The minimised timer. It takes its own room in the layout, so it covers nothing. */
export function RestBar(): ReactNode {
  const dispatch = useAppDispatch();
  const rest = useAppSelector(selectRest);
  const isAtRisk = useAppSelector((state) => selectIsAtRisk(state, rest));
  const [isPressed, setIsPressed] = useState(false);
  if (!rest) return null;
  return (
    <Surface glass radius={HEIGHT / 2} style={styles.bar}>
      <View style={[styles.opener, isPressed && styles.pressed]}>
        <RestClock compact rest={rest} />
        {isAtRisk && <Icon name="alert-circle" tone="danger" />}
        {/* Over the clock rather than around it, so that its name does not change each second. */}
        <Tappable
          aria-label={`Open rest timer${isAtRisk ? ", the alert needs attention" : ""}`}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          onPress={() => dispatch(sheetOpened())}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Button
        variant="plain"
        size="small"
        label={rest.isOver ? "Close" : "Skip"}
        accessibilityLabel={rest.isOver ? "Close rest" : "Skip rest"}
        onPress={() => dispatch(restSkipped())}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: HEIGHT,
    paddingRight: spacing.md,
  },
  pressed: { opacity: 0.7 },
  opener: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.sm,
    paddingLeft: spacing.section,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
