import { renderHook } from '@testing-library/react-native';
import { useStyles } from './theme';

test('useStyles creates the styles once for all components that share a factory', () => {
  const createStyles = jest.fn(({ colors }) => ({ card: { backgroundColor: colors.surface } }));
  renderHook(() => useStyles(createStyles));
  renderHook(() => useStyles(createStyles));
  expect(createStyles).toHaveBeenCalledTimes(1);
});
