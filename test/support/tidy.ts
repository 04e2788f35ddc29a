import { afterAll } from 'vitest';

import { cleanUp } from './cli';

// Vitest ends its workers with no `exit` event.
afterAll(cleanUp);
