import type { Post } from "@gym-check/common";
import type { ReactElement } from "react";
import { Button, Card, Row, Stack, Text } from "../../../../components";
import { formatCount } from "../../../../utils/format";
import { AuthoredText } from "./AuthoredText";
import { ServerPhoto } from "./PostPhoto";
import type { Subject } from "./subject";

interface PostCardProps {
  post: Post;
  onMenu: (subject: Subject) => void;
  /** Absent where the comments are already listed. */
  onComments?: () => void;
}

export function PostCard({
  post,
  onMenu,
  onComments,
}: PostCardProps): ReactElement {
  const comments =
    post.commentCount > 0
      ? formatCount(post.commentCount, "comment")
      : "Comment";
  return (
    <Card padded>
      <Stack>
        <AuthoredText kind="post" item={post} onMenu={onMenu} />
        {post.taggedNames.length > 0 && (
          <Text variant="small" tone="secondary">
            With {post.taggedNames.join(", ")}
          </Text>
        )}
        {post.photoUrl !== null && (
          <ServerPhoto
            url={post.photoUrl}
            label={`Photo by ${post.authorName}`}
            aspectRatio={post.photoAspectRatio}
          />
        )}
        {onComments && (
          <Row>
            <Button
              label={comments}
              accessibilityLabel={`${comments} on post by ${post.authorName}`}
              icon="chatbubble-outline"
              variant="outline"
              size="small"
              onPress={onComments}
            />
          </Row>
        )}
      </Stack>
    </Card>
  );
}
