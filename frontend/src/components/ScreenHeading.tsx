import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../theme";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";

interface Props {
  title?: string;
  eyebrow?: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function ScreenHeading({
  title,
  eyebrow,
  subtitle,
  actions,
}: Props): ReactNode {
  if (!title && !eyebrow && !subtitle && !actions) return null;
  return (
    <Row>
      <Stack gap={spacing.xs} style={styles.words}>
        {eyebrow ? <Text variant="label">{eyebrow}</Text> : null}
        {title ? (
          <Text variant="title" heading>
            {title}
          </Text>
        ) : null}
        {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
