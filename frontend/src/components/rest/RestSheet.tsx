import { useState, type ReactNode } from "react";
import { haptics } from "../../device/haptics";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { restAlertId } from "../../store/rest/alertPlan";
import {
  canAdjust,
  REST_STEP_SEC,
  type Rest,
  type RestDirection,
} from "../../store/rest/restMachine";
import {
  restAdjusted,
  restSkipped,
  selectRest,
} from "../../store/rest/restSlice";
import { sheetClosed } from "../../store/rest/restStatusSlice";
import { describeNext } from "../../store/rest/restWording";
import { spacing, useHasLargeText } from "../../theme";
import { formatSigned } from "../../utils/format";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { Row, Stack } from "../Layout";
import { Text } from "../Text";
import { AlertStatus, StatusLine } from "./AlertStatus";
import { RestClock } from "./RestClock";
import { useRestSheetIsShown } from "./useRestSheetIsShown";

export function RestSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const rest = useAppSelector(selectRest);
  const isShown = useRestSheetIsShown();
  // The last rest stays drawn while the sheet slides away.
  const [drawn, setDrawn] = useState(rest);
  if (rest && rest !== drawn) setDrawn(rest);
  const [statusHeight, setStatusHeight] = useState(0);
  const hasLargeText = useHasLargeText();
  const endButton = (
    <Button
      grow
      label={drawn?.isOver ? "Close" : "Skip"}
      onPress={() => dispatch(restSkipped())}
    />
  );

  return (
    <BottomSheet
      label="Rest timer"
      visible={isShown}
      onClose={() => dispatch(sheetClosed())}
    >
      {drawn && (
        <Stack gap={spacing.lg}>
          <RestClock rest={drawn} />
          <Text tone="secondary" align="center">
            {describeNext(drawn)}
          </Text>
          <Stack gap={spacing.sm}>
            <Row>
              <AdjustButton rest={drawn} direction="shorter" />
              <AdjustButton rest={drawn} direction="longer" />
              {!hasLargeText && endButton}
            </Row>
            {hasLargeText && <Row>{endButton}</Row>}
          </Stack>
          {/* This keeps its height, so that the buttons do not move under a thumb at zero. */}
          <Stack
            gap={spacing.lg}
            style={drawn.isOver && { minHeight: statusHeight }}
            onLayout={({ nativeEvent }) =>
              setStatusHeight(nativeEvent.layout.height)
            }
          >
            {drawn.isOver ? (
              <StatusLine icon="time-outline">
                Not ready? +15 s counts from now.
              </StatusLine>
            ) : (
              <AlertStatus
                alertId={restAlertId(drawn)}
                deadlineMs={drawn.endsAtMs}
              />
            )}
          </Stack>
        </Stack>
      )}
    </BottomSheet>
  );
}

interface AdjustProps {
  rest: Rest;
  direction: RestDirection;
}

function AdjustButton({ rest, direction }: AdjustProps): ReactNode {
  const dispatch = useAppDispatch();
  const stepSec = direction === "longer" ? REST_STEP_SEC : -REST_STEP_SEC;
  return (
    <Button
      grow
      variant="outline"
      label={`${formatSigned(stepSec)} s`}
      disabled={!canAdjust(rest, direction)}
      onPress={() => {
        dispatch(restAdjusted(direction));
        haptics.select();
      }}
    />
  );
}
