import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Waits for a control to be there and enabled, then taps it. */
export async function tap(name: string | RegExp, role = "button") {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  await fireEvent.press(screen.getByRole(role, { name }));
}

export async function fill(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string, isOn: boolean) {
  await fireEvent(await screen.findByLabelText(label), "valueChange", isOn);
}

export async function pickDate(label: string, day: string) {
  await tap(label);
  await fireEvent(
    await screen.findByTestId("date picker"),
    "valueChange",
    {},
    new Date(day),
  );
  if (Platform.OS === "ios") await tap("Done");
}

export const sees = (text: string | RegExp) => screen.findByText(text);
