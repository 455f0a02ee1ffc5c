import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '../lib/paths';

/** The command for a package's program. It needs no shell, so it is the same on Windows. */
export function tool(packageName: string, program = packageName): string[] {
  const folder = path.join(ROOT, 'node_modules', packageName);
  const manifest = readFileSync(path.join(folder, 'package.json'), 'utf8');
  const { bin } = JSON.parse(manifest) as {
    bin: string | Record<string, string>;
  };
  const file = typeof bin === 'string' ? bin : bin[program];
  return [process.execPath, path.join(folder, file ?? program)];
}
