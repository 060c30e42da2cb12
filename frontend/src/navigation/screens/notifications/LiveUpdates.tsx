import type { GymNotification } from "@gym-check/common";
import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { baseApi } from "../../../api/baseApi";
import { pushGateway } from "../../../api/push";
import { Icon, Surface, Tappable, Text, Toast } from "../../../components";
import { CATEGORY_LABELS } from "../../../constants/notificationCategories";
import { useLiveConnection } from "../../../hooks/useLiveConnection";
import { useUser } from "../../../hooks/useUser";
import { useAppDispatch } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { leftToRight } from "../../../utils/format";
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
  const user = useUser();

  function open(): void {
    onClose();
    openSubject(notification.subject, user);
  }

  return (
    <Toast>
      <Surface role="alert" style={styles.banner}>
        <Tappable onPress={open} style={styles.words}>
          <Text variant="micro">{CATEGORY_LABELS[notification.category]}</Text>
          <Text variant="listTitle" numberOfLines={2}>
            {leftToRight(notification.title)}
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
    </Toast>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row" },
  words: {
    flex: 1,
    gap: 2,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  dismiss: { alignItems: "center", justifyContent: "center" },
});
