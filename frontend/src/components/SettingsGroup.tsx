import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { haptics } from "../device/haptics";
import { spacing } from "../theme";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Divider, SplitRow, Stack } from "./Layout";
import { SectionLabel } from "./SectionLabel";
import { Surface } from "./Surface";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { Toggle, type ToggleProps } from "./Toggle";

interface GroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SettingsGroup({
  title,
  footer,
  children,
}: GroupProps): ReactNode {
  return (
    <Stack gap={spacing.sm}>
      {title ? <SectionLabel label={title} /> : null}
      <Surface>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View style={styles.inset}>
                <Divider />
              </View>
            )}
            {row}
          </Fragment>
        ))}
      </Surface>
      {footer ? <Text variant="caption">{footer}</Text> : null}
    </Stack>
  );
}

interface Wording {
  label: string;
  hint?: string;
}

interface ValueProps extends Wording {
  value?: string;
  onPress?: () => void;
}

export function ValueRow({
  value,
  onPress,
  ...wording
}: ValueProps): ReactNode {
  const content = (
    <Words
      {...wording}
      end={
        value && (
          <Text tone="secondary" align="right">
            {value}
          </Text>
        )
      }
    />
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </Tappable>
  );
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...wording
}: Wording & ToggleProps): ReactNode {
  return (
    <View style={styles.row}>
      <Words
        {...wording}
        end={
          <Toggle
            label={wording.label}
            value={value}
            disabled={disabled}
            onChange={(next) => {
              haptics.select();
              onChange(next);
            }}
          />
        }
      />
    </View>
  );
}

interface ChoiceProps extends Wording {
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  selected,
  onPress,
  ...wording
}: ChoiceProps): ReactNode {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Words {...wording} />
      {selected && <Icon name="checkmark" />}
    </Tappable>
  );
}

export function DangerRow({ label, onPress }: Action): ReactNode {
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      <Text variant="setting" tone="danger" align="center" style={styles.words}>
        {label}
      </Text>
    </Tappable>
  );
}

function Words({ label, hint, end }: Wording & { end?: ReactNode }): ReactNode {
  return (
    <SplitRow end={end} style={styles.words}>
      <Text variant="setting">{label}</Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  inset: { paddingLeft: spacing.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
});
