import type { Page } from '@playwright/test';

/** Runs in the page before the app. It counts React commits, timer callbacks and subscriptions. */
function startProbe() {
  const probe = { commitCount: 0, timerCallbackCount: 0, pendingTimers: new Set(), countListeners };
  window.activityProbe = probe;

  // React reports each commit to this hook, in a production build too.
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (probe.commitCount += 1),
  };

  const timerFunctions = [
    ['setTimeout', 'clearTimeout'],
    ['setInterval', 'clearInterval'],
    ['requestAnimationFrame', 'cancelAnimationFrame'],
  ];
  for (const [startName, cancelName] of timerFunctions) {
    const startTimer = window[startName].bind(window);
    const cancelTimer = window[cancelName].bind(window);
    window[startName] = (callback, ...timerArguments) => {
      const id = startTimer(
        (...callbackArguments) => {
          probe.timerCallbackCount += 1;
          if (startName !== 'setInterval') probe.pendingTimers.delete(id);
          callback(...callbackArguments);
        },
        ...timerArguments,
      );
      probe.pendingTimers.add(id);
      return id;
    };
    window[cancelName] = (id) => {
      probe.pendingTimers.delete(id);
      cancelTimer(id);
    };
  }

  // Every store, collection, clock and event source keeps its listeners in a Set.
  const listenerSets = [];
  const knownSets = new WeakSet();
  const addToSet = Set.prototype.add;
  // eslint-disable-next-line no-extend-native -- the wrapper only observes.
  Set.prototype.add = function (value) {
    const isListener =
      typeof value === 'function' || (Object(value) === value && Object.hasOwn(value, 'listener'));
    if (isListener && !knownSets.has(this)) {
      knownSets.add(this);
      listenerSets.push(new WeakRef(this));
    }
    return addToSet.call(this, value);
  };
  function countListeners() {
    return listenerSets.reduce((count, reference) => count + (reference.deref()?.size ?? 0), 0);
  }
}

/** Call before the app starts. It also installs Playwright's clock, which the probe wraps. */
export async function installActivityProbe(page: Page) {
  await page.clock.install();
  await page.addInitScript(startProbe);
  let requestCount = 0;
  page.on('request', () => (requestCount += 1));

  return {
    async readActivity() {
      const counts = await page.evaluate(() => {
        const { commitCount, timerCallbackCount } = window.activityProbe;
        return { commitCount, timerCallbackCount };
      });
      return { ...counts, requestCount };
    },
    async readResources() {
      await page.requestGC();
      return page.evaluate(() => ({
        listenerCount: window.activityProbe.countListeners(),
        timerCount: window.activityProbe.pendingTimers.size,
        queryObserverCount: window.preview.runtime.queryClient
          .getQueryCache()
          .getAll()
          .reduce((count, query) => count + query.getObserversCount(), 0),
      }));
    },
  };
}
