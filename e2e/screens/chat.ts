const tap = (page, name, role = "button") =>
  page.getByRole(role, { name }).first().click();

export default [
  {
    name: "conversation",
    as: "member",
    path: "",
    open: (page) => tap(page, "Chat", "tab"),
  },
  { name: "notifications", as: "member", path: "notifications" },
  { name: "events", as: "member", path: "events" },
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
