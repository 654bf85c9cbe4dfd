import { runEntryPoint } from '@coach/server/startupError';
import { exportWebApp } from '../browser/webApp.ts';

await runEntryPoint(exportWebApp);
