import type { ReactNode } from "react";
import { Notice } from "../../../components";

/** A refused refresh leaves the last reply in the cache, and that must not be shown. */
export function lacksConsent(error: { code?: string } | undefined): boolean {
  return error?.code === "no_consent";
}

export function NoConsentNotice(): ReactNode {
  return (
    <Notice
      icon="lock-closed-outline"
      message="Weight and assessments are private. The member can share them with staff in their settings."
    />
  );
}
