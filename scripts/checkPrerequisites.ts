import { getChromiumOptions } from '../dev/stack/chromium';
import { createTemporaryDatabase } from '../dev/stack/databases';
import { runCommand } from '../dev/stack/runCommand';

// Runs before the tests, so that a missing program gives one sentence and not hundreds of failures.
runCommand(async () => {
  getChromiumOptions();
  await (await createTemporaryDatabase()).drop();
});
