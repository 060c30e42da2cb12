import { dayAt, type AccessKey } from "@gym-check/common";
import { useState, type ReactElement } from "react";
import { useListKeysQuery, useRevokeKeyMutation } from "../../../api/gymApi";
import {
  Button,
  ConfirmDialog,
  EmptyState,
  ListRow,
  QueryState,
  Screen,
  SectionLabel,
} from "../../../components";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { joinFacts } from "../../../utils/format";
import { formatDate } from "../../../utils/formatDate";
import { KEY_KINDS } from "./keyKinds";
import { NewKey } from "./NewKey";

export function KeysScreen(): ReactElement {
  const query = useListKeysQuery();
  return (
    <Screen
      title="Keys"
      subtitle="A key opens one thing, without anyone staying signed in."
    >
      <NewKey />
      <SectionLabel label="In use" />
      <QueryState query={query}>
        {({ keys }) =>
          keys.length === 0 ? (
            <EmptyState message="No keys yet. Create one for the screen at reception." />
          ) : (
            keys.map((key) => <KeyRow key={key.id} accessKey={key} />)
          )
        }
      </QueryState>
    </Screen>
  );
}

function KeyRow({ accessKey }: { accessKey: AccessKey }): ReactElement {
  const { id, kind, name, createdAt } = accessKey;
  const timeZone = useTimeZone();
  const [isAsking, setIsAsking] = useState(false);
  const [revoke, { isLoading, error }] = useRevokeKeyMutation();

  async function confirm(): Promise<void> {
    const { data } = await revoke({ params: { id } });
    if (data) setIsAsking(false);
  }

  return (
    <>
      <ListRow
        title={name}
        detail={joinFacts(
          KEY_KINDS[kind].label,
          formatDate(dayAt(Date.parse(createdAt), timeZone)),
        )}
        value={
          <Button
            label="Revoke"
            accessibilityLabel={`Revoke ${name}`}
            variant="dangerLink"
            onPress={() => setIsAsking(true)}
          />
        }
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={`Revoke ${name}?`}
        message="Whatever uses this key stops working at once."
        confirmLabel="Revoke key"
        busy={isLoading}
        error={error}
        onConfirm={() => void confirm()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
