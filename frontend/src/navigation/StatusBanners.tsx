import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { Icon, Text } from "../components";
import { useIsOnline } from "../hooks/useIsOnline";
import { useAppSelector } from "../store/hooks";
import { selectHasUnsavedChanges } from "../store/storageSlice";
import { spacing, textScaleLimits, useColors } from "../theme";

/** The offline and failed-save banners, which push the screens down rather than cover them. */
export function StatusBanners({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const showsBanner = !isOnline || hasUnsavedChanges;

  return (
    <View style={[styles.frame, { backgroundColor: colors.page }]}>
      {showsBanner && <View style={{ height: insets.top }} />}
      {!isOnline && (
        <Banner icon="cloud-offline-outline" fill="ink" tone="onInk">
          You are offline
        </Banner>
      )}
      {hasUnsavedChanges && (
        <Banner icon="warning-outline" fill="dangerFill" tone="onDanger">
          Could not save on this phone. Free some space and keep the app open.
        </Banner>
      )}
      <SafeAreaInsetsContext
        value={showsBanner ? { ...insets, top: 0 } : insets}
      >
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

interface BannerProps {
  icon: "cloud-offline-outline" | "warning-outline";
  fill: "ink" | "dangerFill";
  tone: "onInk" | "onDanger";
  children: string;
}

function Banner({ icon, fill, tone, children }: BannerProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <View style={styles.message}>
        <Text
          variant="small"
          tone={tone}
          maxFontSizeMultiplier={textScaleLimits.bar}
        >
          {children}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1 },
});
