// The entry point of `npm run test:swift`. Arguments are passed on to `swift test`.
import { runSwiftTests } from './run-swift';

void runSwiftTests(process.argv.slice(2));
