import { z } from "zod";
import { day, id, idParams, next, optionalText, pageQuery } from "./fields.ts";
import { route } from "./route.ts";

const WEIGHT_RULE = "Body weight is 20 to 400 kg, with at most two decimals";

export const newAssessment = z.strictObject({
  date: day.refine((value) => value >= "1900-01-01", "Check the year"),
  bodyWeightKg: z
    .number(WEIGHT_RULE)
    .min(20, WEIGHT_RULE)
    .max(400, WEIGHT_RULE)
    .multipleOf(0.01, WEIGHT_RULE),
  notes: optionalText("Notes", 2000).default(""),
});
export type NewAssessment = z.infer<typeof newAssessment>;

const assessment = z.object({
  id,
  date: day,
  bodyWeightKg: z.number(),
  notes: z.string(),
  /** Null once the author's account is deleted. */
  authorName: z.string().nullable(),
});
export type Assessment = z.infer<typeof assessment>;

const assessmentPage = z.object({ assessments: z.array(assessment), next });
export type AssessmentPage = z.infer<typeof assessmentPage>;

export const assessmentRoutes = {
  listMyAssessments: route({
    method: "GET",
    path: "/assessments",
    summary: "The member's own assessments, with or without consent",
    access: "member",
    query: pageQuery,
    response: assessmentPage,
  }),
  listMemberAssessments: route({
    method: "GET",
    path: "/staff/members/:id/assessments",
    summary: "A member's assessments, while the member consents",
    access: "staff",
    params: idParams,
    query: pageQuery,
    response: assessmentPage,
  }),
  createAssessment: route({
    method: "POST",
    path: "/staff/members/:id/assessments",
    summary: "Add an assessment, while the member consents",
    access: "staff",
    params: idParams,
    body: newAssessment,
    response: assessment,
  }),
};
