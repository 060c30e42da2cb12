import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import {
  communityApi,
  useListPostsInfiniteQuery,
} from "../../../api/communityApi";
import {
  Button,
  EmptyState,
  PagedList,
  Row,
  Screen,
  SectionLabel,
  Stack,
} from "../../../components";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useUser } from "../../../hooks/useUser";
import { useAppDispatch } from "../../../store/hooks";
import { InviteList } from "./components/InviteList";
import { PostCard } from "./components/PostCard";
import { SubjectMenu, useSubjectMenu } from "./components/SubjectMenu";
import { TrainingNowStrip } from "./components/TrainingNowStrip";

export function CommunityScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isMember = useUser().role === "member";
  const posts = useListPostsInfiniteQuery();
  const menu = useSubjectMenu();
  useRefetchOnFocus(posts.refetch);

  return (
    <Screen title="Community" scroll={false}>
      <PagedList
        query={posts}
        screenful={5}
        itemsOf={(page) => page.posts}
        keyOf={(post) => post.id}
        onRefresh={() =>
          dispatch(communityApi.util.invalidateTags(["Invites", "Presence"]))
        }
        header={
          <Stack>
            <TrainingNowStrip />
            <Row wrap>
              <Button
                label="New post"
                icon="create-outline"
                size="small"
                grow
                onPress={() => navigation.navigate("NewPost")}
              />
              {isMember && (
                <Button
                  label="Invite to workout"
                  variant="outline"
                  size="small"
                  grow
                  onPress={() => navigation.navigate("NewInvite")}
                />
              )}
            </Row>
            {isMember && <InviteList onMenu={menu.open} />}
            <SectionLabel label="Feed" />
          </Stack>
        }
        empty={
          <EmptyState message="No posts yet. Share a workout to start the feed." />
        }
        renderItem={(post) => (
          <PostCard
            post={post}
            onMenu={menu.open}
            onComments={() =>
              navigation.navigate("PostComments", { postId: post.id })
            }
          />
        )}
      />
      <SubjectMenu menu={menu} />
    </Screen>
  );
}
