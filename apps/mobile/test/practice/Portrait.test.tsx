import { playableScenarios } from '@coach/catalog/public';
import { emotionSchema } from '@coach/domain/reply';
import { render } from '@testing-library/react-native';
import { Portrait } from '../../src/components/Portrait.tsx';

jest.unmock('../../src/components/Portrait.tsx');

function serializePortrait({ character }, emotion) {
  const view = render(<Portrait parameters={character.portrait} emotion={emotion} size={64} />);
  return JSON.stringify(view.toJSON());
}

it('draws each character and each emotion differently', () => {
  const characters = playableScenarios.map((scenario) => serializePortrait(scenario));
  const emotions = emotionSchema.options.map((emotion) => serializePortrait(playableScenarios[0], emotion));
  expect(new Set(characters).size).toBe(characters.length);
  expect(new Set(emotions).size).toBe(emotions.length);
});
