import { fireEvent, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';
import { useHardestDifficulty, useLastTip, useSaveToHistory } from '../../src/api/history.ts';
import { createSavedSession } from '../support/historyFixtures.ts';
import { renderWithProviders } from '../support/render.tsx';

function FollowUp({ scoredSessions }) {
  const saveToHistory = useSaveToHistory();
  return (
    <>
      <Text>{`${useLastTip('extra-work-request')?.rule} / ${useHardestDifficulty('extra-work-request')}`}</Text>
      <Button title="Save" onPress={() => scoredSessions.forEach(saveToHistory)} />
    </>
  );
}

it('recalls the last tip and the hardest difficulty achieved from the scenario’s saved sessions', async () => {
  const scoredSessions = [
    createSavedSession(1, { difficulty: 'realistic', tipRule: 'Earlier tip' }),
    createSavedSession(2, { difficulty: 'hard', goalAchieved: false, tipRule: 'Last tip' }),
    createSavedSession(3, { difficulty: 'hard', scenarioId: 'mentor-feedback', tipRule: 'Other scenario' }),
    createSavedSession(4, { difficulty: 'hard', isSaved: false, tipRule: 'Unsaved session' }),
  ];
  renderWithProviders(<FollowUp scoredSessions={scoredSessions} />);
  fireEvent.press(screen.getByRole('button'));

  expect(await screen.findByText('Last tip / realistic')).toBeOnTheScreen();
});
