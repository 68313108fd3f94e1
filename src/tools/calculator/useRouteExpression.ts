import { useEffect } from 'react';
import { useToolHost } from '../../host/ToolHost';
import type { ToolParams } from '../../host/toolRoutes';
import { useSingleton } from '../../services/runtime';
import { toKeypadNotation } from './calculation';
import { calculatorState } from './useCalculator';

/** Compared by identity: floating a screen passes its `params` object to the window. */
function createAppliedParams(): WeakSet<object> {
  return new WeakSet();
}

/** Puts the route's expression into the calculator once, so that it never overwrites later input. */
export function useRouteExpression(params: ToolParams<'calculator'>): void {
  const { density, navigateToToolRoot } = useToolHost();
  const { setState } = useSingleton(calculatorState);
  const appliedParams = useSingleton(createAppliedParams);

  useEffect(() => {
    if (params.expression === undefined) return;
    if (!appliedParams.has(params)) {
      appliedParams.add(params);
      const expression = toKeypadNotation(params.expression);
      setState({ expression, isSubmitted: false, isHistoryOpen: false });
    }
    // "Open in app" copies the window's route, and the copy would count as a new request.
    if (density === 'compact') navigateToToolRoot();
  }, [params, appliedParams, setState, density, navigateToToolRoot]);
}
