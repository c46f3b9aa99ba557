import { screen } from '@testing-library/react-native';

import { SegmentedControl } from './segmented-control';
import { renderComponent } from '../../test/support/render-app';

const OPTIONS = [
  { value: 'radians', label: 'Radians' },
  { value: 'degrees', label: 'Degrees' },
];

async function renderControl() {
  const onSelect = jest.fn();
  const { user } = await renderComponent(
    <SegmentedControl label="Unit" options={OPTIONS} selectedValue="radians" onSelect={onSelect} />,
  );
  return { user, onSelect };
}

test('marks only the selected option as checked', async () => {
  await renderControl();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Radians');
});

test('reports the pressed option', async () => {
  const { user, onSelect } = await renderControl();

  await user.press(screen.getByRole('radio', { name: 'Degrees' }));

  expect(onSelect).toHaveBeenCalledWith('degrees');
});

test('ignores a press on the selected option', async () => {
  const { user, onSelect } = await renderControl();

  await user.press(screen.getByRole('radio', { name: 'Radians' }));

  expect(onSelect).not.toHaveBeenCalled();
});
