import { createElement, memo, type ReactNode } from 'react';
import type { ToolRoute } from '../host/toolRoutes';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { getTool } from './toolRegistry';

const NO_PARAMS = {};

function LoadedTool({ route }: { route: ToolRoute }): ReactNode {
  return createElement(getTool(route.toolId).loadComponent(), {
    params: route.params ?? NO_PARAMS,
  });
}

/** Renders the screen of `route` in either host. An error while loading the tool is contained too. */
export const ToolView = memo(function ToolView({ route }: { route: ToolRoute }): ReactNode {
  return (
    <ErrorBoundary>
      <LoadedTool route={route} />
    </ErrorBoundary>
  );
});
