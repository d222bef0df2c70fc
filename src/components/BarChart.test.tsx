import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../dev/testing/renderScreen';
import { BarChart } from './BarChart';

const BARS = [
  { label: '20', value: 88, description: '88 L at 20:00' },
  { label: '21', value: 0, description: '0 L at 21:00' },
];

const renderChart = () =>
  renderScreen(() => <BarChart title="Litres" summary="Peak" bars={BARS} />);

test('its text alternative lists every bar', async () => {
  await renderChart();

  expect(screen.getByRole('img')).toHaveAccessibleName('Litres: 88 L at 20:00; 0 L at 21:00');
});

test("pressing a column shows its bar's value", async () => {
  await renderChart();
  const plot = screen.getByRole('img');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 200 } } });

  fireEvent(plot, 'responderRelease', { nativeEvent: { locationX: 150 } });

  expect(screen.getByText('0 L at 21:00')).toBeOnTheScreen();
});
