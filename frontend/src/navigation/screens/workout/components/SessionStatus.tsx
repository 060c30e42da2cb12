import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row, Text } from "../../../../components";
import { useTickingNow } from "../../../../components/rest/useTickingNow";
import { useAppSelector } from "../../../../store/hooks";
import {
  selectOpenSession,
  selectStartAtPhoneMs,
} from "../../../../store/session/selectors";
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

function ElapsedClock(): ReactNode {
  const name = useAppSelector((state) => selectOpenSession(state)?.sheetName);
  const startedAtPhoneMs = useAppSelector(selectStartAtPhoneMs) ?? 0;
  const nowMs = useTickingNow(startedAtPhoneMs);
  return (
    <Text variant="label" style={styles.clock}>
      {joinFacts(name, formatClock((nowMs - startedAtPhoneMs) / 1000))}
    </Text>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  clock: { flex: 1, fontVariant: ["tabular-nums"] },
});
