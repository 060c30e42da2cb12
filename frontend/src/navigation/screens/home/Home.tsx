import { CHECK_IN_POINTS, isDayUsed } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useGetPointsQuery } from "../../../api/pointsApi";
import {
  Button,
  ErrorNotice,
  Icon,
  ListRow,
  RoundButton,
  Row,
  Screen,
  Skeleton,
  Stack,
} from "../../../components";
import { SetAsideWorkouts } from "../../../components/SetAsideWorkouts";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useToday } from "../../../hooks/useToday";
import { formatSigned, joinFacts } from "../../../utils/format";
import { NotificationBell } from "../notifications/NotificationBell";
import { MedalAnnouncement } from "../ranking/components/MedalAnnouncement";
import { PointsPanel } from "./components/PointsPanel";
import { Streak } from "./components/Streak";
import { TodaysSheet } from "./components/TodaysSheet";

export function Home(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { data: summary, error, refetch } = useGetPointsQuery();
  useRefetchOnFocus(refetch);
  const checkedIn = summary && isDayUsed("checkin", today, summary.recent);

  return (
    <Screen back={false} onRefresh={() => void refetch()}>
      <Row>
        <Streak weeks={summary?.weekStreak} />
        <NotificationBell />
        <RoundButton
          icon="person-outline"
          label="Profile and settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </Row>
      <SetAsideWorkouts />
      {summary ? (
        <PointsPanel summary={summary} />
      ) : error ? (
        <ErrorNotice
          error={error}
          action={{ label: "Retry", onPress: () => void refetch() }}
        />
      ) : (
        <Skeleton rows={3} height={120} />
      )}
      <Button
        variant={checkedIn ? "outline" : "primary"}
        icon={checkedIn ? "checkmark" : "qr-code"}
        label={
          checkedIn
            ? "Checked in today"
            : joinFacts("Check in", formatSigned(CHECK_IN_POINTS))
        }
        onPress={() => navigation.navigate("CheckIn")}
      />
      <Stack gap={6}>
        <TodaysSheet />
        <ListRow
          title="History"
          leading={<Icon name="time-outline" />}
          onPress={() => navigation.navigate("History")}
        />
        <ListRow
          title="Events"
          leading={<Icon name="calendar-outline" />}
          onPress={() => navigation.navigate("Events")}
        />
      </Stack>
      <MedalAnnouncement />
    </Screen>
  );
}
