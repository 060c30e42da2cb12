import type { Invitation } from "@gym-check/common";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { Button, Stack, Surface, Text } from "../../../../components";
import { radii } from "../../../../theme";

export function InviteCodeCard({ user, inviteCode }: Invitation): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Surface padded radius={radii.tile}>
      <Stack>
        <Text variant="label" align="center">
          Invite code
        </Text>
        <Text
          variant="pageTitle"
          align="center"
          selectable
          testID="invite-code"
        >
          {inviteCode}
        </Text>
        <Text variant="small" tone="secondary" align="center">
          {`${user.firstName} signs in with ${user.email} and this code, then chooses a password. It lasts 30 days and is shown only once.`}
        </Text>
        <Button
          variant="outline"
          size="small"
          label={isCopied ? "Copied" : "Copy code"}
          icon={isCopied ? "checkmark" : "copy-outline"}
          onPress={() => void setStringAsync(inviteCode).then(setIsCopied)}
        />
      </Stack>
    </Surface>
  );
}
