import {fireEvent, screen} from '@testing-library/react-native';
import {SAMPLE_RULEBOOK} from '../../dev/sampleRulebook';
import {activate, goBack, pass, renderApp} from '../support/renderApp';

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

test('a hit names its section and marks the match', async () => {
  await renderApp();
  await activate('home-rulebook');
  fireEvent.changeText(screen.getByTestId('rules-input'), 'steals?');
  await pass(10);
  expect(screen.getByText('200.4 · Commander')).toBeOnTheScreen();
  expect(screen.getByTestId('rule-match')).toHaveTextContent('steals');
});

test('a reference opens at its rule, and one Back returns even after a double tap', async () => {
  await renderApp();
  await activate('home-rulebook');
  await activate(screen.getByText('Glossary'));
  const link = screen.getByRole('link', {name: 'rule 200.2'});
  await activate(link, link);
  expect(screen.getByTestId('rule-found')).toHaveTextContent(/^200\.2/);
  await goBack();
  expect(screen.getByText('Drain')).toBeOnTheScreen();
});

test('a letter shows its keywords with their subrules', async () => {
  const rules = [...'ZYXWVUTSRQPONMLKJIHY'].flatMap((letter, index) => [
    {number: `100.${index + 1}`, text: `${letter}ap`},
    {number: `100.${index + 1}a`, text: 'You win.'},
  ]);
  const sections = [{number: '100', title: 'Keywords', rules}];
  await renderApp({
    loadRulebook: async () => ({
      ...SAMPLE_RULEBOOK,
      chapters: [{number: '1', title: 'Words', sections}],
    }),
  });
  const numbers = () =>
    screen.getAllByText(/^100\.\d/).map(({props}) => props.children);
  await activate('home-rulebook', 'rules-chapter');
  await activate(screen.getByText('100. Keywords'), 'rules-letter-Y');
  expect(numbers()).toEqual(['100.2', '100.2a', '100.20', '100.20a']);
  await activate('rules-letter-all');
  expect(numbers()[0]).toBe('100.1');
});
