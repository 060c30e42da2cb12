import { describe, expect, it } from "vitest";
import { readMemberFile } from "../../src/service/enrolment/memberFile.ts";
import { inventedMembers } from "./support.ts";

const read = (content) => readMemberFile(Buffer.from(content));
const records = async (content) =>
  (await read(content)).lines.map((line) => line.record);

const PLAIN = `First name,Last name,E-mail,ID,Status
João,Araújo,joao@example.com,007,active
Inês,D’Ávila,ines@example.com,8,inactive
`;
const MEMBERS = [
  {
    firstName: "João",
    lastName: "Araújo",
    email: "joao@example.com",
    externalId: "007",
    status: "active",
  },
  {
    firstName: "Inês",
    lastName: "D’Ávila",
    email: "ines@example.com",
    externalId: "8",
    status: "deactivated",
  },
];
const utf16 = () =>
  Buffer.from(`\uFEFF${PLAIN.replaceAll(",", "\t")}`, "utf16le");

describe("the same members come from a file with", () => {
  it.each(
    Object.entries({
      commas: PLAIN,
      semicolons: PLAIN.replaceAll(",", ";"),
      "Excel's separator line": `sep=;\r\n${PLAIN.replaceAll(",", ";")}`,
      "a UTF-8 byte-order mark": `\uFEFF${PLAIN}`,
      "UTF-16LE and tabs": utf16(),
      "UTF-16BE and tabs": utf16().swap16(),
      "Windows-1252": Buffer.from(PLAIN.replace("’", "\x92"), "latin1"),
      "decomposed accents": PLAIN.normalize("NFD"),
      "old Mac line ends": PLAIN.replaceAll("\n", "\r"),
      "a title with commas above semicolons": `Members, by name, March\n\n${PLAIN.replaceAll(",", ";")}`,
      "empty rows": PLAIN.replaceAll("\n", "\n,,,,\n\n"),
      "padded, quoted cells": PLAIN.replace(/[^,\n]+/g, ' "$&" '),
      "ids kept as text": PLAIN.replace("007", '="007"').replace(",8,", ",'8,"),
      "full-width digits and a full stop": PLAIN.replace(
        "007,active",
        "００７,Active.",
      ),
      "a repeated header": PLAIN.replace(
        "\nInês",
        `\n${PLAIN.split("\n")[0]}\nInês`,
      ),
      "capitals and names around e-mails": PLAIN.replace(
        "joao@",
        "mailto:JOAO@",
      ).replace(/ines@[^,]+/, "Inês <$&>"),
      "Portuguese headings and other columns": `Situação;CPF;E-mail do Aluno;Nome;Sobrenome;Matrícula;Estado;Obs
Ativo;1;joao@example.com;João;Araújo;007;SP;"two\nlines"
Trancado;2;ines@example.com;Inês;D’Ávila;8;RJ;`,
      "one full name": `No.,Member no.,Member name,Email address,Active
1,007,João  Araújo,joao@example.com,Yes
2,8,"D’Ávila, Inês",ines@example.com,No`,
      "headings from a database": PLAIN.replace(
        /^.*/,
        "firstName,last_name,EMAIL,external_id,is_active",
      ),
    }),
  )("%s", async (_, content) => {
    expect(await records(content)).toEqual(MEMBERS);
    expect((await read(content)).problems).toEqual([]);
  });
});

it("reads Estado as a status only when it holds one", async () => {
  const withState = (state) =>
    records(`Nome,Email,Estado\nAna Reis,a@example.com,${state}`);
  expect((await withState("Inativo"))[0].status).toBe("deactivated");
  expect(await withState("SP")).toEqual([
    { firstName: "Ana", lastName: "Reis", email: "a@example.com" },
  ]);
});

it.each(["10,231", "10.231", "10 231"])(
  "does not guess what the id %s was",
  async (id) => {
    const { problems } = await read(
      `Name;Email;ID\nAna Reis;a@example.com;${id}`,
    );
    expect(problems).toEqual([
      { line: 2, message: expect.stringContaining("plain digits") },
    ]);
  },
);

it("names each bad line as an editor numbers it, and keeps the rest", async () => {
  const { lines, problems } = await read(`Report\r
\r
Email,Name,ID,Status,Notes\r
a@example.com,Ana Reis,1,,"one\r
two"\r
\r
nobody,Bia Reis,2,,\r
c@example.com,Caio,3,,\r
A@example.com,Ana Again,4,,\r
d@example.com,Dora Reis,1,,\r
e@example.com,Eva Reis,"1,2E+11",,\r
f@example.com,Fia Reis,6,maybe,\r
g@example.com,Reis, Gil,7,,note\r
h@example.com,JoÃ£o Reis,8,,\r
,Ivo Reis,9,,\r
z@example.com,Zé Reis,N/A,-,`);
  expect(lines.map(({ line }) => line)).toEqual([4, 16]);
  expect(problems).toEqual(
    [
      '"nobody": Enter an e-mail',
      "Last name is required",
      "Line 4 has the same e-mail",
      "Line 4 has the same id",
      'the id as the number "1,2E+11"',
      '"maybe" is not known',
      "more cells than there are headings",
      "damaged",
      "e-mail is missing",
    ].map((part, index) => ({
      line: 7 + index,
      message: expect.stringContaining(part),
    })),
  );
});

it.each([
  ["an xlsx workbook", "PK\x03\x04\x14\0", "workbook"],
  ["an xls workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), "workbook"],
  ["a web page named .xls", "<html><table></table></html>", "workbook"],
  ["a picture", Buffer.from("89504e470d0a1a0a0000000d", "hex"), "Save As"],
  ["an empty file", "\uFEFF\n", "empty"],
  ["headings alone", "Name,Email\n", "no members"],
  ["no headings", "Ana Reis,a@example.com", "Add a row of headings"],
  ["no name column", "Email,Phone\na@example.com,1", "no heading for the name"],
  [
    "two e-mail columns",
    "Name,Email,E-mail\nA B,a@example.com,b@example.com",
    "two headings",
  ],
  [
    "Nome and Apelido",
    "Nome,Apelido,Email\nAna,Reis,a@example.com",
    "surname or a nickname",
  ],
  [
    "an open quote",
    'Name,Email\nA B,a@example.com\n\n"C D,c@example.com\nE F,e@example.com',
    "Line 4",
  ],
  [
    "quotes around several members",
    'Name,Email,Notes\nA B,a@example.com,"x\nC D,c@example.com,y"\n',
    "Line 2",
  ],
])("says what to do with %s", async (_, content, message) => {
  await expect(read(content)).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining(message),
  });
});

it("takes 50,000 rows and no more", { timeout: 60_000 }, async () => {
  expect((await read(inventedMembers(50_000))).lines).toHaveLength(50_000);
  await expect(read(inventedMembers(50_001))).rejects.toThrow(
    "over 50,000 rows",
  );
});
