import { screen, within } from '@testing-library/react-native';

import { pressByRole, renderTab } from '../../../tests/support/screens/renderApp';

function getSelectedLabels() {
  return screen
    .getAllByRole('radio', { name: /colour,/, checked: true })
    .map((radio) => radio.props.accessibilityLabel);
}

test.each(['My colour', 'Sam’s colour'])('offers six swatches for %s', async (label) => {
  await renderTab('Settings');

  expect(within(screen.getByLabelText(label)).getAllByRole('radio')).toHaveLength(6);
});

test('offers a color for the future partner of a solo list', async () => {
  await renderTab('Settings', { partnerName: null });

  expect(getSelectedLabels()).toEqual(['My colour, Teal', 'Partner’s colour, Orange']);
});

test.each([
  ['My colour, Pink', ['My colour, Pink', 'Sam’s colour, Orange']],
  ['Sam’s colour, Blue', ['My colour, Teal', 'Sam’s colour, Blue']],
])('"%s" changes that member only', async (label, expectedLabels) => {
  await renderTab('Settings');

  await pressByRole('radio', label);

  expect(getSelectedLabels()).toEqual(expectedLabels);
});

test.each(['My colour, Orange', 'Sam’s colour, Teal'])('"%s" swaps the colors', async (label) => {
  await renderTab('Settings');

  await pressByRole('radio', label);

  expect(getSelectedLabels()).toEqual(['My colour, Orange', 'Sam’s colour, Teal']);
});

test('announces a swap', async () => {
  const { getAnnouncement } = await renderTab('Settings');

  await pressByRole('radio', 'My colour, Orange');

  expect(getAnnouncement()).toBe('Colours swapped');
});
