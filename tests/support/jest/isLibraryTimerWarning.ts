/** These update their state on a timer of their own, which a test cannot wrap in `act`. */
const TIMER_COMPONENT_NAMES: unknown[] = ['BottomTabView', 'VirtualizedList'];

/** `values` are the arguments of a `console.error` call. */
export function isLibraryTimerWarning(values: unknown[]) {
  const [message, componentName] = values;
  return (
    String(message).includes('not wrapped in act') && TIMER_COMPONENT_NAMES.includes(componentName)
  );
}
