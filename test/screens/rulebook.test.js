import {screen} from '@testing-library/react-native';
import {activate, renderApp} from '../support/renderApp';

test('the rulebook loads when first opened, and reads chapter by section', async () => {
  const {loadRulebook} = await renderApp();
  expect(loadRulebook).not.toHaveBeenCalled();
  await activate('home-rulebook');
  expect(screen.getByText('Sample rulebook')).toBeOnTheScreen();
  await activate('rules-chapter');
  await activate(screen.getByText('100. Life'));
  expect(screen.getByText(/^Example: At 3 life/)).toBeOnTheScreen();
  expect(loadRulebook).toHaveBeenCalledTimes(1);
});
