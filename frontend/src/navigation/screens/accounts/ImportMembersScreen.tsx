import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES } from "@gym-check/common";
import { useState, type ReactNode } from "react";
import { useImportMembersMutation } from "../../../api/accountsApi";
import {
  Button,
  ErrorNotice,
  Notice,
  Screen,
  Skeleton,
  Text,
} from "../../../components";
import { pickFile } from "../../../device/filePicker";
import type { UploadFile } from "../../../device/uploadForm";
import { useTemporaryFile } from "../../../hooks/useTemporaryFile";
import { formatCount } from "../../../utils/format";
import type { ScreenProps } from "../../params";
import { ImportSummary } from "./components/ImportSummary";

export function ImportMembersScreen({
  navigation,
}: ScreenProps<"ImportMembers">): ReactNode {
  const [file, setFile] = useState<UploadFile>();
  const [pickError, setPickError] = useState<unknown>();
  const [requestPreview, preview] = useImportMembersMutation();
  const [apply, applied] = useImportMembersMutation();
  useTemporaryFile(file?.uri);
  const changeCount = preview.data
    ? preview.data.created + preview.data.updated
    : 0;

  async function chooseFile(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    const isTooLarge = (picked.size ?? 0) > MAX_IMPORT_BYTES;
    preview.reset();
    applied.reset();
    setFile(picked);
    setPickError(isTooLarge && IMPORT_TOO_LARGE);
    if (!isTooLarge)
      await requestPreview({ file: picked, query: { preview: "true" } });
  }

  const chooseButton = (variant: "primary" | "plain"): ReactNode => (
    <Button
      variant={variant}
      label={file ? "Choose another file" : "Choose a CSV file"}
      busy={preview.isLoading}
      disabled={applied.isLoading}
      onPress={() => void chooseFile().catch(setPickError)}
    />
  );

  function dock(): ReactNode {
    if (applied.data) {
      return (
        <Button
          label="Issue invite codes"
          onPress={() => navigation.navigate("InviteCodes")}
        />
      );
    }
    if (!file || changeCount === 0) return chooseButton("primary");
    return (
      <Button
        label={`Import ${formatCount(changeCount, "member")}`}
        busy={applied.isLoading}
        onPress={() => void apply({ file })}
      />
    );
  }

  const report = applied.data ?? preview.data;
  return (
    <Screen
      title="Import members"
      subtitle={file?.name}
      footer={
        <ErrorNotice error={pickError || (preview.error ?? applied.error)} />
      }
      dock={dock()}
    >
      {report ? (
        <>
          {applied.data ? (
            <Notice
              tone="success"
              message="Imported. New members need an invite code to sign in."
            />
          ) : (
            <Notice
              message={
                changeCount > 0
                  ? "This is a preview. Nothing has changed yet."
                  : "This file would change nothing."
              }
            />
          )}
          <ImportSummary report={report} />
          {changeCount > 0 && chooseButton("plain")}
        </>
      ) : preview.isLoading ? (
        <Skeleton />
      ) : (
        <Instructions />
      )}
    </Screen>
  );
}

function Instructions(): ReactNode {
  return (
    <>
      <Text>
        Save your member list as CSV, with headings in English or Portuguese. It
        needs a name (whole, or first and last) and an e-mail, and may have an
        id and a status. Other columns are ignored.
      </Text>
      <Text tone="secondary">
        You see a preview first. Importing the same file again changes nothing,
        and nobody is deactivated for being left out. Up to 50,000 rows and 10
        MB.
      </Text>
    </>
  );
}
