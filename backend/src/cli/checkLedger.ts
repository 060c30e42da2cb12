import { checkLedger } from "../service/ledgerCheck/index.ts";
import { withGym } from "./withGym.ts";

export function runLedgerCheck({
  repair = false,
}: {
  repair?: boolean;
}): Promise<void> {
  return withGym(async (ctx) => {
    const differences = await checkLedger(ctx, { repair });
    for (const line of differences) console.log(line);
    if (differences.length === 0) {
      console.log("The ledger is clean.");
    } else if (repair) {
      console.log(`Differences repaired: ${differences.length}.`);
    } else {
      console.log(
        `Differences found: ${differences.length}. Nothing was changed; add --repair to correct them.`,
      );
      process.exitCode = 1;
    }
  });
}
