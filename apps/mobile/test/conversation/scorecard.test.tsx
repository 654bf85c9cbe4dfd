import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { ScorecardView } from '../../src/components/scorecard/ScorecardView.tsx';
import { rejectWith } from '../support/fakeApi.ts';
import { renderWithProviders } from '../support/render.tsx';
import { createScorecard, createSessionState, SESSION_ID, SESSION_TIME } from '../support/sessionFixtures.ts';

function renderScorecard(overrides, previousAttempt) {
  const scoredSession = {
    ...createSessionState({ exchangeCount: 2 }),
    scorecard: createScorecard(overrides),
  };
  return renderWithProviders(
    <ScorecardView scoredSession={scoredSession} previousAttempt={previousAttempt} />,
  ).services;
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

it('expands a mark to its criteria, its cap and the lines behind them', () => {
  renderScorecard();
  expect(screen.queryByText('First firmness criterion')).toBeNull();
  pressControl('button', 'Firmness, 2 out of 5');
  expect(screen.getByLabelText('Met: First firmness criterion. You said: Message 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not met: Second firmness criterion')).toBeOnTheScreen();
  expect(screen.getByLabelText('Limit: Capped at 2. You gave way. You said: Message 2')).toBeOnTheScreen();
});

it('gives no false praise, and shows a repeated quote once', () => {
  const detail = { caption: 'This was all you said.', isPraise: false };
  renderScorecard({ highlights: ['ok', 'ok'], highlightDetails: [detail, detail] });
  expect(screen.queryByText('What worked')).toBeNull();
  expect(screen.getAllByText('“ok”')).toHaveLength(1);
});

it('shows the caption of two neutral highlights once', () => {
  const detail = { caption: 'For reference.', isPraise: false };
  renderScorecard({ highlights: ['ok', 'fine'], highlightDetails: [detail, detail] });

  expect(screen.getAllByText(/^“(ok|fine)”$/)).toHaveLength(2);
  expect(screen.getAllByText('For reference.')).toHaveLength(1);
});

it.each([
  ['firmness-met', 'You applied last time’s tip'],
  ['firmness-unmet', 'Last time’s tip is still one to try'],
])('follows up on a tip about %s, and shows how each mark moved', (criterionId, expectedTitle) => {
  const scorecard = createScorecard({
    clarity: 2,
    empathy: 4,
    tipDetail: { ...createScorecard().tipDetail, criterionId },
  });
  renderScorecard({}, { difficulty: 'warmup', scorecard });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByLabelText('Clarity, 4 out of 5, up 2 since last time')).toBeOnTheScreen();
  expect(screen.getByLabelText('Empathy, 3 out of 5, down 1 since last time')).toBeOnTheScreen();
  expect(screen.getByLabelText('Outcome, 2 out of 5, unchanged since last time')).toBeOnTheScreen();
});

it('puts each transcript note after its own message', () => {
  renderScorecard();
  pressControl('tab', 'Transcript');
  const texts = screen
    .getAllByText(/^(Message \d|Reply \d|You gave way here)$/)
    .map(({ props }) => props.children);
  expect(texts).toEqual(['Message 1', 'Reply 1', 'Message 2', 'You gave way here', 'Reply 2']);
  expect(screen.getByText(/something Priya didn’t tell you/)).toBeOnTheScreen();
});

it('copies and shares the prep card as text', async () => {
  const { textSharer } = renderScorecard();
  const expectedText = [
    'Prep card: Say no to extra work',
    'Open with\n“I can’t take it on.”',
    'Bottom line\nNone of the report.',
    'If you hear “Just the charts?”\nSay “Not the charts either.”',
    'Next step\nSuggest that she asks her manager.',
  ].join('\n\n');
  pressControl('tab', 'Prep card');
  pressControl('button', 'Copy');
  pressControl('button', 'Share');
  expect(await screen.findByText('Prep card copied')).toBeOnTheScreen();
  expect(textSharer.copyText).toHaveBeenCalledWith(expectedText);
  expect(textSharer.shareText).toHaveBeenCalledWith(expectedText);
});

it('validates a report from the transcript, and keeps its note when the request fails', async () => {
  const { api } = renderScorecard();
  api.reportTurn.mockImplementationOnce(rejectWith('network_error')).mockImplementation(({ body }) => ({
    ...body,
    id: 'report-0001',
    sessionId: SESSION_ID,
    createdAt: SESSION_TIME.toISOString(),
  }));
  pressControl('tab', 'Transcript');
  await userEvent.longPress(screen.getByLabelText('Priya: Reply 1'));
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  pressControl('radio', 'Harmful');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'a'.repeat(301));
  expect(screen.getByText('Keep it to 300 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Unkind');
  pressControl('button', 'Submit');
  await screen.findByText(/couldn’t reach the server/);
  pressControl('button', 'Submit');
  await screen.findByText('Report sent. Thank you.');
  expect(api.reportTurn.mock.lastCall[0].body).toEqual({
    turnId: 'reply-0001',
    reason: 'harmful',
    note: 'Unkind',
  });
});
