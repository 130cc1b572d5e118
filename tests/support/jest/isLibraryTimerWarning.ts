/** These update their state on a timer of their own, which a test cannot wrap in `act`. */
const TIMER_MODULE_PATTERN = /\/(BottomTabView|OverlayAnimatePresence|VirtualizedList)\./;

/** Call it inside `console.error`: it finds the source of `message` in the call stack. */
export function isLibraryTimerWarning(message: unknown) {
  return (
    String(message).includes('not wrapped in act') &&
    TIMER_MODULE_PATTERN.test(new Error().stack ?? '')
  );
}
