import type { ReactNode } from "react";
import { ListRow, Skeleton, Text } from "../../../../components";
import { useRefetchOnFocus } from "../../../../hooks/useRefetchOnFocus";
import { useTodaysSheets } from "../../../../hooks/useTodaysSheets";
import { useAppDispatch, useAppSelector } from "../../../../store/hooks";
import { startWorkout } from "../../../../store/session/actions";
import { selectOpenSession } from "../../../../store/session/selectors";
import { useOpenTab } from "../../../useOpenTab";

export function TodaysSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const openName = useAppSelector(
    (state) => selectOpenSession(state)?.sheetName,
  );
  const { query, today, lastSets } = useTodaysSheets();
  useRefetchOnFocus(query.refetch);

  if (openName !== undefined) {
    return (
      <SheetRow
        eyebrow="Workout in progress"
        title={openName}
        verb="Resume"
        onPress={() => openTab("Workout")}
      />
    );
  }
  if (today) {
    return (
      <SheetRow
        title={today.name}
        verb="Start"
        onPress={() => {
          dispatch(startWorkout(today, lastSets));
          openTab("Workout");
        }}
      />
    );
  }
  if (query.data) {
    return (
      <SheetRow
        title="No sheet yet. Ask your instructor."
        verb="Chat"
        onPress={() => openTab("Chat")}
      />
    );
  }
  if (!query.error) return <Skeleton rows={1} height={62} />;
  return (
    <SheetRow
      title="Your sheet did not load."
      verb="Retry"
      onPress={() => query.refetch()}
    />
  );
}

interface RowProps {
  eyebrow?: string;
  title: string;
  verb: string;
  onPress: () => void;
}

function SheetRow({
  eyebrow = "Today's sheet",
  verb,
  ...row
}: RowProps): ReactNode {
  return (
    <ListRow
      {...row}
      eyebrow={eyebrow}
      value={<Text variant="micro">{verb}</Text>}
    />
  );
}
