import { randomUUID } from 'expo-crypto';

import type { IdService } from './idService';

export function createExpoIdService(): IdService {
  return { createId: randomUUID };
}
