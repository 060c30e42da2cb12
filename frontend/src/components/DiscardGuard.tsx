import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { ConfirmDialog } from "./ConfirmDialog";

/** Asks before a screen with unsaved typing is left. Turn `when` off while the form saves. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      destructive
      visible={leaving !== undefined}
      title="Discard your changes?"
      message="What you typed has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onCancel={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
