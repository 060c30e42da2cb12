import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../theme";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  label: string;
  detail?: string;
  action?: Action;
  /** For a list with no gaps of its own. */
  spacious?: boolean;
}

export function SectionLabel({
  label,
  detail,
  action,
  spacious,
}: Props): ReactNode {
  return (
    <Row spread wrap style={spacious ? styles.spacious : styles.row}>
      <Text variant="label" heading style={styles.label}>
        {label}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {action && (
        <Tappable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption">{action.label}</Text>
          <Icon name="chevron-forward" size={14} tone="secondary" />
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.md },
  spacious: { marginTop: spacing.section },
  label: { flexShrink: 1 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    // A full-size target that does not make the label's line any taller.
    marginVertical: -13,
  },
});
