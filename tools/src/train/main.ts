import { prepareEngineFile } from '@coach/server/engineCache';

await prepareEngineFile();
