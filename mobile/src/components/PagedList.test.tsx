import { render, renderHook, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { rowByRow } from './Recovery';
import { useFilledScreen } from './useFilledScreen';

test('a list whose pages are all hidden stops reading after five', () => {
  const loadMore = jest.fn();
  const { result, rerender } = renderHook(
    status => useFilledScreen(0, { status, hasMore: true, loadMore }),
    { initialProps: 'loading' },
  );
  expect(result.current).toBe(false);

  for (let page = 0; page < 20; page++) {
    rerender('loading');
    rerender('ready');
  }

  expect(loadMore).toHaveBeenCalledTimes(5);
  expect(result.current).toBe(true);
});

test('a row that crashes spoils only itself', () => {
  const error = jest.spyOn(console, 'error').mockImplementation();
  const Row = ({ name }) => <Text>{name.toUpperCase()}</Text>;
  const row = rowByRow(name => <Row name={name} />);

  render(
    <>
      {row('above')}
      {row(null)}
      {row('below')}
    </>,
  );
  error.mockRestore();

  expect(screen.getAllByText(/./).map(text => text.props.children)).toEqual([
    'ABOVE',
    'This item can’t be shown.',
    'BELOW',
  ]);
});
