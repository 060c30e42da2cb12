import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";
import { selectUser } from "../store/authSlice";
import { useAppSelector } from "../store/hooks";
import { useNavigationTheme } from "../theme";
import { areas } from "./areas";
import { navigationRef } from "./navigationRef";
import type { RootParams } from "./params";
import { linkingFor, screensFor, selectVisitor } from "./screenList";
import { useAwaitedLink } from "./useAwaitedLink";

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const visitor = useAppSelector(selectVisitor);
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const screens = useMemo(() => screensFor(visitor), [visitor]);
  const linking = useMemo(() => linkingFor(screens), [screens]);
  const awaitedLink = useAwaitedLink(visitor, linking);
  const showsOverlays = userId !== undefined && visitor !== "newMember";

  return (
    // The key discards every screen, with its parameters and typed text, when the account changes.
    <NavigationContainer
      key={`${visitor} ${userId}`}
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={awaitedLink}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screens.map(({ name, component, title }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
      {showsOverlays &&
        areas.map(
          ({ overlay: Overlay }, index) => Overlay && <Overlay key={index} />,
        )}
    </NavigationContainer>
  );
}
