const tap = (page, name, role = "button") =>
  page.getByRole(role, { name }).first().click();

export default [
  {
    name: "conversation",
    as: "member",
    path: "",
    open: (page) => tap(page, "Chat", "tab"),
  },
  {
    name: "recording",
    as: "member",
    async open(page) {
      await page.context().grantPermissions(["microphone"]);
      await page.reload();
      await tap(page, "Record audio");
      await page.getByText(/^Recording · 0:0[2-9]/).waitFor();
    },
  },
  {
    name: "clip",
    as: "member",
    async open(page) {
      await tap(page, "Send audio");
      await page.getByRole("button", { name: "Play audio" }).waitFor();
    },
  },
  { name: "notifications", as: "member", path: "notifications" },
  { name: "events", as: "member", path: "events" },
  {
    name: "attended",
    as: "member",
    open: (page) => tap(page, "I'm here: Mobility class"),
  },
  { name: "inbox", as: "instructor", path: "staff/chat" },
  { name: "thread", as: "instructor", open: (page) => tap(page, "Bruno Reis") },
  { name: "send-notification", as: "instructor", path: "staff/notify" },
  { name: "staff-events", as: "instructor", path: "staff/events" },
  {
    name: "event-editor",
    as: "instructor",
    open: (page) => tap(page, "5 km park run"),
  },
  {
    name: "attendance",
    as: "instructor",
    path: "staff/events",
    async open(page) {
      await tap(page, "Past", "radio");
      await tap(page, "Deadlift clinic");
    },
  },
];
