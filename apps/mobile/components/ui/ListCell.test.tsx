import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

it('reports a late size to the row it now shows, and to none once removed', () => {
  const [former, current] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" onLayout={former} />);
  const arriveLate = screen.getByTestId('cell').props.onLayout;
  screen.rerender(<ListCell testID="cell" onLayout={current} />);
  arriveLate('first');
  screen.unmount();
  arriveLate('second');
  expect(former).not.toHaveBeenCalled();
  expect(current.mock.calls).toEqual([['first']]);
});
