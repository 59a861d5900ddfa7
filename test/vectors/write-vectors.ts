// The entry point of `npm run vectors`. TypeScript writes rules.json, and then the Swift store
// writes watch-reading.json. Arguments are passed on to `swift test`.
import { writeFileSync } from 'node:fs';

import { runSwiftTests } from './run-swift';
import { formatRuleVectors, RULE_VECTORS_PATH } from './vector-files';

writeFileSync(RULE_VECTORS_PATH, formatRuleVectors());
console.log(`Wrote ${RULE_VECTORS_PATH}`);
void runSwiftTests(['--filter', 'WatchReadingVectorTests', ...process.argv.slice(2)], {
  UPDATE_VECTORS: '1',
});
