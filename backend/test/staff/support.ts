export const LEGS = {
  name: "Legs",
  exercises: [
    { exerciseName: "Back squat", sets: 3, targetReps: 8, restSec: 90 },
  ],
};

const FIRST_NAMES = [
  "Ana",
  "Bruno",
  "Célia",
  "Davi",
  "Érica",
  "Fábio",
  "Gil",
  "Inês",
  "João",
  "Luísa",
  "Márcio",
];
const LAST_NAMES = [
  "Araújo",
  "Brandão",
  "Conceição",
  "D'Ávila",
  "Gonçalves",
  "Lima",
  "Simões",
];

/** A CSV file of people who do not exist. Member 7 has the id M7 and the e-mail member7@example.com. */
export function inventedMembers(count: number): string {
  const rows = Array.from({ length: count }, (_, index) => [
    `M${index + 1}`,
    FIRST_NAMES[index % FIRST_NAMES.length],
    LAST_NAMES[index % LAST_NAMES.length],
    `member${index + 1}@example.com`,
  ]);
  return ["ID,First name,Last name,E-mail", ...rows].join("\r\n");
}

export function importCsv(admin, content, query = "") {
  return admin.upload(`/admin/members/import${query}`, content, {
    name: "members.csv",
    type: "text/csv",
  });
}

/** The items of every page of a list. */
export async function allPages(client, routeName, query = {}, params?) {
  const items = [];
  let cursor = "";
  do {
    const { next, ...page } = await client.call(routeName, {
      params,
      query: { ...query, cursor },
    });
    items.push(...Object.values(page).flat());
    cursor = next;
  } while (cursor);
  return items;
}
