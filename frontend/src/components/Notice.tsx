import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing, type Tone, useColors } from "../theme";
import { errorMessage, isOffline } from "../utils/errorMessage";
import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { SplitRow } from "./Layout";
import { Surface } from "./Surface";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const looks = {
  info: { icon: "information-circle-outline", iconTone: "secondary" },
  error: { icon: "alert-circle-outline", iconTone: "danger" },
  success: { icon: "checkmark-circle", iconTone: "live" },
} satisfies Record<string, { icon: IconName; iconTone: Tone }>;

interface Props {
  message: string;
  tone?: keyof typeof looks;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  message,
  tone = "info",
  icon = looks[tone].icon,
  action,
}: Props): ReactNode {
  const colors = useColors();
  const isError = tone === "error";
  return (
    <Surface style={[styles.notice, isError && { borderColor: colors.danger }]}>
      <Icon name={icon} tone={looks[tone].iconTone} />
      <SplitRow
        style={styles.words}
        end={
          action && (
            <Tappable onPress={() => action.onPress()} style={styles.action}>
              <Text variant="listTitle" align="right">
                {action.label}
              </Text>
            </Tappable>
          )
        }
      >
        <Text
          variant="small"
          role={isError ? "alert" : "status"}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </Text>
      </SplitRow>
    </Surface>
  );
}

interface ErrorProps {
  error: unknown;
  action?: Action;
}

/** Shows nothing while there is no error. */
export function ErrorNotice({ error, action }: ErrorProps): ReactNode {
  if (!error) return null;
  return (
    <Notice
      tone="error"
      icon={isOffline(error) ? "cloud-offline-outline" : undefined}
      message={errorMessage(error)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
  },
  words: { flex: 1, rowGap: 0 },
  message: { paddingVertical: spacing.md },
  action: { justifyContent: "center" },
});
