/** Every command, by the name that it has in `npm run`. */
import { Command } from 'commander';

import { addDeveloperCommands } from './commands/develop';
import { addPackCommands } from './commands/packs';
import { addPostCommands } from './commands/posts';
import { addServeCommands } from './commands/serve';
import { addTutorialCommands } from './commands/tutorials';
import { messageOf } from './lib/output';
import { IS_CHECKOUT } from './lib/paths';

const program = new Command('dj-beat-making').showHelpAfterError();
addServeCommands(program);
addPackCommands(program);
addTutorialCommands(program);
addPostCommands(program);
if (IS_CHECKOUT) addDeveloperCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exit(1);
});
