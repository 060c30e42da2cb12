import type { Sheet } from "@gym-check/common";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import {
  useArchiveSheetMutation,
  useListMemberSheetsQuery,
  useReorderSheetsMutation,
} from "../../../../api/staffApi";
import {
  ActionSheet,
  Button,
  ConfirmDialog,
  EmptyState,
  ErrorNotice,
  Icon,
  ListRow,
  QueryState,
  SectionLabel,
  type SheetAction,
} from "../../../../components";
import { formatCount } from "../../../../utils/format";

export function MemberSheets({ memberId }: { memberId: string }): ReactNode {
  const { navigate } = useNavigation();
  const params = { id: memberId };
  const query = useListMemberSheetsQuery({ params });
  const [reorder, { error }] = useReorderSheetsMutation();
  const [showsArchived, setShowsArchived] = useState(false);
  const sheets = query.data?.sheets ?? [];
  const activeIds = sheets.filter((sheet) => sheet.active).map(({ id }) => id);
  const shown = sheets.filter((sheet) => sheet.active || showsArchived);

  function moveBy(sheetId: string, step: number): (() => void) | undefined {
    const to = activeIds.indexOf(sheetId) + step;
    if (to < 0 || to >= activeIds.length) return undefined;
    const sheetIds = activeIds.filter((id) => id !== sheetId);
    sheetIds.splice(to, 0, sheetId);
    return () => void reorder({ params, body: { sheetIds } });
  }

  const archiveToggle = {
    label: showsArchived ? "Hide archived" : "Show archived",
    onPress: () => setShowsArchived(!showsArchived),
  };
  return (
    <>
      <SectionLabel
        label="Sheets"
        action={sheets.length > activeIds.length ? archiveToggle : undefined}
      />
      <ErrorNotice error={error} />
      <QueryState query={query}>
        {() =>
          shown.length === 0 ? (
            <EmptyState message="No sheet yet. Write one, or copy one from another member's page." />
          ) : (
            shown.map((sheet) => (
              <SheetRow
                key={sheet.id}
                memberId={memberId}
                sheet={sheet}
                moveUp={moveBy(sheet.id, -1)}
                moveDown={moveBy(sheet.id, 1)}
              />
            ))
          )
        }
      </QueryState>
      <Button
        variant="add"
        label="New sheet"
        onPress={() => navigate("SheetEditor", { memberId })}
      />
    </>
  );
}

interface RowProps {
  memberId: string;
  sheet: Sheet;
  moveUp?: () => void;
  moveDown?: () => void;
}

function SheetRow({ memberId, sheet, moveUp, moveDown }: RowProps): ReactNode {
  const { navigate } = useNavigation();
  const [open, setOpen] = useState<"actions" | "archive">();
  const [archive, { isLoading, error }] = useArchiveSheetMutation();
  const close = (): void => setOpen(undefined);
  const target = { memberId, sheetId: sheet.id };

  const copy: SheetAction = {
    label: "Copy to members",
    icon: "copy-outline",
    onPress: () => navigate("CopySheet", target),
  };
  const whileActive: (SheetAction | undefined)[] = [
    {
      label: "Edit",
      icon: "create-outline",
      onPress: () => navigate("SheetEditor", target),
    },
    copy,
    moveUp && { label: "Move up", icon: "arrow-up", onPress: moveUp },
    moveDown && { label: "Move down", icon: "arrow-down", onPress: moveDown },
    {
      label: "Archive",
      icon: "archive-outline",
      destructive: true,
      onPress: () => setOpen("archive"),
    },
  ];

  async function confirmArchive(): Promise<void> {
    const { data } = await archive({ params: { id: sheet.id } });
    if (data) close();
  }

  return (
    <>
      <ListRow
        eyebrow={sheet.active ? undefined : "Archived"}
        title={sheet.name}
        detail={formatCount(sheet.exercises.length, "exercise")}
        trailing={<Icon name="ellipsis-horizontal" tone="secondary" />}
        onPress={() => setOpen("actions")}
      />
      <ActionSheet
        visible={open === "actions"}
        title={sheet.name}
        actions={
          sheet.active
            ? whileActive.filter((action) => action !== undefined)
            : [copy]
        }
        onClose={close}
      />
      <ConfirmDialog
        destructive
        visible={open === "archive"}
        title={`Archive ${sheet.name}?`}
        message="It leaves the member's rotation. Their past workouts stay."
        confirmLabel="Archive sheet"
        busy={isLoading}
        error={error}
        onConfirm={() => void confirmArchive()}
        onCancel={close}
      />
    </>
  );
}
