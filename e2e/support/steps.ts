export const PASSWORD = "a long password";

export const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

export async function fillIn(page, fields) {
  for (const [label, value] of Object.entries(fields)) {
    await page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(value);
  }
}

export async function signInForTheFirstTime(page, email, inviteCode) {
  await page.getByRole("radio", { name: "I have an invite code" }).click();
  await fillIn(page, { "E-mail": email, "Invite code": inviteCode });
  await button(page, "Sign in").click();
  await fillIn(page, {
    "Birth date": "1994-06-01",
    "Choose a password": PASSWORD,
  });
  await page.getByRole("switch", { name: "I am 18 or over" }).click();
  await button(page, "Continue").click();
}
