import type { ImportReport } from "@gym-check/common";
import { useState, type ReactNode } from "react";
import {
  Button,
  ListRow,
  Metrics,
  Notice,
  SectionLabel,
  SettingsGroup,
  ValueRow,
} from "../../../../components";
import { formatCount, formatNumber, joinFacts } from "../../../../utils/format";

const PROBLEMS_AT_A_TIME = 20;

export function ImportSummary({ report }: { report: ImportReport }): ReactNode {
  const { problems, sample, columns, deactivated } = report;
  const [shownCount, setShownCount] = useState(PROBLEMS_AT_A_TIME);
  return (
    <>
      <Metrics
        items={[
          { label: "New", value: formatNumber(report.created) },
          { label: "Updated", value: formatNumber(report.updated) },
          { label: "Unchanged", value: formatNumber(report.unchanged) },
          { label: "Skipped", value: formatNumber(problems.length) },
        ]}
      />
      {deactivated > 0 && (
        <Notice
          icon="warning-outline"
          message={`The file deactivates ${formatCount(deactivated, "member")}.`}
        />
      )}
      {problems.length > 0 && <SectionLabel label="Skipped lines" />}
      {problems.slice(0, shownCount).map(({ line, message }) => (
        <ListRow key={line} title={`Line ${line}`} detail={message} />
      ))}
      {problems.length > shownCount && (
        <Button
          variant="plain"
          size="small"
          label="Show more"
          onPress={() => setShownCount(shownCount + PROBLEMS_AT_A_TIME)}
        />
      )}
      {sample.length > 0 && (
        <SettingsGroup
          title="How the first rows read"
          footer={`Columns used: ${columns.join(", ")}.`}
        >
          {sample.map(({ firstName, lastName, email, externalId, status }) => (
            <ValueRow
              key={email}
              label={`${lastName}, ${firstName}`}
              hint={joinFacts(email, externalId, status)}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
