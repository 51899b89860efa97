/** Has the browser ask before the tab is closed, until the signal is aborted. */
export function askBeforeLeaving(signal: AbortSignal) {
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
}
