/** The EU region of Cloud Functions, shared by the app and the functions. */
export const FUNCTIONS_REGION = 'europe-west1';
