import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod/v3';

/** The project has no default, so that a script never changes production by accident. */
export const baseOptionsSchema = z.object({ project: z.string().min(1) });

interface OperatorScript<Options> {
  usage: string;
  optionsSchema: z.ZodType<Options> & { shape: z.ZodRawShape };
  execute(options: Options): Promise<void>;
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map(({ path, message }) => `--${path.join('.')}: ${message}`).join('\n');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Validates the command line, then runs `execute` with Application Default Credentials. */
export async function runOperatorScript<Options extends z.infer<typeof baseOptionsSchema>>({
  usage,
  optionsSchema,
  execute,
}: OperatorScript<Options>): Promise<void> {
  try {
    const optionEntries = Object.keys(optionsSchema.shape).map(
      (name) => [name, { type: 'string' }] as const,
    );
    const { values } = parseArgs({ options: Object.fromEntries(optionEntries) });
    const options = optionsSchema.parse(values);
    initializeApp({ projectId: options.project });
    await execute(options);
  } catch (error) {
    console.error(`${describeError(error)}\n\nUsage: ${usage}`);
    process.exitCode = 1;
  }
}
