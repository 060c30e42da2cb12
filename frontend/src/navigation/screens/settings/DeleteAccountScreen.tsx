import { routes } from "@gym-check/common";
import { useState, type ReactElement } from "react";
import { useDeleteMeMutation } from "../../../api/authApi";
import {
  Button,
  ErrorNotice,
  Screen,
  Text,
  TextField,
} from "../../../components";

const confirmation = routes.deleteMe.body.shape.confirmation.value;

export function DeleteAccountScreen(): ReactElement {
  const [typed, setTyped] = useState("");
  const [deleteMe, { isLoading, error }] = useDeleteMeMutation();
  return (
    <Screen title="Delete account">
      <Text>
        This erases your profile, workouts, assessments, posts, comments,
        messages, photos and recordings, on the gym's server and on this phone.
        It cannot be undone.
      </Text>
      <Text tone="secondary">
        Points and medals stay in the gym's records with no name on them. Your
        gym membership does not end: ask at reception for that.
      </Text>
      <TextField
        label={`Type ${confirmation} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorNotice error={error} />
      <Button
        label="Delete my account"
        variant="danger"
        disabled={typed.trim() !== confirmation}
        busy={isLoading}
        onPress={() => void deleteMe({ body: { confirmation } })}
      />
    </Screen>
  );
}
