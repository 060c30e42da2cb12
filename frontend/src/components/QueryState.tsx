import type { ReactNode } from "react";
import { errorMessage, isOffline } from "../utils/errorMessage";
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

/** Data that is already here stays on screen when a refresh fails. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: Props<Data>): ReactNode {
  if (query.data === undefined) {
    return <MissingData query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleNotice query={query} />
      {children(query.data)}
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
  if (!query.error || query.data === undefined) return null;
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
