/**
 * Returns a function that cancels every timer started since its last call. The app's throttled
 * saves and Sentry's timers end only with the process, so they would outlive their test.
 */
export function trackTimers() {
  const timers = [];
  for (const functionName of ['setTimeout', 'setInterval']) {
    const startTimer = globalThis[functionName];
    globalThis[functionName] = (...args) => {
      const timer = startTimer(...args);
      timers.push(timer);
      return timer;
    };
  }
  return () => timers.splice(0).forEach((timer) => clearTimeout(timer));
}
