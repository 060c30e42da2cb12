export async function openWorkoutTab({ gym, openApp }, sets) {
  const ana = await gym.addMember("Ana");
  await gym.admin.post(`/staff/members/${ana.id}/sheets`, {
    name: "Sheet A",
    exercises: [
      { exerciseName: "Back squat", sets, targetReps: 8, restSec: 90 },
    ],
  });
  const page = await openApp(ana);
  await page.addLocatorHandler(
    page.getByRole("button", { name: "Not now" }),
    (button) => button.click(),
  );
  await page.getByRole("tab", { name: "Workout" }).click();
  await page.getByRole("button", { name: "Start workout" }).waitFor();
  return { ana, page };
}

export async function startWorkout(page) {
  await page.getByRole("button", { name: "Start workout" }).click();
  await page.getByLabel("Set 1 weight in kg").waitFor();
}
