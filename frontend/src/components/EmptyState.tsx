import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing, useColors } from "../theme";
import { errorMessage, isOffline } from "../utils/errorMessage";
import { type Action, Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  message: string;
  /** With a title it fills the page; without, it is a dashed box within a list. */
  title?: string;
  icon?: IconName;
  action?: Action;
}

export function EmptyState({ message, title, icon, action }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.state,
        title ? styles.page : [styles.box, { borderColor: colors.outline }],
      ]}
    >
      {icon && <Icon name={icon} size={title ? 52 : 28} tone="outline" />}
      {title ? (
        <Text variant="rowTitle" align="center" heading>
          {title}
        </Text>
      ) : null}
      <Text variant="small" tone="secondary" align="center">
        {message}
      </Text>
      {action && <Button variant="outline" size="small" {...action} />}
    </View>
  );
}

interface ErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorProps): ReactNode {
  const offline = isOffline(error);
  return (
    <EmptyState
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={offline ? "You are offline" : "This did not load"}
      message={errorMessage(error)}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  page: { flexGrow: 1, paddingVertical: 48 },
  box: {
    paddingVertical: 32,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: radii.row,
  },
});
