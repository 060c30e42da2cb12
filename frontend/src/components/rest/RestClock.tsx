import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { lengthMs, remainingMs, type Rest } from "../../store/rest/restMachine";
import { spokenDuration } from "../../store/rest/restWording";
import { spacing } from "../../theme";
import { formatClock } from "../../utils/format";
import { Row, Stack } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";
import { useTickingNow } from "./useTickingNow";

interface Props {
  rest: Rest;
  compact?: boolean;
}

/** The only part of the app that a tick redraws. */
export function RestClock({ rest, compact }: Props): ReactNode {
  const nowMs = useTickingNow(rest.endsAtMs);
  const leftMs = remainingMs(rest, nowMs);
  const isOver = leftMs === 0;
  const seconds = isOver
    ? Math.max(0, Math.floor((nowMs - rest.endsAtMs) / 1000))
    : Math.ceil(leftMs / 1000);
  const align = compact ? "left" : "center";

  // A timer is read when the member moves to it, but does not speak by itself.
  const digits = (
    <View
      accessible
      role="timer"
      aria-label={
        isOver
          ? `Rest ended ${spokenDuration(seconds)} ago`
          : `${spokenDuration(seconds)} of rest left`
      }
      style={!compact && styles.large}
    >
      <Text variant={compact ? "micro" : "label"} align={align}>
        {isOver ? "Rest over" : "Rest"}
      </Text>
      <Text variant={compact ? "metric" : "clock92"} align={align}>
        {`${isOver ? "+" : ""}${formatClock(seconds)}`}
      </Text>
    </View>
  );
  const bar = (
    <View aria-hidden style={compact && styles.fill}>
      <ProgressBar label="Rest left" fraction={leftMs / lengthMs(rest)} />
    </View>
  );
  return compact ? (
    <Row gap={spacing.lg} style={styles.fill}>
      {digits}
      {bar}
    </Row>
  ) : (
    <Stack>
      {digits}
      {bar}
    </Stack>
  );
}

const styles = StyleSheet.create({
  large: { gap: spacing.md },
  fill: { flex: 1 },
});
