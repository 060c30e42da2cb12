import type { MemberChallenge } from "@gym-check/common";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  Icon,
  ProgressBar,
  Row,
  SplitRow,
  Surface,
  Text,
} from "../../../../components";
import { useToday } from "../../../../hooks/useToday";
import { spacing } from "../../../../theme";
import { formatSigned, joinFacts } from "../../../../utils/format";
import { describeTerms, STATE_NAMES } from "../wording";

export function ChallengeCard({
  challenge,
}: {
  challenge: MemberChallenge;
}): ReactNode {
  const today = useToday();
  const { title, progress, target, bonus, completed, state } = challenge;
  return (
    <Surface style={styles.card}>
      <SplitRow
        end={
          <Row gap={6}>
            {completed && (
              <Icon name="checkmark-circle" size={16} tone="live" />
            )}
            <Text variant="caption">
              {joinFacts(
                completed ? "Won" : `${progress} of ${target}`,
                bonus > 0 && formatSigned(bonus),
              )}
            </Text>
          </Row>
        }
      >
        <Text variant="listTitle">{title}</Text>
      </SplitRow>
      <ProgressBar label={title} fraction={progress / target} />
      <Text variant="caption">
        {joinFacts(
          state !== "running" && STATE_NAMES[state],
          describeTerms(challenge, today),
        )}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
