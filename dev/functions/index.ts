import { onCall } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/region';
import { createFunctions } from '@/functions/src/createFunctions';

import { setCallerSubscription } from './devSubscription';
import { createFakeModelClient } from './fakeModel/fakeModelClient';
import { listCallerModelRequests, recordModelRequests } from './modelRequestLog';

export const { coachStep, sendCoachMessage, analyseDiary, deleteAccount } = createFunctions({
  modelClient: recordModelRequests(createFakeModelClient()),
  modelSecrets: [],
});

export const setDevSubscription = onCall({ region: FUNCTIONS_REGION }, setCallerSubscription);
export const listDevModelRequests = onCall({ region: FUNCTIONS_REGION }, listCallerModelRequests);
