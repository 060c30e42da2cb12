import type { Invite, InviteState } from "@gym-check/common";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  useAnswerInviteMutation,
  useListInvitesInfiniteQuery,
} from "../../../../api/communityApi";
import {
  Button,
  ErrorNotice,
  Row,
  SectionLabel,
  Stack,
  Surface,
  Text,
} from "../../../../components";
import { useRefetchOnFocus } from "../../../../hooks/useRefetchOnFocus";
import { useTimeZone } from "../../../../hooks/useTimeZone";
import { joinFacts } from "../../../../utils/format";
import { formatDateTime } from "../../../../utils/formatDate";
import { MenuButton } from "./MenuButton";
import { MoreButton } from "./MoreButton";
import type { Subject } from "./subject";

const ANSWERS: Record<InviteState, string> = {
  pending: "No answer yet",
  accepted: "Accepted",
  declined: "Declined",
};

interface InviteListProps {
  onMenu: (subject: Subject) => void;
}

/** Takes no room until there is an invitation. */
export function InviteList({ onMenu }: InviteListProps): ReactElement | null {
  const query = useListInvitesInfiniteQuery();
  useRefetchOnFocus(query.refetch);
  const invites = query.data?.pages.flatMap((page) => page.invites) ?? [];
  if (invites.length === 0) return null;

  return (
    <Stack>
      <SectionLabel label="Invitations" />
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} onMenu={onMenu} />
      ))}
      <MoreButton label="More invitations" query={query} />
    </Stack>
  );
}

function InviteCard({
  invite,
  onMenu,
}: InviteListProps & { invite: Invite }): ReactElement {
  const { id, fromName, state } = invite;
  const timeZone = useTimeZone();
  const [answerInvite, answering] = useAnswerInviteMutation();

  function answer(choice: "accepted" | "declined"): void {
    void answerInvite({ params: { id }, body: { state: choice } });
  }

  return (
    <Surface padded>
      <Stack>
        <Row>
          <View style={styles.summary}>
            <Text variant="rowTitle">
              {formatDateTime(invite.at, timeZone)}
            </Text>
            <Text variant="small" tone="secondary">
              {joinFacts(
                invite.mine ? "You invited" : `${fromName} invited you`,
                state !== null && state !== "pending" && ANSWERS[state],
              )}
            </Text>
          </View>
          {!invite.mine && (
            <MenuButton
              subject={{ kind: "invite", id, name: fromName }}
              onMenu={onMenu}
            />
          )}
        </Row>
        {invite.recipients.map((recipient, index) => (
          <Text key={index} variant="small">
            {joinFacts(recipient.name, ANSWERS[recipient.state])}
          </Text>
        ))}
        <ErrorNotice error={answering.error} />
        {state === "pending" && (
          <Row wrap>
            <Button
              label="Decline"
              variant="outline"
              size="small"
              grow
              disabled={answering.isLoading}
              onPress={() => answer("declined")}
            />
            <Button
              label="Accept"
              size="small"
              grow
              disabled={answering.isLoading}
              onPress={() => answer("accepted")}
            />
          </Row>
        )}
      </Stack>
    </Surface>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
