import { useState, type ReactNode } from "react";
import { useIssueInviteCodesMutation } from "../../../api/accountsApi";
import {
  Button,
  ErrorNotice,
  Notice,
  Screen,
  SettingsGroup,
  SwitchRow,
  Text,
} from "../../../components";
import { INVITE_CODES_FILE } from "../../../constants/fileNames";
import { csvCopyUri, saveCsv } from "../../../device/saveCsv";
import { useTemporaryFile } from "../../../hooks/useTemporaryFile";
import { formatCount } from "../../../utils/format";

export function InviteCodesScreen(): ReactNode {
  const [replacesCodes, setReplacesCodes] = useState(false);
  const [saveError, setSaveError] = useState<unknown>();
  const [issue, { data: list, error, isLoading }] =
    useIssueInviteCodesMutation();
  useTemporaryFile(csvCopyUri(INVITE_CODES_FILE));

  function save(csv: string): void {
    setSaveError(undefined);
    saveCsv(INVITE_CODES_FILE, csv).catch(setSaveError);
  }

  async function issueAndSave(): Promise<void> {
    const { data } = await issue({ body: { keepValidCodes: !replacesCodes } });
    if (data?.issued) save(data.csv);
  }

  if (list?.issued) {
    return (
      <Screen
        title="Invite codes"
        footer={<ErrorNotice error={saveError} />}
        dock={
          <Button label="Save the file again" onPress={() => save(list.csv)} />
        }
      >
        <Notice
          tone="success"
          message={`${formatCount(list.issued, "code")} issued.`}
        />
        <Text>
          Save the file before you leave: the codes cannot be shown again. Send
          each member only their own, then delete the file.
        </Text>
      </Screen>
    );
  }
  return (
    <Screen
      title="Invite codes"
      footer={<ErrorNotice error={error} />}
      dock={
        <Button
          label="Issue codes as CSV"
          busy={isLoading}
          onPress={() => void issueAndSave()}
        />
      }
    >
      <Text>
        Every active member who has not signed in yet gets a code that lasts 30
        days. You get a CSV file of names, e-mails and codes, to print or to use
        in a mail merge.
      </Text>
      <SettingsGroup>
        <SwitchRow
          label="Replace codes already issued"
          hint="For a lost file. The earlier codes stop working."
          value={replacesCodes}
          onChange={setReplacesCodes}
        />
      </SettingsGroup>
      {list && (
        <Notice message="Nobody needs a code: every active member has signed in or already has one." />
      )}
    </Screen>
  );
}
