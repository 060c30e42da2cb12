import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Row, Text } from "../../../../components";

export function Streak({ weeks }: { weeks: number | undefined }): ReactNode {
  if (weeks === undefined) return <View style={styles.streak} />;
  return (
    <View
      accessible
      role="group"
      aria-label={`${weeks}-week streak`}
      style={styles.streak}
    >
      <Row gap={2}>
        <Icon name="flame" size={36} tone={weeks > 0 ? "streak" : "disabled"} />
        <Text variant="stat">{weeks}</Text>
      </Row>
      <Text variant="label">Week streak</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  streak: { flex: 1, minHeight: 56 },
});
