import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, Tappable } from "../../../../components";
import { TAP_SIZE } from "../../../../theme";
import type { Subject } from "./subject";

interface MenuButtonProps {
  subject: Subject;
  onMenu: (subject: Subject) => void;
}

export function MenuButton({ subject, onMenu }: MenuButtonProps): ReactElement {
  const about =
    subject.kind === "member"
      ? subject.name
      : `${subject.kind} by ${subject.name}`;
  return (
    <Tappable
      aria-label={`Options for ${about}`}
      onPress={() => onMenu(subject)}
      style={styles.button}
    >
      <Icon name="ellipsis-horizontal" size={20} tone="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
