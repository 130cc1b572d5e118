/** Orders days, instants and ids by code unit. Unlike `localeCompare`, every device agrees. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
