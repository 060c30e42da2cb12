import { MAX_REPORT_REASON_LENGTH } from "@gym-check/common";
import { useState, type ReactElement } from "react";
import { useCreateReportMutation } from "../../../../api/communityApi";
import {
  BottomSheet,
  Button,
  ChoiceRow,
  ErrorNotice,
  Notice,
  SettingsGroup,
  Stack,
  TextField,
} from "../../../../components";
import { pointerTo, reportedNoun, type Subject } from "./subject";

const REASONS = ["Harassment", "Offensive content", "Spam", "Something else"];
const SEPARATOR = ": ";
const MAX_NOTE_LENGTH =
  MAX_REPORT_REASON_LENGTH -
  Math.max(...REASONS.map((reason) => (reason + SEPARATOR).length));

interface ReportSheetProps {
  visible: boolean;
  subject: Subject;
  onClose: () => void;
}

export function ReportSheet({
  visible,
  subject,
  onClose,
}: ReportSheetProps): ReactElement {
  const [choice, setChoice] = useState("");
  const [note, setNote] = useState("");
  const [createReport, sending] = useCreateReportMutation();

  function send(): void {
    const reason = [choice, note.trim()].filter(Boolean).join(SEPARATOR);
    void createReport({ body: { ...pointerTo(subject), reason } });
  }

  return (
    <BottomSheet
      visible={visible}
      title={`Report ${reportedNoun(subject)}`}
      onClose={onClose}
    >
      {sending.isSuccess ? (
        <Stack>
          <Notice
            tone="success"
            message={`The gym team will review it. ${subject.name} is not told who reported.`}
          />
          <Button label="Done" onPress={onClose} />
        </Stack>
      ) : (
        <Stack>
          <SettingsGroup>
            {REASONS.map((reason) => (
              <ChoiceRow
                key={reason}
                label={reason}
                selected={reason === choice}
                onPress={() => setChoice(reason)}
              />
            ))}
          </SettingsGroup>
          <TextField
            label="Note (optional)"
            value={note}
            onChangeText={setNote}
            maxLength={MAX_NOTE_LENGTH}
          />
          <ErrorNotice error={sending.error} />
          <Button
            label="Send report"
            disabled={!choice}
            busy={sending.isLoading}
            onPress={send}
          />
        </Stack>
      )}
    </BottomSheet>
  );
}
