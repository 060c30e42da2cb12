import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import {
  communityApi,
  useGetTrainingNowQuery,
} from "../../../../api/communityApi";
import { Avatar, SectionLabel, Stack, Text } from "../../../../components";
import { useRefetchOnFocus } from "../../../../hooks/useRefetchOnFocus";
import { useSocketFrame } from "../../../../hooks/useSocketFrame";
import { useAppDispatch } from "../../../../store/hooks";
import { spacing, useColors, useTextScale } from "../../../../theme";

const TRAINEE_WIDTH = 68;

export function TrainingNowStrip(): ReactElement {
  const dispatch = useAppDispatch();
  const { data, isError, refetch } = useGetTrainingNowQuery();
  useRefetchOnFocus(refetch);
  useSocketFrame("presence.training", ({ members }) => {
    void dispatch(
      communityApi.util.upsertQueryData("getTrainingNow", undefined, {
        members,
      }),
    );
  });

  // An old list would say that people are here who have left.
  const members = isError ? [] : (data?.members ?? []);
  let absence = "Nobody has checked in during the last two hours.";
  if (isError) absence = "Not available right now.";
  else if (!data) absence = "Looking…";

  return (
    <Stack>
      <SectionLabel
        label="Training now"
        detail={members.length > 0 ? String(members.length) : undefined}
      />
      {members.length > 0 ? (
        <FlatList
          horizontal
          role="list"
          aria-label="Training now"
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={members}
          renderItem={({ item }) => <Trainee name={item.name} />}
          contentContainerStyle={styles.strip}
        />
      ) : (
        <Text variant="small" tone="secondary">
          {absence}
        </Text>
      )}
    </Stack>
  );
}

function Trainee({ name }: { name: string }): ReactElement {
  const colors = useColors();
  const width = TRAINEE_WIDTH * useTextScale();
  return (
    <View role="listitem" style={[styles.trainee, { width }]}>
      <View>
        <Avatar name={name} size={44} />
        <View
          style={[
            styles.dot,
            { backgroundColor: colors.live, borderColor: colors.page },
          ]}
        />
      </View>
      <Text variant="caption" align="center" numberOfLines={2}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  trainee: { alignItems: "center", gap: spacing.xs },
  dot: {
    position: "absolute",
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
  },
});
