import { z } from 'zod/v3';

import { addDays, formatUtcDay } from '@/domain/time/days';

import { listReplyReports } from '../src/operator/listReplyReports';
import { baseOptionsSchema, runOperatorScript } from './runOperatorScript';

const DEFAULT_DAY_COUNT = 30;

void runOperatorScript({
  usage: 'npm run list-reply-reports -- --project ID [--since YYYY-MM-DD]',
  optionsSchema: baseOptionsSchema.extend({ since: z.string().date().optional() }),
  async execute({ since = addDays(formatUtcDay(new Date()), -DEFAULT_DAY_COUNT) }) {
    // JSON escapes control characters, so report text cannot drive the operator's terminal.
    console.log(JSON.stringify(await listReplyReports(since), null, 2));
  },
});
