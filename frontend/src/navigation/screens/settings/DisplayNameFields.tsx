import { ANONYMOUS_NAME, fullName, type DisplayMode } from "@gym-check/common";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import {
  ChoiceCards,
  FormField,
  Notice,
  type Choice,
} from "../../../components";
import type { DisplayNameValues } from "./useDisplayNameForm";
import type { Preferences } from "./usePreferences";

interface Props {
  control: Control<DisplayNameValues>;
  preferences: Preferences;
}

export function DisplayNameFields({
  control,
  preferences: { shown: user, change },
}: Props): ReactElement {
  const { field: mode } = useController({ control, name: "displayMode" });
  const hidesRealName = mode.value === "nickname" || mode.value === "hidden";
  const options: Choice<DisplayMode>[] = [
    { value: "first", label: "First name", hint: user.firstName },
    { value: "full", label: "Full name", hint: fullName(user) },
    { value: "nickname", label: "Nickname", hint: "A name that you choose" },
    {
      value: "hidden",
      label: "Hidden",
      hint: `Not in the ranking or Training now. You post as ${ANONYMOUS_NAME}.`,
    },
  ];
  return (
    <>
      <ChoiceCards
        label="How you appear"
        options={options}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === "nickname" && (
        <FormField
          control={control}
          name="nickname"
          label="Your nickname"
          hint="2 to 20 characters."
          autoCorrect={false}
        />
      )}
      {hidesRealName &&
        (user.allowTags ? (
          <Notice
            message="Lists for tagging and inviting still show your full name, so a tag or a block can reveal who you are."
            action={{
              label: "Turn tags off",
              onPress: () => change({ allowTags: false }),
            }}
          />
        ) : (
          <Notice
            tone="success"
            message="Tags are off, so no list shows members your full name."
          />
        ))}
    </>
  );
}
