import { prepareEngineFile } from '@coach/dev-server/trainedModel';

await prepareEngineFile();
