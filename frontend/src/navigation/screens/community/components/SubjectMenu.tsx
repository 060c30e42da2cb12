import { useState, type ReactElement } from "react";
import {
  useCreateBlockMutation,
  useDeletePostMutation,
  useRemoveCommentMutation,
} from "../../../../api/communityApi";
import { ActionSheet, ConfirmDialog } from "../../../../components";
import { useUser } from "../../../../hooks/useUser";
import { ReportSheet } from "./ReportSheet";
import { pointerTo, type Subject } from "./subject";

type Step = "closed" | "menu" | "report" | "block" | "delete";

interface MenuState {
  subject: Subject | null;
  step: Step;
  /** Counts openings, so that each starts with empty fields and no old error. */
  opening: number;
  open: (subject: Subject) => void;
  goTo: (step: Step) => void;
}

/** One menu serves a whole screen, because blocking or deleting removes the row that opened it. */
export function useSubjectMenu(): MenuState {
  const [shown, setShown] = useState({
    subject: null as Subject | null,
    opening: 0,
  });
  const [step, goTo] = useState<Step>("closed");

  function open(subject: Subject): void {
    setShown(({ opening }) => ({ subject, opening: opening + 1 }));
    goTo("menu");
  }

  return { ...shown, step, open, goTo };
}

interface SubjectMenuProps {
  menu: MenuState;
  onBlocked?: (subject: Subject) => void;
}

export function SubjectMenu(props: SubjectMenuProps): ReactElement | null {
  const { subject, opening } = props.menu;
  return subject && <MenuSteps key={opening} subject={subject} {...props} />;
}

function MenuSteps({
  subject,
  menu: { step, goTo },
  onBlocked,
}: SubjectMenuProps & { subject: Subject }): ReactElement {
  const canBlock = useUser().role === "member" && !subject.byStaff;
  const [createBlock, blocking] = useCreateBlockMutation();
  const postDeletion = useDeletePostMutation();
  const commentDeletion = useRemoveCommentMutation();
  const [remove, removal] =
    subject.kind === "post" ? postDeletion : commentDeletion;
  const close = (): void => goTo("closed");

  async function block(): Promise<void> {
    const { error } = await createBlock({ body: pointerTo(subject) });
    if (error) return;
    close();
    onBlocked?.(subject);
  }

  async function erase(): Promise<void> {
    const { error } = await remove({ params: { id: subject.id } });
    if (!error) close();
  }

  const actions = (
    [
      {
        step: "delete",
        label: "Delete",
        icon: "trash-outline",
        offered: subject.mine,
      },
      {
        step: "report",
        label: "Report",
        icon: "flag-outline",
        offered: !subject.mine,
      },
      {
        step: "block",
        label: "Block",
        icon: "ban-outline",
        offered: !subject.mine && canBlock,
      },
    ] as const
  )
    .filter((action) => action.offered)
    .map((action) => ({
      label: action.label,
      icon: action.icon,
      destructive: action.step !== "report",
      onPress: () => goTo(action.step),
    }));

  return (
    <>
      <ActionSheet
        visible={step === "menu"}
        title={subject.mine ? `Your ${subject.kind}` : subject.name}
        actions={actions}
        onClose={close}
      />
      <ReportSheet
        visible={step === "report"}
        subject={subject}
        onClose={close}
      />
      <ConfirmDialog
        visible={step === "block"}
        title={`Block ${subject.name}?`}
        message="You will not see each other's posts, comments or presence, and neither can tag or invite the other. They are not told."
        confirmLabel="Block member"
        destructive
        busy={blocking.isLoading}
        error={blocking.error}
        onConfirm={() => void block()}
        onCancel={close}
      />
      <ConfirmDialog
        visible={step === "delete"}
        title={`Delete this ${subject.kind}?`}
        message="This cannot be undone."
        confirmLabel={`Delete ${subject.kind}`}
        destructive
        busy={removal.isLoading}
        error={removal.error}
        onConfirm={() => void erase()}
        onCancel={close}
      />
    </>
  );
}
