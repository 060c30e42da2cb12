import type { GymNotification } from "@gym-check/common";
import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { baseApi } from "../../../api/baseApi";
import { pushGateway } from "../../../api/push";
import { Icon, Surface, Tappable, Text } from "../../../components";
import { CATEGORY_LABELS } from "../../../constants/notificationCategories";
import { useLiveConnection } from "../../../hooks/useLiveConnection";
import { useUser } from "../../../hooks/useUser";
import { useAppDispatch } from "../../../store/hooks";
import { contentWidth, radii, spacing, useColors } from "../../../theme";
import { isOnScreen, openSubject, STALE_TAGS } from "./subjects";

const SHOWN_FOR_MS = 6000;

/** Holds the socket open, and shows each push as a banner over whatever screen is up. */
export function LiveUpdates(): ReactNode {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState<GymNotification>();
  useLiveConnection();

  useEffect(() => {
    void pushGateway.register();
    return pushGateway.onReceive((notification) => {
      const { subject } = notification;
      dispatch(
        baseApi.util.invalidateTags([
          "Notifications",
          ...(subject ? STALE_TAGS[subject.type] : []),
        ]),
      );
      if (!isOnScreen(subject)) setShown(notification);
    });
  }, [dispatch]);

  useEffect(() => {
    if (!shown) return undefined;
    AccessibilityInfo.announceForAccessibility(shown.title);
    const timer = setTimeout(() => setShown(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    shown && <Banner notification={shown} onClose={() => setShown(undefined)} />
  );
}

interface BannerProps {
  notification: GymNotification;
  onClose: () => void;
}

function Banner({ notification, onClose }: BannerProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const user = useUser();

  function open(): void {
    onClose();
    openSubject(notification.subject, user);
  }

  return (
    <View style={[styles.anchor, { top: insets.top + spacing.sm }]}>
      <Surface
        role="alert"
        radius={radii.sheet}
        style={[
          styles.banner,
          {
            borderColor: colors.outline,
            boxShadow: `0 4px 16px ${colors.shadow}`,
          },
        ]}
      >
        <Tappable onPress={open} style={styles.words}>
          <Text variant="micro">{CATEGORY_LABELS[notification.category]}</Text>
          <Text variant="listTitle" numberOfLines={2}>
            {notification.title}
          </Text>
          {notification.body ? (
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {notification.body}
            </Text>
          ) : null}
        </Tappable>
        <Tappable
          aria-label="Dismiss notification"
          onPress={onClose}
          style={styles.dismiss}
        >
          <Icon name="close" tone="secondary" />
        </Tappable>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  banner: {
    flexDirection: "row",
    width: "100%",
    maxWidth: contentWidth.regular,
  },
  words: {
    flex: 1,
    gap: 2,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  dismiss: { alignItems: "center", justifyContent: "center" },
});
