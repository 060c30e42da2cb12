import type { ReactNode } from "react";
import { errorMessage, isOffline, isWithdrawn } from "../utils/errorMessage";
import { ErrorState } from "./EmptyState";
import { Notice } from "./Notice";
import { Skeleton } from "./Skeleton";

/** The part of an RTK Query result that decides what to show. */
export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data that is already here stays on screen when a refresh fails, unless it was withdrawn. */
export function shownData<Data>({
  data,
  error,
}: Omit<QueryResult<Data>, "refetch">): Data | undefined {
  return isWithdrawn(error) ? undefined : data;
}

export function QueryState<Data>({
  query,
  skeleton,
  children,
}: Props<Data>): ReactNode {
  const data = shownData(query);
  if (data === undefined) {
    return <MissingData query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}

export function MissingData({
  query,
  skeleton = <Skeleton />,
}: Omit<Props<unknown>, "children">): ReactNode {
  if (!query.error) return skeleton;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
}

export function StaleNotice({
  query,
}: Pick<Props<unknown>, "query">): ReactNode {
  if (!query.error || shownData(query) === undefined) return null;
  const offline = isOffline(query.error);
  return (
    <Notice
      tone={offline ? "info" : "error"}
      icon={offline ? "cloud-offline-outline" : undefined}
      message={
        offline
          ? "Offline. This is what was last loaded."
          : errorMessage(query.error)
      }
      action={{ label: "Retry", onPress: () => query.refetch() }}
    />
  );
}
