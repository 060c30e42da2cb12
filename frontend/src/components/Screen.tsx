import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import {
  NavigationContext,
  NavigationRouteContext,
} from "@react-navigation/native";
import { type ReactNode, use, useState } from "react";
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  CONTENT_WIDTH,
  radii,
  spacing,
  TAP_SIZE,
  TextScaleLimit,
  textScaleLimits,
  useColors,
} from "../theme";
import { Row } from "./Layout";
import { RoundButton } from "./RoundButton";
import { ScreenHeading } from "./ScreenHeading";
import { Surface } from "./Surface";

interface Props {
  title?: string;
  eyebrow?: string;
  subtitle?: string;
  /** Shown by default on a screen that was pushed onto a stack. */
  back?: boolean | (() => void);
  /** Round buttons at the top right. */
  actions?: ReactNode;
  /** Buttons for the docked bar. Side by side, put them in a `Row` that wraps and let them `grow`. */
  dock?: ReactNode;
  /** Stays in view above the dock, with no card around it. */
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
  children?: ReactNode;
}

function useBackAction(back: Props["back"]): (() => void) | undefined {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  // Not the stack's index: after a web link, the first screen mounts already covered.
  const [pushed] = useState(() => {
    const state = navigation?.getState();
    return state?.type === "stack" && state.routes[0]?.key !== route?.key;
  });
  if (typeof back === "function") return back;
  return (back ?? pushed) ? () => navigation?.goBack() : undefined;
}

export function Screen({
  back,
  actions,
  dock,
  footer,
  scroll = true,
  onRefresh,
  refreshing = false,
  children,
  ...heading
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const windowHeight = useWindowDimensions().height;
  // The keyboard is placed from the window's top, and a banner or an iOS sheet starts the screen lower.
  const [topOffset, setTopOffset] = useState(0);
  const goBack = useBackAction(back);
  const content = [styles.column, styles.content, goBack && styles.belowBack];
  const body = (
    <>
      <TextScaleLimit value={textScaleLimits[scroll ? "page" : "bar"]}>
        <ScreenHeading {...heading} actions={goBack ? undefined : actions} />
      </TextScaleLimit>
      {children}
    </>
  );
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setTopOffset(
          Math.max(0, windowHeight - layout.height - (tabBarHeight ?? 0)),
        )
      }
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.fill}
      >
        {goBack && (
          <View style={[styles.column, styles.floatingAnchor]}>
            <Row spread style={styles.floating}>
              <RoundButton icon="chevron-back" label="Back" onPress={goBack} />
              <Row>{actions}</Row>
            </Row>
          </View>
        )}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[content, styles.scrolling]}
            refreshControl={
              onRefresh && (
                <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
              )
            }
          >
            {body}
          </ScrollView>
        ) : (
          <View style={[content, styles.fill]}>{body}</View>
        )}
        {(footer || dock) && (
          <TextScaleLimit value={textScaleLimits.bar}>
            <View style={[styles.column, styles.bottom]}>
              {footer}
              {dock && (
                <Surface
                  glass
                  radius={radii.sheet}
                  style={[
                    styles.dock,
                    { boxShadow: `0 4px 16px ${colors.shadow}` },
                  ]}
                >
                  {dock}
                </Surface>
              )}
            </View>
          </TextScaleLimit>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  scrolling: { flexGrow: 1, paddingBottom: spacing.section },
  belowBack: { paddingTop: TAP_SIZE + spacing.section },
  floatingAnchor: { zIndex: 1 },
  floating: {
    position: "absolute",
    top: spacing.md,
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: "box-none",
  },
  bottom: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  dock: { padding: 5, gap: spacing.xs },
});
