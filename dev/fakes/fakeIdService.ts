import { nanoid } from '@reduxjs/toolkit';

import type { IdService } from '@/services/ids/idService';

/** A browser offers `crypto.randomUUID` only on HTTPS and localhost. */
export function createFakeIdService(): IdService {
  return { createId: () => nanoid() };
}
