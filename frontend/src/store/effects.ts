import { authEffects } from "./authEffects";
import { calendarEffects } from "./calendarEffects";
import { connectionEffects } from "./connectionEffects";
import { leftoverEffects } from "./leftoverEffects";
import { persistenceEffects } from "./persistence/persistenceEffects";
import { restEffects } from "./rest/restEffects";
import { queueEffects } from "./session/queueEffects";
import { timeoutEffects } from "./session/timeoutEffects";
import type { Listen } from "./thunk";

/** Saving comes first, so that an effect which calls `flushSaves` waits for its own action's write. */
export const effects: ((listen: Listen) => void)[] = [
  persistenceEffects,
  authEffects,
  leftoverEffects,
  connectionEffects,
  calendarEffects,
  queueEffects,
  timeoutEffects,
  restEffects,
];
