import { z } from 'zod';

// Zod would otherwise try to generate code, which the web app's content policy forbids.
z.config({ jitless: true });
