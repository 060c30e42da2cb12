import { foldForSearch, type MemberRecord } from "@gym-check/common";

const FILLER_WORDS =
  /\b(d[aeo]|of|members?|clients?|customers?|students?|alun[oa]s?|clientes?|soci[oa]s?|membros?)\b/g;

function lettersAndDigits(value: string): string {
  return value.replace(/[^a-z0-9]/g, "");
}

/** "E-mail do Aluno (obrigatório)*" and "member_email" both become "email". */
export function headingKey(heading: string): string {
  const words = foldForSearch(heading.replace(/([a-z])([A-Z])/g, "$1 $2"))
    .replace(/\([^()]*\)|['’]s\b/g, " ")
    .replace(/_/g, " ");
  const key = lettersAndDigits(words.replace(FILLER_WORDS, ""));
  // "Member no." is an id, but a bare "No." only numbers the rows.
  const namesAMember = key !== lettersAndDigits(words);
  if (namesAMember && /^(n|no|nr|num|number|numero)$/.test(key)) return "id";
  return namesAMember && key === "" && !words.includes("#") ? "member" : key;
}

/** Heading keys for each column. Where a file has several, the earliest in the list wins. */
export const HEADINGS = {
  firstName: [
    "firstname",
    "givenname",
    "forename",
    "first",
    "primeironome",
    "nomeproprio",
    "prenome",
  ],
  lastName: [
    "lastname",
    "surname",
    "familyname",
    "last",
    "sobrenome",
    "ultimonome",
    "nomefamilia",
  ],
  fullName: ["fullname", "nomecompleto"],
  /** The first name beside a last name, and otherwise the full one. */
  name: ["name", "nome", "member"],
  /** A surname in Portugal and a nickname in Brazil. */
  apelido: ["apelido", "apelidos"],
  email: [
    "email",
    "emailaddress",
    "enderecoemail",
    "primaryemail",
    "emailprincipal",
    "email1",
    "correioeletronico",
    "mail",
  ],
  externalId: [
    "externalid",
    "idexterno",
    "codigoexterno",
    "matricula",
    "numeromatricula",
    "nomatricula",
    "nmatricula",
    "membershipid",
    "membershipnumber",
    "membershipno",
    "id",
    "codigo",
    "cod",
    "code",
  ],
  status: [
    "status",
    "situacao",
    "membershipstatus",
    "accountstatus",
    "statusmatricula",
    "situacaomatricula",
    "active",
    "isactive",
    "ativo",
    "activo",
    "estado",
  ],
};

const ACTIVE =
  /^(active|enabled|current|ac?tiv(ad)?[oa]|yes|y|sim|s|true|verdadeiro|1)$/;
const DEACTIVATED =
  /^(deactivated|inactive|disabled|cancell?ed|suspended|frozen|expired|blocked|(inac?tiv|desac?tivad|cancelad|suspens|trancad|bloquead|vencid|desistent)[oae]|no|n|nao|false|falso|0)$/;

export function statusOf(cell: string): MemberRecord["status"] {
  const word = foldForSearch(cell)
    .replace(/\(a\)$|\.$/, "")
    .trim();
  if (ACTIVE.test(word)) return "active";
  return DEACTIVATED.test(word) ? "deactivated" : undefined;
}

/** What spreadsheets and databases write for a missing value. */
export const NO_VALUE = /^(-+|–|—|#?n\/a|na|null|none|nan|\\N)$/i;
