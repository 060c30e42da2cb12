import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { haptics } from "../device/haptics";
import { radii, spacing, useColors, useHasLargeText } from "../theme";
import { Icon } from "./Icon";
import { Row, Stack } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

type Radio = Parameters<typeof Tappable>[0];

function radio<Value>(option: Choice<Value>, group: Props<Value>): Radio {
  return {
    role: "radio",
    "aria-checked": option.value === group.value,
    onPress: () => {
      haptics.select();
      group.onChange(option.value);
    },
  };
}

export function SegmentedControl<Value extends string | number>(
  group: Props<Value>,
): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <Row
      gap={0}
      wrap={hasLargeText}
      role="radiogroup"
      aria-label={group.label}
      style={[styles.segments, { backgroundColor: colors.fill }]}
    >
      {group.options.map((option) => {
        const selected = option.value === group.value;
        return (
          <Tappable
            key={option.value}
            {...radio(option, group)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                selected && { backgroundColor: colors.ink },
              ]}
            >
              <Text
                variant="caption"
                tone={selected ? "onInk" : "ink"}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </Row>
  );
}

export function ChoiceCards<Value extends string | number>(
  group: Props<Value>,
): ReactNode {
  const colors = useColors();
  // The inverted card shows the choice as well, and large words need the width.
  const hasLargeText = useHasLargeText();
  return (
    <Stack gap={spacing.sm} role="radiogroup" aria-label={group.label}>
      {group.options.map((option) => {
        const selected = option.value === group.value;
        return (
          <Tappable
            key={option.value}
            {...radio(option, group)}
            style={[
              styles.card,
              {
                backgroundColor: selected ? colors.ink : colors.card,
                borderColor: colors.hairline,
              },
            ]}
          >
            <View style={styles.words}>
              <Text variant="rowTitle" tone={selected ? "onInk" : "ink"}>
                {option.label}
              </Text>
              {option.hint ? (
                <Text variant="caption" tone={selected ? "onInk" : "secondary"}>
                  {option.hint}
                </Text>
              ) : null}
            </View>
            {!hasLargeText && (
              <Icon
                name={selected ? "checkmark-circle" : "ellipse-outline"}
                size={26}
                tone={selected ? "onInk" : "outline"}
              />
            )}
          </Tappable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  segments: { alignItems: "stretch", borderRadius: radii.row },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.row - 3,
  },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  words: { flex: 1 },
});
