export const TEST_UID = 'test-user';
export const TEST_TIME_ZONE = 'Europe/London';
/** A Tuesday. */
export const TEST_TODAY = '2027-03-09';
/** After the default profile's focus hours. */
export const TEST_NOW = `${TEST_TODAY}T13:00:00.000Z`;
