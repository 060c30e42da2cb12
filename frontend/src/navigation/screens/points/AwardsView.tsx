import { type Entry, NO_POINTS_MESSAGES, sumOfPoints } from "@gym-check/common";
import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useGetPointsQuery } from "../../../api/pointsApi";
import {
  type Metric,
  Metrics,
  Notice,
  Reveal,
  Stack,
  Text,
} from "../../../components";
import { haptics } from "../../../device/haptics";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { landingSeen } from "../../../store/landedSlice";
import { selectLastEnded } from "../../../store/session/selectors";
import { spacing, useTextScale } from "../../../theme";
import { formatCount, formatSigned } from "../../../utils/format";
import { effectOf, momentsOf } from "./awardEffect";
import { AwardLine } from "./components/AwardLine";
import { LevelBar } from "./components/LevelBar";
import { WeekDots } from "./components/WeekDots";
import { useWaitingWorkouts } from "./useWaitingWorkouts";
import { explainLateAwards, toAward } from "./wording";

const GAIN_LINE_HEIGHT = 70;

interface Props {
  eyebrow: string;
  /** Gives way to a completed week, a challenge or a new level. */
  headline: string;
  awards: Entry[];
  /** The workout that ended last is still in the queue, so its points are previewed. */
  waiting?: boolean;
  /** Why nothing was earned. */
  noPoints?: string;
  metrics?: Metric[];
}

/** What a check-in, a workout or an event earned. It goes inside a `Screen`. */
export function AwardsView({
  eyebrow,
  headline,
  awards,
  waiting,
  noPoints,
  metrics,
}: Props): ReactNode {
  const { data: summary } = useGetPointsQuery();
  const lastEndedId = useAppSelector(selectLastEnded)?.sessionId;
  const previews = useWaitingWorkouts(summary);
  const preview = waiting
    ? previews.find(({ sessionId }) => sessionId === lastEndedId)
    : undefined;

  // The unit's own line height would clip the number inside it, which does not grow.
  const lineHeight = GAIN_LINE_HEIGHT / useTextScale();
  const paid = awards.map(toAward);
  const lines = preview?.awards ?? paid;
  const gain = sumOfPoints(lines);
  const effect = summary && effectOf(paid, summary);
  const moments = momentsOf(paid, effect);
  const zeroReason =
    noPoints ??
    (preview?.noPointsReason && NO_POINTS_MESSAGES[preview.noPointsReason]);
  const lateness = explainLateAwards(awards);
  useTelling(awards, noPoints, moments.join(" "));

  return (
    <Stack gap={spacing.section} style={styles.page}>
      <Stack gap={spacing.sm}>
        <Text variant="label">{eyebrow}</Text>
        {(moments.length > 0 ? moments : [headline]).map((line) => (
          <Reveal key={line}>
            <Text variant="celebration" heading>
              {line}
            </Text>
          </Reveal>
        ))}
      </Stack>
      {metrics && <Metrics items={metrics} />}
      <View>
        {(gain > 0 || zeroReason) && (
          <Text variant="listTitle" tone="secondary" style={{ lineHeight }}>
            <Text variant="hero60" tone={preview ? "tertiary" : "ink"}>
              {gain > 0 ? formatSigned(gain) : "0"}
            </Text>
            {preview && gain > 0 ? " points waiting" : " points"}
          </Text>
        )}
        {gain === 0 && zeroReason && <Text tone="secondary">{zeroReason}</Text>}
        {lines.map((award) => (
          <AwardLine
            key={`${award.reason} ${award.sourceId}`}
            award={award}
            waiting={Boolean(preview)}
            fact={
              award.reason === "week" && !preview && effect?.weekStreak
                ? `streak now ${formatCount(effect.weekStreak, "week")}`
                : undefined
            }
          />
        ))}
      </View>
      {lateness && <Notice icon="time-outline" message={lateness} />}
      {waiting && (
        <Notice
          icon="cloud-upload-outline"
          message="Saved on this phone. It syncs by itself once the gym can be reached."
        />
      )}
      {effect && (
        <Stack>
          <LevelBar
            total={effect.totalAfter}
            totalBefore={effect.totalBefore}
          />
          <WeekDots
            ledger={effect.ledger}
            waiting={previews.flatMap((workout) => workout.awards)}
          />
        </Stack>
      )}
    </Stack>
  );
}

/** Plays the haptic, speaks the result, and spares the member a second telling by the toast. */
function useTelling(
  awards: Entry[],
  noPoints: string | undefined,
  moment: string,
): void {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const gain = sumOfPoints(awards);
  const untold = useAppSelector(
    ({ landed }) =>
      landed.reasons.some((reason) => reason === noPoints) ||
      // Workouts that land together stay together, or the toast would misjudge the level.
      (landed.awards.length > 0 &&
        landed.awards.every(({ id }) =>
          awards.some((award) => award.id === id),
        )),
  );

  useEffect(() => {
    if (!focused || !untold) return;
    dispatch(landingSeen({ awards, reasons: noPoints ? [noPoints] : [] }));
  }, [awards, dispatch, focused, noPoints, untold]);

  useEffect(() => {
    if (gain === 0) return;
    (moment ? haptics.celebrate : haptics.success)();
    AccessibilityInfo.announceForAccessibility(
      `${formatCount(gain, "point")} earned. ${moment}`.trim(),
    );
  }, [gain, moment]);
}

const styles = StyleSheet.create({
  page: { paddingTop: spacing.section },
});
