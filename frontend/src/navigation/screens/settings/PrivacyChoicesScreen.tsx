import type { ReactElement } from "react";
import {
  Button,
  ErrorNotice,
  Screen,
  SectionLabel,
  SettingsGroup,
} from "../../../components";
import { privacyChoicesSeen } from "../../../store/authSlice";
import { useAppDispatch } from "../../../store/hooks";
import { DisplayNameFields } from "./DisplayNameFields";
import { ConsentSwitch, TagsSwitch } from "./PrivacySwitches";
import { useDisplayNameForm } from "./useDisplayNameForm";
import { usePreferences } from "./usePreferences";

/** Offered once, between a member's first sign-in and Home. */
export function PrivacyChoicesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const preferences = usePreferences();
  const form = useDisplayNameForm(() => dispatch(privacyChoicesSeen()));
  return (
    <Screen
      title="Your privacy"
      subtitle="You can change any of this later, in Profile & Settings."
      footer={<ErrorNotice error={form.error ?? preferences.error} />}
      dock={
        <Button
          label="Save and continue"
          busy={form.isSaving}
          onPress={form.save}
        />
      }
    >
      <SectionLabel label="How other members see you" />
      <DisplayNameFields control={form.control} preferences={preferences} />
      <SettingsGroup>
        <TagsSwitch {...preferences} />
        <ConsentSwitch {...preferences} />
      </SettingsGroup>
    </Screen>
  );
}
