import { keyKind, routes, type KeyKind } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { Linking } from "react-native";
import { useCreateKeyMutation } from "../../../api/gymApi";
import { serverUrl } from "../../../api/serverAddress";
import {
  Button,
  ChoiceCards,
  ErrorNotice,
  FormField,
  Stack,
  Surface,
  Text,
} from "../../../components";
import { spacing } from "../../../theme";
import { KEY_KINDS } from "./keyKinds";

const KIND_CHOICES = keyKind.options.map((value) => ({
  value,
  ...KEY_KINDS[value],
}));

export function NewKey(): ReactElement {
  const [createKey, { data: created, error, reset: forgetSecret }] =
    useCreateKeyMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(routes.createKey.body),
    defaultValues: { kind: "display" as KeyKind, name: "" },
  });

  const submit = handleSubmit(async (body) => {
    const { data } = await createKey({ body });
    if (data) reset();
  });

  if (created) return <Secret {...created} onDone={forgetSecret} />;
  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChoiceCards
            label="What the key is for"
            options={KIND_CHOICES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="name"
        label="Key name"
        hint="Where it is used, such as Front desk."
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={error} />
      <Button
        label="Create key"
        busy={formState.isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );
}

interface SecretProps {
  kind: KeyKind;
  name: string;
  secret: string;
  onDone: () => void;
}

function Secret({ kind, name, secret, onDone }: SecretProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  const isLink = kind === "display";
  // Browsers never send the part after #, so the key stays out of every log.
  const shown = isLink ? serverUrl(`/reception#${secret}`) : secret;
  return (
    <Surface padded>
      <Stack gap={spacing.md}>
        <Text variant="label">{name}</Text>
        <Text variant="listTitle" selectable>
          {shown}
        </Text>
        <Text variant="small" tone="secondary">
          {isLink
            ? "Open this link on the screen at reception. It is shown only once."
            : "Your system sends this as a bearer token. It is shown only once."}
        </Text>
        <Button
          label={isCopied ? "Copied" : "Copy"}
          icon={isCopied ? "checkmark" : "copy-outline"}
          onPress={() => void setStringAsync(shown).then(setIsCopied)}
        />
        {isLink && (
          <Button
            label="Open the reception page"
            variant="outline"
            onPress={() => void Linking.openURL(shown)}
          />
        )}
        <Button label="Done" variant="plain" onPress={onDone} />
      </Stack>
    </Surface>
  );
}
