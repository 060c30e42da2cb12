import {
  announcement,
  notificationCategory,
  type Announcement,
} from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useSendAnnouncementMutation } from "../../../api/notificationsApi";
import {
  Button,
  ChoiceRow,
  DiscardGuard,
  ErrorNotice,
  FormField,
  Notice,
  Screen,
  SettingsGroup,
} from "../../../components";
import { CATEGORY_LABELS } from "../../../constants/notificationCategories";

const BLANK: Announcement = { category: "gym_news", title: "", body: "" };

export function SendNotificationScreen(): ReactNode {
  const [send, { error }] = useSendAnnouncementMutation();
  const [sentTitle, setSentTitle] = useState<string>();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(announcement),
    defaultValues: BLANK,
  });

  const submit = handleSubmit(async (body) => {
    setSentTitle(undefined);
    if ((await send({ body })).error) return;
    setSentTitle(body.title);
    reset(BLANK);
  });

  return (
    <Screen
      title="Send notification"
      subtitle="It alerts only members who have the app open. Everyone else finds it in their inbox."
      footer={
        <>
          <ErrorNotice error={error} />
          {sentTitle && (
            <Notice tone="success" message={`Sent: ${sentTitle}`} />
          )}
        </>
      }
      dock={
        <Button
          label="Send to all members"
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <FormField control={control} name="title" label="Title" />
      <FormField control={control} name="body" label="Message" multiline />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <SettingsGroup
            title="Category"
            footer="Members who switched this category off are not alerted."
          >
            {notificationCategory.options.map((category) => (
              <ChoiceRow
                key={category}
                label={CATEGORY_LABELS[category]}
                selected={field.value === category}
                onPress={() => field.onChange(category)}
              />
            ))}
          </SettingsGroup>
        )}
      />
      <DiscardGuard when={formState.isDirty && !formState.isSubmitting} />
    </Screen>
  );
}
