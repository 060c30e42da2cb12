import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import {
  useListMedalsQuery,
  useMarkMedalAnnouncedMutation,
} from "../../../../api/rankingApi";
import { Button, Dialog, Icon, Stack, Text } from "../../../../components";
import { haptics } from "../../../../device/haptics";
import { useRefetchOnFocus } from "../../../../hooks/useRefetchOnFocus";
import { medalCollected } from "../../../../store/collectedMedalsSlice";
import { useAppDispatch, useAppSelector } from "../../../../store/hooks";
import { spacing } from "../../../../theme";
import { formatOrdinal } from "../../../../utils/format";
import { formatMonth } from "../../../../utils/formatDate";

/**
 * Announces each new medal once, oldest first. It lives on Home so that it never
 * interrupts a set, and trusts only a fresh reply: the server remembers for every device.
 */
export function MedalAnnouncement(): ReactNode {
  const focused = useIsFocused();
  const { data, isFetching, isSuccess, refetch } = useListMedalsQuery();
  const [markAnnounced] = useMarkMedalAnnouncedMutation();
  const dispatch = useAppDispatch();
  const collected = useAppSelector((state) => state.collectedMedals);
  useRefetchOnFocus(refetch);

  const medal =
    focused && isSuccess && !isFetching
      ? data.medals.findLast(
          ({ announced, month }) => !announced && !collected.includes(month),
        )
      : undefined;
  const month = medal?.month;

  useEffect(() => {
    if (month) haptics.celebrate();
  }, [month]);

  // Also runs at each launch, which repeats a report that failed.
  useEffect(() => {
    for (const { announced, month } of data?.medals ?? []) {
      if (!announced && collected.includes(month)) {
        void markAnnounced({ params: { month } });
      }
    }
  }, [collected, data, markAnnounced]);

  if (!medal) return null;
  const dismiss = (): void => {
    dispatch(medalCollected(medal.month));
  };
  return (
    <Dialog visible label="New medal" onClose={dismiss}>
      <Stack gap={spacing.xs} style={styles.medal}>
        <Icon name="medal" size={64} tone="gold" />
        <Text variant="hero60">{formatOrdinal(medal.rank)}</Text>
        <Text variant="label" heading>
          {formatMonth(medal.month, true)} medal
        </Text>
      </Stack>
      <Text tone="secondary" align="center">
        You finished {formatMonth(medal.month)} on the podium. The medal stays
        in your profile.
      </Text>
      <Button label="Collect medal" onPress={dismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: "center" },
});
