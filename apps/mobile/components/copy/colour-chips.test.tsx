import { fireEvent, render, screen } from '@testing-library/react-native';

import { ColourChips } from './colour-chips';

it.each([
  [['black', 'red', 'pink'], 'Multicoloured', ['multicoloured']],
  [['multicoloured'], 'Blue', ['blue']],
  [['black'], 'Blue', ['black', 'blue']],
])('turns %j, with a tap on %s, into %j', (chosen, tapped, result) => {
  const onChange = jest.fn();
  render(<ColourChips chosen={chosen} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  fireEvent.press(screen.getByRole('checkbox', { name: tapped }));
  expect(onChange).toHaveBeenCalledWith(result);
});
