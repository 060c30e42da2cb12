import type { ReactElement } from "react";
import { Button } from "../../../../components";

interface MoreButtonProps {
  label: string;
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
}

/** Paging for a list inside something else that scrolls. */
export function MoreButton({
  label,
  query,
}: MoreButtonProps): ReactElement | null {
  return query.hasNextPage ? (
    <Button
      label={label}
      variant="plain"
      size="small"
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  ) : null;
}
