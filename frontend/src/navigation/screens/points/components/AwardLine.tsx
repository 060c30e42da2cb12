import type { Award } from "@gym-check/common";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Row, Stack, Text } from "../../../../components";
import { useTimeZone } from "../../../../hooks/useTimeZone";
import { spacing } from "../../../../theme";
import { formatSigned, joinFacts } from "../../../../utils/format";
import { describeAward, REASON_TITLES } from "../wording";

interface Props {
  award: Award;
  /** Expected, and not yet in the total. */
  waiting?: boolean;
  /** Follows the award's own description. */
  fact?: string;
  /** A line of its own, saying why the award was voided or is late. */
  note?: string;
  action?: ReactNode;
}

export function AwardLine({
  award,
  waiting,
  fact,
  note,
  action,
}: Props): ReactNode {
  const timeZone = useTimeZone();
  return (
    <View>
      <Row gap={spacing.md}>
        <Row accessible gap={spacing.md} style={styles.line}>
          <Stack gap={2} style={styles.words}>
            <Text variant="listTitle">{REASON_TITLES[award.reason]}</Text>
            <Text variant="caption">
              {joinFacts(describeAward(award, timeZone), fact)}
            </Text>
            {note ? (
              <Text variant="caption" tone={award.voided ? "danger" : "ink"}>
                {note}
              </Text>
            ) : null}
          </Stack>
          <Text
            variant="metric"
            tone={waiting || award.voided ? "tertiary" : "ink"}
            style={award.voided && styles.struck}
          >
            {formatSigned(award.amount)}
          </Text>
        </Row>
        {action}
      </Row>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, paddingVertical: spacing.md },
  words: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
});
