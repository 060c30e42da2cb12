import type { ReactElement } from "react";
import { Button, DiscardGuard, ErrorNotice, Screen } from "../../../components";
import type { ScreenProps } from "../../params";
import { DisplayNameFields } from "./DisplayNameFields";
import { useDisplayNameForm } from "./useDisplayNameForm";
import { usePreferences } from "./usePreferences";

export function DisplayNameScreen({
  navigation,
}: ScreenProps<"DisplayName">): ReactElement {
  const preferences = usePreferences();
  const form = useDisplayNameForm(() => navigation.goBack());
  return (
    <Screen
      title="How you appear"
      subtitle="In the ranking and the community. Staff always see your real name."
      footer={<ErrorNotice error={form.error ?? preferences.error} />}
      dock={<Button label="Save" busy={form.isSaving} onPress={form.save} />}
    >
      <DisplayNameFields control={form.control} preferences={preferences} />
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}
