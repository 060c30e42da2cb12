import { type ReactNode, useRef } from "react";
import { StyleSheet } from "react-native";
import { radii, spacing, useColors, useHasLargeText } from "../theme";
import { BottomSheet } from "./BottomSheet";
import { type Action, Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface SheetAction extends Action {
  icon: IconName;
  destructive?: boolean;
}

interface Props {
  visible: boolean;
  onClose: () => void;
  title?: string;
  /** The chosen one runs after the sheet has closed, so it may open another. */
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheet }: Props): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const chosen = useRef<SheetAction>(undefined);

  function runChosen(): void {
    const action = chosen.current;
    chosen.current = undefined;
    action?.onPress();
  }

  return (
    <BottomSheet
      label={sheet.title ?? "Actions"}
      onClosed={runChosen}
      {...sheet}
    >
      <Row wrap style={styles.tiles}>
        {actions.map((action) => {
          const tone = action.destructive ? "danger" : "ink";
          return (
            <Tappable
              key={action.label}
              onPress={() => {
                chosen.current = action;
                sheet.onClose();
              }}
              style={[
                styles.tile,
                !hasLargeText && styles.third,
                { borderColor: colors.track },
              ]}
            >
              <Icon name={action.icon} size={28} tone={tone} />
              <Text variant="listTitle" tone={tone} align="center">
                {action.label}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      <Button variant="plain" label="Cancel" onPress={sheet.onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  third: { flexBasis: "30%" },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 96,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
});
