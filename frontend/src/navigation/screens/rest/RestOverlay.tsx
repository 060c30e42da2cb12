import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PermissionExplanation } from "../../../components/rest/PermissionExplanation";
import { RestBar } from "../../../components/rest/RestBar";
import { RestSheet } from "../../../components/rest/RestSheet";
import { keepScreenOn } from "../../../device/keepAwake";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectRestSettings } from "../../../store/rest/restSettingsSlice";
import { selectRest } from "../../../store/rest/restSlice";
import {
  destinationReached,
  selectRestStatus,
} from "../../../store/rest/restStatusSlice";
import { selectOpenSession } from "../../../store/session/selectors";
import {
  CONTENT_WIDTH,
  spacing,
  TextScaleLimit,
  textScaleLimits,
} from "../../../theme";
import { navigationRef } from "../../navigationRef";
import type { TabName } from "../../params";

export function RestOverlay(): ReactNode {
  useAlertDestination();
  const staysOn = useAppSelector(
    (state) =>
      selectRestSettings(state).keepsScreenOn &&
      selectOpenSession(state) !== null,
  );
  useEffect(() => (staysOn ? keepScreenOn() : undefined), [staysOn]);
  return (
    <>
      <RestSheet />
      <PermissionExplanation />
    </>
  );
}

/** The Workout tab has the bar above its own Finish button instead. */
export function RestBarAboveTabs({ tab }: { tab: TabName }): ReactNode {
  const isResting = useAppSelector((state) => selectRest(state) !== null);
  if (!isResting || tab === "Workout") return null;
  return (
    <View style={styles.slot}>
      <TextScaleLimit value={textScaleLimits.bar}>
        <RestBar />
      </TextScaleLimit>
    </View>
  );
}

/** After a cold start the tap is known before the navigator exists. */
function useAlertDestination(): void {
  const dispatch = useAppDispatch();
  const destination = useAppSelector(
    (state) => selectRestStatus(state).destination,
  );
  useEffect(() => {
    if (!destination) return;
    function go(): void {
      dispatch(destinationReached());
      if (destination === "RestSettings") {
        navigationRef.navigate("RestSettings", undefined, { pop: true });
      } else {
        navigationRef.navigate("Tabs", { screen: "Workout" }, { pop: true });
      }
    }
    if (navigationRef.isReady()) return go();
    return navigationRef.addListener("ready", go);
  }, [destination, dispatch]);
}

const styles = StyleSheet.create({
  slot: {
    alignSelf: "center",
    width: "100%",
    maxWidth: CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
