import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { radii, spacing, type Tone, useColors } from "../theme";
import { Icon, type IconName } from "./Icon";
import { useShareOfRow } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const variants = {
  primary: { text: "onInk", fill: "ink" },
  outline: { text: "ink", border: "ink" },
  plain: { text: "ink" },
  danger: { text: "onDanger", fill: "dangerFill" },
  dangerLink: { text: "danger" },
  add: { text: "ink", border: "outline" },
} satisfies Record<string, Look>;

interface Look {
  text: Tone;
  fill?: Tone;
  border?: Tone;
}

/** A labelled thing to do, offered by a notice, an empty state or a section. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: keyof typeof variants;
  size?: "regular" | "small";
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a `Row` that wraps with its neighbours. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = variant === "add" || variant === "dangerLink" ? "small" : "regular",
  icon = variant === "add" ? "add" : undefined,
  busy,
  disabled,
  grow,
  accessibilityLabel = label,
}: Props): ReactNode {
  const colors = useColors();
  const share = useShareOfRow();
  const { text, fill, border }: Look = variants[variant];
  return (
    <Tappable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        grow && share,
        fill && { backgroundColor: colors[fill] },
        border && [styles.bordered, { borderColor: colors[border] }],
        variant === "add" && styles.dashed,
        busy && styles.busy,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        <>
          {icon && <Icon name={icon} tone={text} />}
          <Text
            variant={size === "small" ? "listTitle" : "rowTitle"}
            tone={text}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 54, borderRadius: radii.button },
  small: { borderRadius: radii.row, paddingHorizontal: spacing.lg },
  bordered: { borderWidth: 1.5 },
  dashed: { borderStyle: "dashed", minHeight: 48 },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
});
