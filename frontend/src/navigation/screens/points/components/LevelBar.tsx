import { levelProgress } from "@gym-check/common";
import type { ReactNode } from "react";
import { ProgressBar, Row, Stack, Text } from "../../../../components";
import { spacing } from "../../../../theme";
import { joinFacts } from "../../../../utils/format";

interface Props {
  total: number;
  /** The bar moves from this total. */
  totalBefore?: number;
}

export function LevelBar({ total, totalBefore = total }: Props): ReactNode {
  const { level, pointsToNext, fraction } = levelProgress(total);
  const before = levelProgress(totalBefore);
  const levelsGained = level - before.level;
  return (
    <Stack gap={spacing.sm}>
      <Row spread wrap>
        <Text variant="listTitle">Level {level}</Text>
        <Text variant="caption">
          {joinFacts(
            levelsGained > 0 && "New level",
            `${pointsToNext} to level ${level + 1}`,
          )}
        </Text>
      </Row>
      <ProgressBar
        label={`Progress to level ${level + 1}`}
        fraction={fraction}
        from={
          total === totalBefore ? undefined : before.fraction - levelsGained
        }
      />
    </Stack>
  );
}
