// Walks through the development build in Chromium, then checks the accessibility and layout of
// every state, or of those that match the argument, in the production build.
import { findClippedWords, findSmallTouchTargets, findWcagViolations } from './accessibility';
import { runWithPreview } from './preview-browser';
import { selectStates } from './screen-states';
import { visitStates } from './visit-states';
import { runWalkthrough } from './walkthrough';

async function checkBrowser(): Promise<void> {
  const states = selectStates(process.argv[2]);
  const problems: string[] = [];

  await runWithPreview([], async (preview) => {
    problems.push(...(await runWalkthrough(preview)));
  });
  await runWithPreview(['--no-dev'], (preview) =>
    visitStates(preview, states, async ({ page, state, displayName }) => {
      const found = [
        ...(displayName === 'standard' ? await findWcagViolations(page) : []),
        ...(await findSmallTouchTargets(page)),
        ...(await findClippedWords(page)),
      ];
      problems.push(...found.map((problem) => `${state.name} (${displayName}): ${problem}`));
    }),
  );

  problems.forEach((problem) => console.error(problem));
  console.log(`Walkthrough and ${states.length} states: ${problems.length} problems`);
  process.exitCode = problems.length === 0 ? 0 : 1;
}

void checkBrowser();
