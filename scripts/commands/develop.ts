/** Commands that only a checkout has. */
import { Argument, type Command } from 'commander';

import { makePackage } from '../dev/package';
import { buildPreview } from '../dev/preview';
import { runBrowserTests, runStages, STAGE_NAMES } from '../dev/stages';
import { requirePackages } from '../dev/systemPackages';
import { tool } from '../dev/tool';
import { run } from '../lib/child';

async function acceptance(): Promise<void> {
  await requirePackages(['chromium']);
  await runBrowserTests(['--grep', 'Acceptance check']);
}

async function bench(names: string[]): Promise<void> {
  await requirePackages([
    'chromium',
    'cmake',
    'ffmpeg',
    'g++',
    'make',
    'procps'
  ]);
  await buildPreview();
  await run([...tool('tsx'), 'bench/run.ts', ...names]);
}

async function filmTutorials(): Promise<void> {
  await requirePackages(['chromium', 'ffmpeg']);
  await buildPreview();
  await run([...tool('tsx'), 'tools/tutorial-videos/main.ts']);
}

export function addDeveloperCommands(program: Command): void {
  program
    .command('test')
    .description('run every check, or the stages named')
    .addArgument(new Argument('[stages...]').choices(STAGE_NAMES))
    .action(runStages);
  program
    .command('acceptance')
    .description("run the spec's acceptance checks in a browser")
    .action(acceptance);
  program
    .command('bench [names...]')
    .description('run every benchmark, or those named')
    .action(bench);
  program
    .command('tutorial:film')
    .description('film the built-in video tutorials again from the preview')
    .action(filmTutorials);
  program
    .command('package')
    .description(
      "make a tarball of the backend, the editor's tool and the preview"
    )
    .action(async () => console.log(await makePackage()));
  program
    .command('hooks')
    .description('check each commit and push, through lefthook')
    .action(() => run([...tool('lefthook'), 'install']));
}
