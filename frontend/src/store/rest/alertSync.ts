import type {
  AlertProblem,
  AlertStyle,
  AlertSystem,
  PlannedAlert,
} from "../../device/alerts/types";
import { waitAtMost } from "../../utils/waitAtMost";
import { idPrefix, isSameSeries } from "./alertPlan";
import { MIN_ALERT_LEAD_MS } from "./restMachine";
import type { AlertOutcomes } from "./restStatusSlice";

/** A call that takes longer counts as failed, so that it cannot hold up the ones behind it. */
const CALL_LIMIT_MS = 5000;
const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;

const PREPARE = "prepare";

interface Owner {
  plan: () => PlannedAlert[];
  style: () => AlertStyle;
  onOutcomes: (outcomes: AlertOutcomes) => void;
  onProblems: (problems: AlertProblem[] | "unreadable") => void;
}

export interface AlertSync {
  /** Call after any change to the plan. */
  update: () => void;
  /** Also reads the system's settings, which can change without the app leaving the screen. */
  inspect: () => void;
  /** Also arms everything again: an alarm that the system lists may have been deleted or be inexact. */
  rearm: () => void;
  mayStillFire: (id: string) => boolean;
  stop: () => void;
}

interface Step {
  name: string;
  run: () => Promise<void>;
}

async function answerOf<Result>(call: Promise<Result>): Promise<Result> {
  const boxed = call.then((result) => ({ result }));
  const answer = await waitAtMost(CALL_LIMIT_MS, boxed);
  if (!answer) throw new Error("The system did not answer in time");
  return answer.result;
}

/**
 * Brings the operating system into line with the plan, in rounds that never
 * overlap. Each round is chosen from the newest plan, so a burst of taps costs
 * at most one stale call and the last tap always wins.
 */
export function createAlertSync(system: AlertSystem, owner: Owner): AlertSync {
  /** Every alert that may be pending, with what the system confirmed for it, if it did. */
  const held = new Map<string, string | undefined>();
  const maybeInTray = new Set<string>();
  const failing = new Set<string>();
  const awaitingRetry = new Set<string>();
  let isPrepared = false;
  let needsInspection = true;
  let isBusy = false;
  let isStopped = false;
  let rearmCount = 0;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const fingerprint = (alert: PlannedAlert): string =>
    `${rearmCount} ${JSON.stringify(alert)}`;

  const unplanned = (ids: Iterable<string>): string[] =>
    [...ids].filter((id) => !owner.plan().some((alert) => alert.id === id));

  /** A call that was given up on can still take effect, after later ones. */
  async function change(id: string, call: Promise<void>): Promise<void> {
    held.set(id, undefined);
    let hasAnswered = false;
    const answered = call.finally(() => {
      hasAnswered = true;
    });
    try {
      await answerOf(answered);
    } catch (error) {
      const distrust = (): void => {
        isPrepared = false;
        rearm();
      };
      if (!hasAnswered) answered.then(distrust, distrust);
      throw error;
    }
  }

  async function prepare(): Promise<void> {
    const left = await answerOf(system.prepare());
    for (const id of left.pendingIds) held.set(id, undefined);
    for (const id of left.shownIds) maybeInTray.add(id);
    isPrepared = true;
  }

  async function cancel(id: string): Promise<void> {
    maybeInTray.add(id);
    await change(id, system.cancel(id));
    held.delete(id);
  }

  async function schedule(alert: PlannedAlert): Promise<void> {
    const sent = fingerprint(alert);
    await change(alert.id, system.schedule(alert));
    held.set(alert.id, sent);
  }

  async function dismiss(id: string): Promise<void> {
    await answerOf(system.dismiss(id));
    maybeInTray.delete(id);
  }

  async function readProblems(): Promise<void> {
    needsInspection = false;
    const reading = system.findProblems(owner.style());
    const problems = await answerOf(reading).catch(() => "unreadable" as const);
    if (!isStopped) owner.onProblems(problems);
    if (problems !== "unreadable") return;
    needsInspection = true;
    throw new Error("The notification settings could not be read");
  }

  function isDueToSchedule(alert: PlannedAlert): boolean {
    return (
      isPrepared &&
      held.get(alert.id) !== fingerprint(alert) &&
      alert.firesAtMs - Date.now() >= MIN_ALERT_LEAD_MS &&
      // A moved deadline waits until the old one is withdrawn, or one rest could ring twice.
      !unplanned(held.keys()).some((id) => isSameSeries(id, alert.id))
    );
  }

  /** In order of urgency. The steps of one round concern different alerts, so they go out together. */
  function roundsLeft(): Step[][] {
    const cancellations = unplanned(held.keys()).map((id) => ({
      name: `cancel ${id}`,
      run: () => cancel(id),
    }));
    const schedulings = owner
      .plan()
      .filter(isDueToSchedule)
      .map((alert) => ({
        name: `schedule ${alert.id}`,
        run: () => schedule(alert),
      }));
    return [
      isPrepared ? [] : [{ name: PREPARE, run: prepare }],
      [...cancellations, ...schedulings],
      needsInspection ? [{ name: "inspect", run: readProblems }] : [],
      unplanned(maybeInTray).map((id) => ({
        name: `dismiss ${id}`,
        run: () => dismiss(id),
      })),
    ].filter((round) => round.length > 0);
  }

  function report(): void {
    const stuckIds = unplanned(held.keys()).filter((id) =>
      failing.has(`cancel ${id}`),
    );
    const outcomes: AlertOutcomes = {};
    for (const alert of owner.plan()) {
      if (stuckIds.some((id) => id.startsWith(idPrefix(alert.kind)))) {
        outcomes[alert.id] = "failed";
      } else if (held.get(alert.id) === fingerprint(alert)) {
        outcomes[alert.id] = "accepted";
      } else if (failing.has(PREPARE) || failing.has(`schedule ${alert.id}`)) {
        outcomes[alert.id] = "failed";
      }
    }
    owner.onOutcomes(outcomes);
  }

  function retryNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    awaitingRetry.clear();
    update();
  }

  async function attempt({ name, run }: Step): Promise<void> {
    try {
      await run();
      failing.delete(name);
    } catch {
      failing.add(name);
      awaitingRetry.add(name);
      if (retryTimer === undefined && !isStopped) {
        retryTimer = setTimeout(retryNow, retryMs);
        retryMs = Math.min(retryMs * 2, SLOWEST_RETRY_MS);
      }
    }
  }

  async function perform(round: Step[]): Promise<void> {
    isBusy = true;
    await Promise.all(round.map(attempt));
    isBusy = false;
    update();
  }

  function update(): void {
    if (isStopped) return;
    if (!isBusy) {
      const rounds = roundsLeft();
      const round = rounds
        .map((steps) => steps.filter(({ name }) => !awaitingRetry.has(name)))
        .find((steps) => steps.length > 0);
      if (round) void perform(round);
      if (rounds.length === 0) retryMs = FIRST_RETRY_MS;
    }
    report();
  }

  function inspect(): void {
    needsInspection = true;
    retryNow();
  }

  function rearm(): void {
    rearmCount += 1;
    inspect();
  }

  return {
    update,
    inspect,
    rearm,
    mayStillFire: (id) => !isPrepared || held.has(id),
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
