const press = (page, name) => page.getByRole("button", { name }).click();

const MEMBER_FILE = `Matrícula;Nome;E-mail;Situação
101;Márcia Gonçalves;marcia@example.com;Ativo
102;Davi Rocha;davi@example.com;Inativo
103;Rui Brandão;rui.example.com;Ativo`;

/** Goes back `backCount` screens, then presses each button in turn. */
const stop = (name, backCount, ...buttons) => ({
  name,
  as: "admin",
  async open(page) {
    for (let n = 0; n < backCount; n++)
      await page.getByRole("button", { name: "Back", exact: true }).click();
    for (const button of buttons) await press(page, button);
  },
});

export default [
  { name: "home", as: "admin", path: "staff" },
  stop("member", 0, "Ana Souza"),
  stop("attendance", 0, "Attendance"),
  stop("workouts", 1, "Workouts"),
  stop("assessments", 1, "See all"),
  stop("new-assessment", 1, "Add assessment"),
  {
    name: "sheet-actions",
    as: "admin",
    async open(page) {
      await page.getByRole("button", { name: "Back", exact: true }).click();
      await page.getByRole("button", { name: "exercises" }).first().click();
    },
  },
  stop("sheet-editor", 0, "Edit"),
  {
    name: "copy-sheet",
    as: "admin",
    async open(page) {
      await page.getByRole("button", { name: "Back", exact: true }).click();
      await page.getByRole("button", { name: "exercises" }).first().click();
      await press(page, "Copy to members");
      await page.getByRole("checkbox", { name: "Bruno Reis" }).click();
    },
  },
  stop("account", 1, "Manage account"),
  stop("new-code", 0, "New invite code"),
  stop("delete", 0, "Done", "Delete at their request"),
  { ...stop("no-consent", 0, "Bruno Reis"), path: "staff" },
  stop("new-account", 1, "Add member"),
  stop("tools", 1, "All tools"),
  stop("invite-codes", 0, "Invite codes"),
  stop("import", 1, "Import members"),
  {
    name: "import-preview",
    as: "admin",
    async open(page) {
      const chooser = page.waitForEvent("filechooser");
      await press(page, "Choose a CSV file");
      await (
        await chooser
      ).setFiles({
        name: "alunos.csv",
        mimeType: "text/csv",
        buffer: Buffer.from(MEMBER_FILE, "latin1"),
      });
      await page.getByText("This is a preview").waitFor();
    },
  },
  { name: "own-assessments", as: "member", path: "assessments" },
];
