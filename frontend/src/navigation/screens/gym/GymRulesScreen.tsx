import { gymChanges, type Gym } from "@gym-check/common";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useGetGymQuery, useUpdateGymMutation } from "../../../api/gymApi";
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormField,
  MissingData,
  Notice,
  Screen,
  SettingsGroup,
  SwitchRow,
} from "../../../components";
import { TIME_ZONE_FIELD } from "../../../constants/fieldKinds";
import { locatePhone, type LocationRefusal } from "../../../device/location";

const TITLE = "Gym rules";

// Decimal keypads have no minus sign.
const COORDINATE_FIELD = { numeric: true, inputMode: "text" } as const;

const rulesForm = gymChanges.required().superRefine((rules, context) => {
  for (const field of ["lat", "lng"] as const) {
    if (rules.requireLocation && rules[field] === null) {
      context.addIssue({
        code: "custom",
        path: [field],
        message: "Needed while location is required",
      });
    }
  }
});

export function GymRulesScreen(): ReactElement {
  const query = useGetGymQuery();
  if (query.data) return <RulesForm gym={query.data} />;
  return (
    <Screen title={TITLE}>
      <MissingData query={query} />
    </Screen>
  );
}

function RulesForm({ gym }: { gym: Gym }): ReactElement {
  const { name, timeZone, requireLocation, lat, lng, maxCheckinDistanceM } =
    gym;
  const [updateGym, { error, isSuccess }] = useUpdateGymMutation();
  const [isLocating, setIsLocating] = useState(false);
  const [locationRefusal, setLocationRefusal] = useState<LocationRefusal>();
  const { control, handleSubmit, setValue, reset, formState } = useForm({
    resolver: zodResolver(rulesForm),
    // A fresher reply replaces the cached one in every field that has not been edited.
    values: { name, timeZone, requireLocation, lat, lng, maxCheckinDistanceM },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, isSubmitting } = formState;

  const submit = handleSubmit(async (body) => {
    const { data } = await updateGym({ body });
    if (data) reset(body, { keepDirtyValues: false });
  });

  async function fillInPosition(): Promise<void> {
    setIsLocating(true);
    const position = await locatePhone();
    setIsLocating(false);
    if ("problem" in position) return setLocationRefusal(position);
    setLocationRefusal(undefined);
    for (const field of ["lat", "lng"] as const) {
      setValue(field, Number(position[field].toFixed(6)), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <Screen
      title={TITLE}
      footer={
        isSuccess && !isDirty ? (
          <Notice tone="success" message="Rules saved." />
        ) : (
          <ErrorNotice error={error} />
        )
      }
      dock={
        <Button
          label="Save rules"
          busy={isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <FormField control={control} name="name" label="Gym name" />
      <FormField control={control} name="timeZone" {...TIME_ZONE_FIELD} />
      <SettingsGroup
        title="Location"
        footer="Asked for at check-in, at Finish Workout and at events. A member's phone sends only its distance to the gym."
      >
        <Controller
          control={control}
          name="requireLocation"
          render={({ field }) => (
            <SwitchRow
              label="Require location"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </SettingsGroup>
      <FormField
        control={control}
        name="lat"
        label="Latitude"
        {...COORDINATE_FIELD}
      />
      <FormField
        control={control}
        name="lng"
        label="Longitude"
        {...COORDINATE_FIELD}
      />
      <Button
        label="Use my position"
        variant="outline"
        size="small"
        icon="locate-outline"
        busy={isLocating}
        onPress={() => void fillInPosition()}
      />
      {locationRefusal && (
        <Notice
          tone="error"
          message={
            locationRefusal.problem === "denied"
              ? "Location is off for this app. Allow it, or type the gym's position."
              : locationRefusal.message
          }
        />
      )}
      <FormField
        control={control}
        name="maxCheckinDistanceM"
        label="Greatest distance in metres"
        numeric
        inputMode="numeric"
      />
      <DiscardGuard when={isDirty && !isSubmitting} />
    </Screen>
  );
}
