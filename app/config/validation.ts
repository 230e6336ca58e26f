import { z } from 'zod';

// Before any schema is built. The page's content security policy forbids the code that zod would generate.
z.config({ jitless: true });
