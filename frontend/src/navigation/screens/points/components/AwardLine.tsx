import type { Award } from "@gym-check/common";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, SplitRow, Text } from "../../../../components";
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
  const amount = (
    <Text
      variant="metric"
      tone={waiting || award.voided ? "tertiary" : "ink"}
      style={award.voided && styles.struck}
    >
      {formatSigned(award.amount)}
    </Text>
  );
  return (
    <View>
      <SplitRow end={action} style={styles.line}>
        <SplitRow accessible end={amount}>
          <Text variant="listTitle">{REASON_TITLES[award.reason]}</Text>
          <Text variant="caption">
            {joinFacts(describeAward(award, timeZone), fact)}
          </Text>
          {note ? (
            <Text variant="caption" tone={award.voided ? "danger" : "ink"}>
              {note}
            </Text>
          ) : null}
        </SplitRow>
      </SplitRow>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
  struck: { textDecorationLine: "line-through" },
});
