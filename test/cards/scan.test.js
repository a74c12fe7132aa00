import {cleanTitle} from '../../src/services/scan';
import {readData, realDataTest} from '../support/realData';

test.each([
  ['Kettle Bolt {R}', 'Kettle Bolt'],
  ['Marrow Duchess 3BB', 'Marrow Duchess'],
  ['Marrow Duchess3OO', 'Marrow Duchess'],
  ['| Café Duelist (2) @ ® e', 'Café Duelist'],
  ['(Ferryman’s  Excuse\r\nInstant', "Ferryman's Excuse"],
  ['4 GG\nEmber, Left Hand', 'Ember, Left Hand'],
  ['KETTLE BOLT 1R', 'KETTLE BOLT'],
  ['2 @@', ''],
])('%j is read as %j', (recognised, title) => {
  expect(cleanTitle(recognised)).toBe(title);
});

realDataTest(
  'scryfall/card-names.txt',
  'over 99.9% of real names come through a cost whole',
  () => {
    const names = readData('scryfall/card-names.txt')
      .trim()
      .split('\n')
      .map(name => name.split(' // ')[0]);
    const changed = names.filter(name => cleanTitle(`${name} 2WU ®`) !== name);
    expect(changed.length / names.length).toBeLessThan(0.001);
  },
);
