import { runEntryPoint } from '@coach/server/startupError';
import { runExpo } from '../expoCli.ts';

await runEntryPoint(() => runExpo('dev/mobile', ['export', '--platform', 'web']));
