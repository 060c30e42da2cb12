import {
  formatClock,
  formatOrdinal,
  formatSigned,
  joinFacts,
} from "../../src/utils/format";
import {
  formatDateTime,
  formatDay,
  formatDayRange,
} from "../../src/utils/formatDate";

test("ordinals get the teens right", () => {
  expect(
    [1, 2, 3, 4, 11, 12, 13, 21, 111, 1002].map(formatOrdinal).join(" "),
  ).toBe("1st 2nd 3rd 4th 11th 12th 13th 21st 111th 1,002nd");
});

test("a clock gains its hours at 60 minutes and never runs below zero", () => {
  expect([-3, 59.9, 3599, 3600].map(formatClock)).toEqual([
    "0:00",
    "0:59",
    "59:59",
    "1:00:00",
  ]);
});

test("amounts carry their sign", () => {
  expect([1480, -15].map(formatSigned)).toEqual(["+1,480", "−15"]);
});

test("days are named as written, and instants on the gym's clock", () => {
  expect(formatDay("2027-03-01")).toBe("Monday 1 March");
  expect(formatDayRange("2027-03-29", "2027-04-04")).toBe(
    "29 March to 4 April",
  );
  expect(formatDateTime("2027-03-13T01:30:00Z", "America/Sao_Paulo")).toBe(
    "Friday 12 March · 22:30",
  );
});

test("a right-to-left name is fenced off from the facts around it", () => {
  expect(joinFacts("مريم", false, "06:20")).toBe("\u200eمريم\u200e · 06:20");
  expect(joinFacts("Ana", null, "06:20")).toBe("Ana · 06:20");
});
