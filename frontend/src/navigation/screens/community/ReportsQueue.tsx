import type { ReportCase, ReportTarget, Verdict } from "@gym-check/common";
import type { ReactElement } from "react";
import {
  useListReportsInfiniteQuery,
  useResolveReportMutation,
} from "../../../api/communityApi";
import {
  Button,
  Divider,
  EmptyState,
  ErrorNotice,
  PagedList,
  Row,
  Screen,
  Stack,
  Surface,
  Text,
} from "../../../components";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { formatCount, joinFacts } from "../../../utils/format";
import { formatDateTime } from "../../../utils/formatDate";
import { ServerPhoto } from "./components/PostPhoto";

const WORDING: Record<ReportTarget, { noun: string; action: string }> = {
  post: { noun: "Post", action: "Hide post" },
  comment: { noun: "Comment", action: "Hide comment" },
  user: { noun: "Member", action: "Mark as handled" },
};

export function ReportsQueueScreen(): ReactElement {
  const reports = useListReportsInfiniteQuery();
  useRefetchOnFocus(reports.refetch);

  return (
    <Screen title="Reports" scroll={false}>
      <PagedList
        query={reports}
        itemsOf={(page) => page.reports}
        keyOf={(report) => report.id}
        empty={
          <EmptyState message="Nothing to review. What members report appears here." />
        }
        renderItem={(report) => <ReportCard report={report} />}
      />
    </Screen>
  );
}

function ReportCard({ report }: { report: ReportCase }): ReactElement {
  const timeZone = useTimeZone();
  const [resolveReport, resolution] = useResolveReportMutation();
  const { noun, action } = WORDING[report.targetType];

  function resolve(state: Verdict): void {
    void resolveReport({ params: { id: report.id }, body: { state } });
  }

  return (
    <Surface padded>
      <Stack>
        <Text variant="label" tone="secondary">
          {joinFacts(
            noun,
            formatCount(report.complaints.length, "report"),
            report.hidden && "Hidden until reviewed",
          )}
        </Text>
        <Text variant="rowTitle">{report.memberName}</Text>
        {report.text !== null && <Text>{report.text}</Text>}
        {report.photoUrl !== null && (
          <ServerPhoto url={report.photoUrl} label="The reported photo" />
        )}
        <Divider />
        {report.complaints.map(({ reason, reporterName, at }, index) => (
          <Stack key={index} gap={0}>
            <Text variant="listTitle">{reason}</Text>
            <Text variant="caption" tone="secondary">
              {joinFacts(reporterName, formatDateTime(at, timeZone))}
            </Text>
          </Stack>
        ))}
        <ErrorNotice error={resolution.error} />
        <Row wrap>
          <Button
            label="Dismiss"
            variant="outline"
            size="small"
            grow
            disabled={resolution.isLoading}
            onPress={() => resolve("dismissed")}
          />
          <Button
            label={action}
            size="small"
            grow
            disabled={resolution.isLoading}
            onPress={() => resolve("actioned")}
          />
        </Row>
      </Stack>
    </Surface>
  );
}
