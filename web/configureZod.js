import { z } from 'zod';

// The Content-Security-Policy forbids the `eval` that zod uses to compile schemas.
z.config({ jitless: true });
