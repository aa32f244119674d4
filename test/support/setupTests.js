// Closes and deletes each test's ledger.
import { runCleanups } from './cleanups';

afterEach(runCleanups);
