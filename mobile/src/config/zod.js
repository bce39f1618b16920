import { z } from 'zod';

// zod would compile its parsers with `new Function`, which the web build's policy forbids.
z.config({ jitless: true });
