import { screen } from "@testing-library/react-native";

function* components(fiber, ancestors = []) {
  for (; fiber; fiber = fiber.sibling) {
    const isComponent = typeof fiber.type === "function";
    if (isComponent) yield { fiber, ancestors };
    const path = isComponent ? [...ancestors, fiber] : ancestors;
    yield* components(fiber.child, path);
  }
}

function mountedComponents() {
  let top = screen.root.unstable_fiber;
  while (top.return) top = top.return;
  return [...components(top.stateNode.current)];
}

/**
 * What React drew again while `run` ran: every render gives a component new props or
 * a new list of hooks. `origins` names the components from which a redraw spread.
 */
export async function redrawnDuring(run) {
  const seen = new Set([null]);
  for (const { fiber } of mountedComponents()) {
    seen.add(fiber.memoizedProps).add(fiber.memoizedState);
  }
  await run();
  const isRedrawn = (fiber) =>
    !seen.has(fiber.memoizedProps) || !seen.has(fiber.memoizedState);
  const mounted = mountedComponents();
  const redrawn = mounted.filter(({ fiber }) => isRedrawn(fiber));
  return {
    mounted: mounted.length,
    redrawn: redrawn.length,
    origins: redrawn
      .filter(({ ancestors }) => !ancestors.some(isRedrawn))
      .map(({ fiber }) => fiber.type.name),
  };
}
