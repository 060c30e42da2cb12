import type { Block } from "@gym-check/common";
import { useState, type ReactElement } from "react";
import {
  useListBlocksInfiniteQuery,
  useRemoveBlockMutation,
} from "../../../api/communityApi";
import {
  Avatar,
  Button,
  ConfirmDialog,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
} from "../../../components";

export function BlockedMembersScreen(): ReactElement {
  const blocks = useListBlocksInfiniteQuery();
  const [removeBlock, removal] = useRemoveBlockMutation();
  const [chosen, setChosen] = useState<Block | null>(null);
  const [isAsking, setIsAsking] = useState(false);

  function ask(block: Block): void {
    removal.reset();
    setChosen(block);
    setIsAsking(true);
  }

  async function unblock({ id }: Block): Promise<void> {
    const { error } = await removeBlock({ params: { id } });
    if (!error) setIsAsking(false);
  }

  return (
    <Screen
      title="Blocked members"
      subtitle="You do not see each other in Community, and they are not told."
      scroll={false}
    >
      <PagedList
        query={blocks}
        itemsOf={(page) => page.blocks}
        keyOf={(block) => block.id}
        empty={
          <EmptyState message="You have not blocked anyone. Block is in the ⋯ menu of a post, comment or member." />
        }
        renderItem={(block) => (
          <ListRow
            title={block.name}
            leading={<Avatar name={block.name} />}
            value={
              <Button
                label="Unblock"
                accessibilityLabel={`Unblock ${block.name}`}
                variant="outline"
                size="small"
                onPress={() => ask(block)}
              />
            }
          />
        )}
      />
      {chosen && (
        <ConfirmDialog
          visible={isAsking}
          title={`Unblock ${chosen.name}?`}
          message="You will see each other's posts and comments again."
          confirmLabel="Unblock"
          busy={removal.isLoading}
          error={removal.error}
          onConfirm={() => void unblock(chosen)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
