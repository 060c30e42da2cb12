import type { ReactElement } from "react";
import { SwitchRow } from "../../../components";
import type { Preferences } from "./usePreferences";

export function TagsSwitch({ shown, change }: Preferences): ReactElement {
  return (
    <SwitchRow
      label="Allow tags and invitations"
      hint="Lists for tagging and inviting show your full name."
      value={shown.allowTags}
      onChange={(allowTags) => change({ allowTags })}
    />
  );
}

export function ConsentSwitch({ shown, change }: Preferences): ReactElement {
  return (
    <SwitchRow
      label="Share weight and assessments"
      hint="Staff can record and read your body weight and assessments. They see the weights you lift either way."
      value={shown.assessmentConsent}
      onChange={(assessmentConsent) => change({ assessmentConsent })}
    />
  );
}
