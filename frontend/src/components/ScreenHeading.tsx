import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, useHasLargeText } from "../theme";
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
  const hasLargeText = useHasLargeText();
  if (!title && !eyebrow && !subtitle && !actions) return null;
  const label = eyebrow ? <Text variant="label">{eyebrow}</Text> : null;
  const words = (
    <>
      {title ? (
        <Text variant="title" heading>
          {title}
        </Text>
      ) : null}
      {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
    </>
  );
  // A large title needs the whole width, so the buttons keep to the label's line.
  const titleIsBelow = hasLargeText && Boolean(actions);
  return (
    <View>
      <Row>
        <Stack gap={spacing.xs} style={styles.words}>
          {label}
          {!titleIsBelow && words}
        </Stack>
        {actions}
      </Row>
      {titleIsBelow && words}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
