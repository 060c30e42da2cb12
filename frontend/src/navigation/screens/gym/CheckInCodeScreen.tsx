import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  useGetCheckInCodeQuery,
  useRotateCheckInCodeMutation,
} from "../../../api/checkInApi";
import {
  Button,
  ConfirmDialog,
  ListRow,
  QueryState,
  Screen,
  Surface,
  Text,
} from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { useUser } from "../../../hooks/useUser";
import { radii, spacing } from "../../../theme";
import { formatDateTime } from "../../../utils/formatDate";
import type { ScreenProps } from "../../params";

const FOLLOW_ROTATION_MS = 15_000;

export function CheckInCodeScreen({
  navigation,
}: ScreenProps<"CheckInCode">): ReactElement {
  const isAdmin = useUser().role === "admin";
  const timeZone = useTimeZone();
  const query = useGetCheckInCodeQuery(undefined, {
    pollingInterval: FOLLOW_ROTATION_MS,
  });
  return (
    <Screen
      title="Check-in code"
      subtitle="Members scan it at reception, or type it. It changes every midnight."
    >
      <QueryState query={query}>
        {({ code, expiresAt }) => (
          <Surface radius={radii.sheet} style={styles.card}>
            <Text variant="label">Today's code</Text>
            <Text
              variant="hero60"
              selectable
              adjustsFontSizeToFit
              numberOfLines={1}
              style={styles.code}
            >
              {code}
            </Text>
            <Text variant="caption">
              Valid until {formatDateTime(expiresAt, timeZone)}
            </Text>
          </Surface>
        )}
      </QueryState>
      {isAdmin && (
        <>
          <ListRow
            title="Show it at reception"
            detail="Make a link to the full-screen QR code"
            onPress={() => navigation.navigate("Keys")}
          />
          <RotateCode />
        </>
      )}
    </Screen>
  );
}

function RotateCode(): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const [rotate, { isLoading, error, reset }] = useRotateCheckInCodeMutation();

  function close(): void {
    setIsAsking(false);
    reset();
  }

  async function confirm(): Promise<void> {
    const { data } = await rotate();
    if (data) close();
  }

  return (
    <>
      <Button
        label="Change the code now"
        variant="outline"
        icon="refresh"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title="Change the code?"
        message="The current code stops working at once. The reception page follows by itself."
        confirmLabel="Change code"
        busy={isLoading}
        error={error}
        onConfirm={() => void confirm()}
        onCancel={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm, paddingVertical: 32 },
  // Six wide letters must fit a 320 pt screen.
  code: { fontSize: 44, letterSpacing: 2 },
});
