import { NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { Button, Screen, Text } from "../components";
import type { LaunchFailure } from "../store/authSlice";
import { launch } from "../store/authThunks";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { appFonts } from "../theme";
import { RootNavigator } from "./RootNavigator";
import { StatusBanners } from "./StatusBanners";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash up until the fonts and the phone's saved data are in. */
export function LaunchGate(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(appFonts);
  const phase = useAppSelector(({ auth }) => auth.phase);
  const failure = useAppSelector(({ auth }) => auth.failure);
  const isReady = (fontsLoaded || fontError !== null) && phase !== "launching";

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <StatusBanners>
      {failure ? (
        <UnreadableData {...failure} />
      ) : phase === "inAnotherTab" ? (
        <OpenInAnotherTab />
      ) : (
        <RootNavigator />
      )}
    </StatusBanners>
  );
}

function OpenInAnotherTab(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Screen title="Open in another tab" back={false}>
        <Text tone="secondary">
          Your account works in one tab at a time, so that no set is lost. Use
          it here and your workout comes with you.
        </Text>
        <Button
          label="Use here"
          onPress={() => void dispatch(launch({ takeOver: true }))}
        />
      </Screen>
    </NavigationContainer>
  );
}

function UnreadableData({ damaged, credentials }: LaunchFailure): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Screen title="Saved data could not be opened" back={false}>
        <Text tone="secondary">
          {damaged
            ? "Part of what this app saved on your phone is damaged, or comes from a newer version of the app. You can set it aside and go on, but a workout in it that was never sent will be missing."
            : "The phone's storage did not answer. Nothing was changed. Check that the phone has free space, then try again."}
        </Text>
        <Button
          label="Try again"
          onPress={() => void dispatch(launch({ credentials }))}
        />
        {damaged && (
          <Button
            label="Set it aside and continue"
            variant="outline"
            onPress={() =>
              void dispatch(launch({ credentials, setDamageAside: true }))
            }
          />
        )}
      </Screen>
    </NavigationContainer>
  );
}
