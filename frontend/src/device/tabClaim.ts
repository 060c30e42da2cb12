export interface TabClaim {
  /** What is claimed. A tab holds one claim, so a new one ends the last. */
  name: string;
  /** Take it from the tab that has it. */
  takeOver: boolean;
  /** Called when another tab takes it. */
  onLost: () => void;
}

/** Resolves to whether this tab now has the claim. */
export type ClaimForThisTab = (claim: TabClaim) => Promise<boolean>;

/** A phone runs one copy of the app; only the web twin has rivals. */
export const claimForThisTab: ClaimForThisTab = () => Promise.resolve(true);
