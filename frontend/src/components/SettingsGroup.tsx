import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { haptics } from "../device/haptics";
import { spacing, useColors } from "../theme";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Divider, Stack } from "./Layout";
import { SectionLabel } from "./SectionLabel";
import { Surface } from "./Surface";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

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
    <>
      <Words {...wording} />
      {value ? (
        <Text tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </Tappable>
  );
}

interface SwitchProps extends Wording {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...wording
}: SwitchProps): ReactNode {
  const colors = useColors();
  const thumbColor = value ? colors.onInk : colors.onScrim;
  return (
    <View style={styles.row}>
      <Words {...wording} />
      <Switch
        aria-label={wording.label}
        value={value}
        disabled={disabled}
        trackColor={{ true: colors.ink, false: colors.outline }}
        thumbColor={thumbColor}
        // The web's switch has a colour of its own for a thumb that is on.
        {...{ activeThumbColor: thumbColor }}
        onValueChange={(next) => {
          haptics.select();
          onChange(next);
        }}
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

function Words({ label, hint }: Wording): ReactNode {
  return (
    <View style={styles.words}>
      <Text variant="setting">{label}</Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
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
  value: { maxWidth: "60%" },
});
