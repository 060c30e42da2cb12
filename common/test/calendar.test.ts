import * as fc from "fast-check";
import { expect, test } from "vitest";
import {
  addMonths,
  dayAt,
  distanceBetweenM,
  HOUR_MS,
  isAdultOn,
  isTimeZone,
  weekOf,
} from "../src/index.ts";

test("the gym's day agrees with Intl across clock changes, including those at midnight", () => {
  const zones = [
    "America/Santiago",
    "America/Havana",
    "Asia/Beirut",
    "Europe/Lisbon",
    "Australia/Lord_Howe",
  ];
  const start = Date.parse("2027-03-01");
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.nat(270 * 24),
      (timeZone, firstHour) => {
        const format = new Intl.DateTimeFormat("sv-SE", { timeZone });
        for (let hour = firstHour; hour < firstHour + 72; hour += 1) {
          for (const at of [
            start + hour * HOUR_MS - 1,
            start + hour * HOUR_MS,
          ]) {
            expect(dayAt(at, timeZone)).toBe(format.format(at));
          }
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test("weeks start on Monday and months wrap at New Year", () => {
  expect(["2026-12-28", "2027-01-03", "2027-01-04"].map(weekOf)).toEqual([
    "2026-12-28",
    "2026-12-28",
    "2027-01-04",
  ]);
  expect([addMonths("2027-01", -1), addMonths("2027-12", 1)]).toEqual([
    "2026-12",
    "2028-01",
  ]);
});

test("someone born on 29 February is 18 from 1 March", () => {
  expect(
    ["2026-02-28", "2026-03-01"].map((day) => isAdultOn(day, "2008-02-29")),
  ).toEqual([false, true]);
});

test("a time zone is a name, not an offset", () => {
  expect(
    ["America/Sao_Paulo", "UTC", "-03:00", "Mars/Olympus", ""].map(isTimeZone),
  ).toEqual([true, true, false, false, false]);
});

test("distance is whole metres, also across the date line", () => {
  expect(distanceBetweenM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBe(
    111_195,
  );
  expect(
    distanceBetweenM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }),
  ).toBe(111);
});
