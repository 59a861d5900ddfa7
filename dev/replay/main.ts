// Replays a scenario file through the app's refresh and SQL, and prints the stored results.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { SqlJsDatabaseFile } from '../fakes/SqlJsDatabaseFile';
import { replayScenario } from './replay-scenario';
import { parseScenario } from './scenario';

async function replayFile(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) throw new Error('Usage: npm run --silent replay -- FILE');
  // npm runs scripts in the project root, and puts the caller's directory in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath));
  const scenario = parseScenario(new TextDecoder().decode(bytes));
  console.log(JSON.stringify(await replayScenario(scenario, new SqlJsDatabaseFile())));
}

replayFile(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
