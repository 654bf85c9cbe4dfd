import { parentPort } from 'node:worker_threads';
import { createRuleBasedModel } from '@coach/engine/ruleBasedModel';
import { createBirpc } from 'birpc';
import { createEngineChannel } from './engineChannel.ts';
import { ENGINE_FILE_NAME, readEngineFile } from './engineFile.ts';

if (!parentPort) throw new Error('engineThread.js must run as a worker thread');

const model = createRuleBasedModel(await readEngineFile(new URL(ENGINE_FILE_NAME, import.meta.url)));
createBirpc(model, createEngineChannel(parentPort));
parentPort.postMessage('ready');
