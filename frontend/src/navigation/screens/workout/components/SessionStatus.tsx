import { type ReactNode, useEffect, useReducer } from "react";
import { StyleSheet, View } from "react-native";
import { Row, Text } from "../../../../components";
import { serverNowMs } from "../../../../store/clockSlice";
import { useAppSelector, useAppStore } from "../../../../store/hooks";
import { selectOpenSession } from "../../../../store/session/selectors";
import { radii, useColors } from "../../../../theme";
import { formatClock, joinFacts } from "../../../../utils/format";
import { RestSettingsButton } from "./RestSettingsButton";

export function SessionStatus(): ReactNode {
  const colors = useColors();
  return (
    <Row>
      <View style={[styles.dot, { backgroundColor: colors.live }]} />
      <ElapsedClock />
      <RestSettingsButton />
    </Row>
  );
}

/** Drawn from the start time, so ticks missed in a locked phone do not matter. */
function ElapsedClock(): ReactNode {
  const store = useAppStore();
  const name = useAppSelector((state) => selectOpenSession(state)?.sheetName);
  const startedAtMs = useAppSelector(
    (state) => selectOpenSession(state)?.startedAtMs ?? 0,
  );
  const readClock = (): number => serverNowMs(store.getState());
  const [nowMs, tick] = useReducer(readClock, undefined, readClock);
  useEffect(() => {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="label" style={styles.clock}>
      {joinFacts(name, formatClock((nowMs - startedAtMs) / 1000))}
    </Text>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  clock: { flex: 1, fontVariant: ["tabular-nums"] },
});
