import { MAX_COMMENT_LENGTH } from "@gym-check/common";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import {
  useAddCommentMutation,
  useGetPostQuery,
  useListCommentsInfiniteQuery,
} from "../../../api/communityApi";
import {
  Composer,
  EmptyState,
  PagedList,
  QueryState,
  Screen,
  SectionLabel,
  Stack,
} from "../../../components";
import type { ScreenProps } from "../../params";
import { AuthoredText } from "./components/AuthoredText";
import { PostCard } from "./components/PostCard";
import { SubjectMenu, useSubjectMenu } from "./components/SubjectMenu";

const FRESH = { refetchOnMountOrArgChange: true };

export function PostCommentsScreen({
  route,
}: ScreenProps<"PostComments">): ReactElement {
  const params = { id: route.params.postId };
  const post = useGetPostQuery({ params }, FRESH);
  const comments = useListCommentsInfiniteQuery({ params }, FRESH);
  const [addComment] = useAddCommentMutation();
  const [draftId, setDraftId] = useState(randomUUID);
  const menu = useSubjectMenu();
  // The cache keeps the last copy of a post that is now deleted, hidden or blocked.
  const isGone =
    post.error !== undefined &&
    "status" in post.error &&
    post.error.status === 404;

  async function send(text: string): Promise<void> {
    await addComment({ params, body: { draftId, text } }).unwrap();
    setDraftId(randomUUID());
  }

  return (
    <Screen
      title="Comments"
      scroll={false}
      footer={
        !isGone && (
          <Composer
            label="Add a comment"
            maxLength={MAX_COMMENT_LENGTH}
            onSend={send}
          />
        )
      }
    >
      {isGone ? (
        <EmptyState message="This post is no longer available." />
      ) : (
        <QueryState query={post}>
          {(shown) => (
            <PagedList
              query={comments}
              itemsOf={(page) => page.comments}
              keyOf={(comment) => comment.id}
              header={
                <Stack>
                  <PostCard post={shown} onMenu={menu.open} />
                  <SectionLabel label="Newest first" />
                </Stack>
              }
              empty={<EmptyState message="No comments yet. Write the first." />}
              renderItem={(comment) => (
                <AuthoredText
                  kind="comment"
                  item={comment}
                  onMenu={menu.open}
                />
              )}
            />
          )}
        </QueryState>
      )}
      <SubjectMenu menu={menu} />
    </Screen>
  );
}
