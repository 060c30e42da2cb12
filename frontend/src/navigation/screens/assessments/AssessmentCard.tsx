import type { Assessment } from "@gym-check/common";
import type { ReactNode } from "react";
import { Stack, Surface, Text } from "../../../components";
import { spacing } from "../../../theme";
import { formatNumber, joinFacts } from "../../../utils/format";
import { formatDate } from "../../../utils/formatDate";

export function AssessmentCard({
  assessment: { date, authorName, bodyWeightKg, notes },
}: {
  assessment: Assessment;
}): ReactNode {
  return (
    <Surface padded>
      <Stack gap={spacing.xs}>
        <Text variant="caption">{joinFacts(formatDate(date), authorName)}</Text>
        <Text variant="metric">{`${formatNumber(bodyWeightKg)} kg`}</Text>
        {notes ? <Text variant="small">{notes}</Text> : null}
      </Stack>
    </Surface>
  );
}
