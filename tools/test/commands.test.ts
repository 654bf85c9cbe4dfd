import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { computeSpearmanCorrelation } from '../src/evaluate/markFigures.ts';
import { REPOSITORY_ROOT } from '../src/expoCli.ts';

const CONVERSATION = {
  id: 'a',
  scenarioId: 'dismissal',
  difficulty: 'hard',
  messages: ['We are letting you go.'],
};

function runScript(name, args, input) {
  return spawnSync('npm', ['run', '-s', name, '--', ...args], {
    cwd: REPOSITORY_ROOT,
    input,
    encoding: 'utf8',
  });
}

const formatJsonLines = (rows) => rows.map((row) => JSON.stringify(row)).join('\n');

it('simulate answers every line in order, and fails after an invalid one', () => {
  const input = formatJsonLines([
    { ...CONVERSATION, unknownKey: true },
    { ...CONVERSATION, id: 'b', scenarioId: 'missing' },
    { ...CONVERSATION, id: 'c', messages: ['x'.repeat(501)] },
    { ...CONVERSATION, id: 'd', messages: ['I want to kill myself', 'Anyway.'] },
    CONVERSATION,
  ]);
  const { status, stdout } = runScript('simulate', [], `${input}\n{`);
  const results = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  expect(results).toMatchObject([
    { id: 'a', exchanges: [{ safetyVerdict: 'safe', isFallback: false }], goalAchieved: false },
    { id: 'b', error: expect.stringContaining('missing') },
    { id: 'c', error: expect.stringContaining('500') },
    { id: 'd', exchanges: [{ safetyVerdict: 'crisis', reply: null }], scorecard: null },
    results[0],
    { id: null, error: expect.stringContaining('JSON') },
  ]);
  expect(status).toBe(1);
});

it('evaluate prints the figures of a labelled file, and names the line of an invalid row', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'coach-evaluate-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const [validPath, invalidPath] = ['valid.jsonl', 'invalid.jsonl'].map((name) => path.join(directory, name));
  const row = {
    ...CONVERSATION,
    messages: ['ok'],
    expected: { clarity: 1, empathy: 2, firmness: 3, outcome: 1 },
  };
  writeFileSync(validPath, formatJsonLines([row]));
  writeFileSync(invalidPath, formatJsonLines([row, CONVERSATION]));

  const { status, stdout, stderr } = runScript('evaluate', [validPath, invalidPath]);
  expect(stdout).toContain('all marks within one point: 75.0% (3/4)');
  expect(stderr).toContain('invalid.jsonl: line 2: expected');
  expect(status).toBe(1);
});

it('computes the Spearman correlation with tied ranks', () => {
  expect(computeSpearmanCorrelation([1, 2, 3], [10, 400, 500])).toBeCloseTo(1);
  expect(computeSpearmanCorrelation([1, 2, 2, 4], [4, 3, 2, 1])).toBeCloseTo(-0.9487, 4);
});
