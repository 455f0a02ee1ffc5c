/**
 * Makes the browser's Back the app's, where it would otherwise leave the page.
 * Each stacked screen has a history entry, numbered by its depth.
 */
import { navigationRef } from '../src/navigation/navigationRef';

const entryDepth = (): number => Number(history.state);

let lastDepth = entryDepth();

/** Entries are only added, and used again: taking one away would race the next push. */
function addEntries(): void {
  const screenDepth = navigationRef.getRootState()?.index ?? 0;
  const needed = Math.max(screenDepth, Number(navigationRef.canGoBack()));
  while (entryDepth() < needed) history.pushState(entryDepth() + 1, '');
  lastDepth = entryDepth();
}

function goBack(): void {
  const sheet = document.querySelector('[aria-modal]');
  if (sheet)
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  else if (navigationRef.canGoBack()) navigationRef.goBack();
  else history.go(-entryDepth() - 1);
}

export function followBrowserBack(): void {
  navigationRef.addListener('state', addEntries);
  window.addEventListener('popstate', () => {
    if (entryDepth() < lastDepth) goBack();
    // A screen that asked before leaving is still there, and needs its entry again.
    addEntries();
  });
}
