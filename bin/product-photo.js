#!/usr/bin/env node
import { register } from 'tsx/esm/api';

// A tsconfig.json in the caller's folder has nothing to do with this program.
register({ tsconfig: false });
await import('../apps/server/src/cli/main.ts');
