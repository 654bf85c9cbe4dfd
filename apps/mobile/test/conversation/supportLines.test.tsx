import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SupportLines } from '../../src/components/SupportLines.tsx';
import { createTestServices } from '../support/createTestServices.ts';
import { renderWithProviders } from '../support/render.tsx';

function renderSupportLines(regionCode) {
  renderWithProviders(
    <SupportLines />,
    createTestServices({ regionProvider: { getRegionCode: () => regionCode } }),
  );
}

it('names the country, dials with one tap and adds the fallback', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderSupportLines('US');
  expect(screen.getByText(/United States/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /findahelpline.com/ })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link', { name: /National Domestic Violence Hotline/ }));
  expect(openUrl).toHaveBeenCalledWith('tel:8007997233');
});

it.each(['AQ', null])('shows only the fallback for the region %s', (regionCode) => {
  renderSupportLines(regionCode);
  expect(screen.getAllByRole('link')).toHaveLength(2);
  expect(screen.getByText(/call your local emergency number/)).toBeOnTheScreen();
});
