import { isRootRoute, type ToolId, type ToolRoute } from '../host/toolRoutes';
import type { Runtime } from '../services/runtime';
import { getOverlayStore, type OverlayState, type StackEntry } from './overlayStore';

/** Covered screens stay mounted, so a stack drops its oldest screens beyond this depth. */
const MAX_STACK_DEPTH = 8;

/** The stack of a tool that has not navigated yet holds its first screen. */
export function getStack(stacks: OverlayState['stacks'], toolId: ToolId): readonly StackEntry[] {
  return stacks[toolId] ?? [{ key: toolId, route: { toolId } }];
}

function updateStack(
  runtime: Runtime,
  toolId: ToolId,
  getNextStack: (stack: readonly StackEntry[]) => readonly StackEntry[],
): void {
  getOverlayStore(runtime).setState(({ stacks }) => {
    const stack = getNextStack(getStack(stacks, toolId));
    const excessCount = Math.max(stack.length - MAX_STACK_DEPTH, 0);
    return {
      stacks: {
        ...stacks,
        [toolId]: stack.filter((_, index) => index === 0 || index > excessCount),
      },
    };
  });
}

function createEntry(runtime: Runtime, route: ToolRoute): StackEntry {
  return { key: runtime.services.device.createUuid(), route };
}

export function pushRoute(
  runtime: Runtime,
  toolId: ToolId,
  route: ToolRoute,
  mode: 'push' | 'replace' = 'push',
): void {
  updateStack(runtime, toolId, (stack) => {
    // The first screen always stays, so that back has a target.
    const keptCount = mode === 'replace' ? Math.max(stack.length - 1, 1) : stack.length;
    return [...stack.slice(0, keptCount), createEntry(runtime, route)];
  });
}

export function popRoute(runtime: Runtime, toolId: ToolId): void {
  updateStack(runtime, toolId, (stack) => stack.slice(0, Math.max(stack.length - 1, 1)));
}

/** Shows the first screen of `targetToolId`, which may be on the stack of another tool. */
export function popToToolRoot(runtime: Runtime, toolId: ToolId, targetToolId: ToolId): void {
  updateStack(runtime, toolId, (stack) => {
    const rootIndex = stack.findLastIndex(
      ({ route }) => route.toolId === targetToolId && isRootRoute(route),
    );
    if (rootIndex >= 0) return stack.slice(0, rootIndex + 1);
    return [...stack.slice(0, -1), createEntry(runtime, { toolId: targetToolId })];
  });
}

/**
 * Puts `route` directly above its tool's first screen. A route without parameters resumes the tool
 * at its own last screen, without the screens of other tools that covered it.
 */
export function showRoute(runtime: Runtime, route: ToolRoute): void {
  updateStack(runtime, route.toolId, (stack) => {
    if (!isRootRoute(route)) return [...stack.slice(0, 1), createEntry(runtime, route)];
    const lastOwnIndex = stack.findLastIndex((entry) => entry.route.toolId === route.toolId);
    return stack.slice(0, lastOwnIndex + 1);
  });
}
