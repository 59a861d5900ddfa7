// Writes screenshots/DISPLAY/STATE.png for every state, or for those that match the argument.
import { resolve } from 'node:path';

import { runWithPreview } from './preview-browser';
import { selectStates } from './screen-states';
import { visitStates } from './visit-states';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');

const states = selectStates(process.argv[2]);

void runWithPreview(['--no-dev'], async (preview) => {
  await visitStates(preview, states, async ({ page, state, displayName }) => {
    await page.screenshot({ path: resolve(OUTPUT_DIRECTORY, displayName, `${state.name}.png`) });
  });
  console.log(`Wrote ${states.length} states to ${OUTPUT_DIRECTORY}`);
});
