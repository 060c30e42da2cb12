const press = (name) => (page) =>
  page.getByRole("button", { name }).first().click();

export default [
  { name: "home", as: "member", path: "" },
  { name: "statement", as: "member", open: press(/^[\d,]+ points/) },
  { name: "rules", as: "member", open: press("How points work") },
  { name: "ranking", as: "member", path: "ranking" },
  { name: "earlier-ranking", as: "member", open: press("Earlier month") },
  { name: "medals", as: "member", path: "medals" },
  { name: "staff-ranking", as: "admin", path: "staff/ranking" },
  { name: "staff-statement", as: "admin", open: press(/^1st, /) },
  { name: "void", as: "admin", open: press(/^Void the/) },
  { name: "challenges", as: "admin", path: "staff/challenges" },
  { name: "challenge", as: "admin", open: press(/Running/) },
  { name: "new-challenge", as: "admin", path: "staff/challenges/edit" },
];
