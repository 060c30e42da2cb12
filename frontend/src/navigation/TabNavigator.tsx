import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUnreadMessageCount } from "../api/chatApi";
import { Icon, Text } from "../components";
import { useColors } from "../theme";
import { areas } from "./areas";
import type { TabName, TabParams } from "./params";

const TAB_BAR_HEIGHT = 58;

/** Five labels share the width, and the bar does not grow. */
const LARGEST_LABEL_SCALE = 1.2;

const ICONS = {
  Home: "home",
  Workout: "barbell",
  Ranking: "podium",
  Community: "people",
  Chat: "chatbubble",
} as const;

export const TAB_NAMES = Object.keys(ICONS) as TabName[];

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const unread = useUnreadMessageCount();
  const unreadMark = {
    // A dot: a number would be read as the start of the tab's visible name.
    tabBarBadge: "",
    tabBarBadgeStyle: styles.dot,
    tabBarAccessibilityLabel: `Chat, ${unread} unread`,
  };
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarLabelPosition: "below-icon",
        tabBarLabel: ({ focused }) => (
          <Text
            tone={focused ? "ink" : "secondary"}
            maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
            align="center"
            style={styles.label}
          >
            {route.name}
          </Text>
        ),
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.page,
          borderColor: colors.track,
          elevation: 0,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[route.name] : `${ICONS[route.name]}-outline`}
            size={24}
            tone={focused ? "ink" : "secondary"}
          />
        ),
      })}
    >
      {TAB_NAMES.map((name) => {
        const component = areas.find(({ tabs }) => tabs?.[name])?.tabs?.[name];
        return (
          component && (
            <Tab.Screen
              key={name}
              name={name}
              component={component}
              options={name === "Chat" && unread > 0 ? unreadMark : undefined}
            />
          )
        );
      })}
    </Tab.Navigator>
  );
}

function TabBar(props: BottomTabBarProps): ReactElement {
  const tab = props.state.routeNames[props.state.index] as TabName;
  return (
    <>
      {areas.map(
        ({ aboveTabBar: Above }, index) =>
          Above && <Above key={index} tab={tab} />,
      )}
      <BottomTabBar {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    top: 0,
    end: 0,
    width: 9,
    minWidth: 9,
    height: 9,
    paddingHorizontal: 0,
  },
  label: {
    // "Community" is wider than a fifth of a small phone, and its neighbours have room to spare.
    marginHorizontal: -12,
    fontSize: 11,
    lineHeight: 14,
    fontWeight: "600",
    letterSpacing: -0.2,
  },
});
