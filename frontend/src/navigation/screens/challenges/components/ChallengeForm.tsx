import {
  addDays,
  type ChallengeContent,
  challengeContent,
  daysLeftInMonth,
  type StaffChallenge,
  uncheckedChallenge,
} from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { type DefaultValues, useForm } from "react-hook-form";
import {
  useCreateChallengeMutation,
  useUpdateChallengeMutation,
} from "../../../../api/challengesApi";
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormField,
  Screen,
  SettingsGroup,
  ValueRow,
} from "../../../../components";
import { useToday } from "../../../../hooks/useToday";
import { useUser } from "../../../../hooks/useUser";
import { formatNumber, formatSigned } from "../../../../utils/format";
import { describeDates, describeGoal, STATE_NAMES } from "../wording";
import { CancelChallenge } from "./CancelChallenge";
import { TermsFields } from "./TermsFields";

interface Props {
  /** Absent for a new challenge. */
  challenge?: StaffChallenge;
  onDone: () => void;
}

function startingValues(
  challenge: StaffChallenge | undefined,
  today: string,
): DefaultValues<ChallengeContent> {
  if (challenge) {
    const { title, metric, target, startsAt, endsAt, bonus } = challenge;
    return { title, metric, target, startsAt, endsAt, bonus };
  }
  const endsAt = addDays(today, daysLeftInMonth(today));
  return { title: "", metric: "checkins", startsAt: today, endsAt };
}

export function ChallengeForm({ challenge, onDone }: Props): ReactNode {
  const today = useToday();
  const isAdmin = useUser().role === "admin";
  const [create, creation] = useCreateChallengeMutation();
  const [update, change] = useUpdateChallengeMutation();
  const hasStarted = challenge !== undefined && challenge.state !== "upcoming";
  const { control, handleSubmit, formState } = useForm<ChallengeContent>({
    resolver: zodResolver(hasStarted ? uncheckedChallenge : challengeContent),
    defaultValues: startingValues(challenge, today),
  });
  const isCancelled = challenge?.state === "cancelled";

  // Leaving waits a render, so that the guard is already off.
  const [done, setDone] = useState(false);
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    if (done) leave();
  }, [done]);

  const save = handleSubmit(async (body) => {
    const { error } = await (challenge
      ? update({
          params: { id: challenge.id },
          body: hasStarted ? { title: body.title } : body,
        })
      : create({ body }));
    if (!error) setDone(true);
  });

  return (
    <Screen
      eyebrow={challenge && STATE_NAMES[challenge.state]}
      title={challenge ? "Challenge" : "New challenge"}
      footer={<ErrorNotice error={creation.error ?? change.error} />}
      dock={
        !isCancelled && (
          <Button
            label={challenge ? "Save challenge" : "Create challenge"}
            busy={formState.isSubmitting}
            onPress={() => void save()}
          />
        )
      }
    >
      <FormField
        control={control}
        name="title"
        label="Title"
        editable={!isCancelled}
      />
      {hasStarted ? (
        <SettingsGroup
          footer={
            isCancelled
              ? "It was cancelled, and its bonuses were voided."
              : "Once a challenge has started, only its title changes."
          }
        >
          <ValueRow label="Goal" value={describeGoal(challenge)} />
          <ValueRow label="Dates" value={describeDates(challenge, today)} />
          <ValueRow label="Bonus" value={formatSigned(challenge.bonus)} />
          {/* Winners are counted by their bonuses. */}
          {challenge.bonus > 0 && (
            <ValueRow label="Winners" value={formatNumber(challenge.winners)} />
          )}
        </SettingsGroup>
      ) : (
        <TermsFields control={control} today={today} />
      )}
      {challenge && isAdmin && !isCancelled && (
        <CancelChallenge
          challenge={challenge}
          onCancelled={() => setDone(true)}
        />
      )}
      <DiscardGuard when={formState.isDirty && !done} />
    </Screen>
  );
}
