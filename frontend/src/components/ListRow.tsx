import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radii, spacing } from "../theme";
import { Icon } from "./Icon";
import { SplitRow } from "./Layout";
import { Surface } from "./Surface";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  title: string;
  eyebrow?: string;
  detail?: string;
  /** A short text, figure, chip or button after the words. */
  value?: ReactNode;
  leading?: ReactNode;
  /** An icon in the chevron's place. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  eyebrow,
  detail,
  value,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: Props): ReactNode {
  const row = (
    <Surface style={styles.row}>
      {leading}
      <SplitRow
        style={styles.words}
        end={
          value && typeof value === "string" ? (
            <Text variant="caption">{value}</Text>
          ) : (
            value
          )
        }
      >
        {eyebrow ? <Text variant="micro">{eyebrow}</Text> : null}
        <Text variant="listTitle">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </SplitRow>
      {trailing ??
        (onPress && <Icon name="chevron-forward" size={16} tone="secondary" />)}
    </Surface>
  );
  if (!onPress) return row;
  return (
    <Tappable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      {row}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.row },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
});
