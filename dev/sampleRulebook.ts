import type {RuleSection, Rulebook} from '../src/types/rulebook';

const section = (
  number: string,
  title: string,
  ...rules: string[][]
): RuleSection => ({
  number,
  title,
  rules: rules.map(([text, ...examples], index) => ({
    number: `${number}.${index + 1}`,
    text,
    examples,
  })),
});

/** Written for this project. Its numbers are its own. */
export const SAMPLE_RULEBOOK: Rulebook = {
  introduction: [
    'This sample stands in for the Comprehensive Rules. To get them, run "npm run rules" and restart the preview.',
  ],
  chapters: [
    {
      number: '1',
      title: 'Keeping Score',
      sections: [
        section(
          '100',
          'Life',
          ['A duel usually starts at 20 life each.'],
          [
            'You are out once your life is 0 or lower.',
            'Example: At 3 life you take 5 damage. You are at -2, and out.',
          ],
        ),
        section(
          '101',
          'Counters',
          ['Ten poison counters put you out, whatever your life.'],
          ['Experience counters do nothing until a card counts them.'],
          [
            'The storm count is how many spells were cast this turn. Clear it when the turn ends.',
          ],
        ),
        section(
          '102',
          'Endings',
          ['The last player left wins.'],
          ['If everyone left goes out at once, it is a draw.'],
          ['You may concede whenever you like, even while you can’t lose.'],
        ),
      ],
    },
    {
      number: '2',
      title: 'Group Games',
      sections: [
        section(
          '200',
          'Commander',
          ['Everyone starts a Commander game at 40 life.'],
          [
            'You are out once a single commander has dealt you 21 combat damage over the game. Commander damage costs life too.',
            'Example: After 20 from one commander and 10 from another, you are still in.',
          ],
          ['Partners are two commanders, each with a count of its own.'],
          ['Your own commander can put you out if someone steals it.'],
        ),
      ],
    },
  ],
  glossary: [
    {
      term: 'Commander Damage',
      text: 'Combat damage from one commander to one player. See rule 200.2.',
    },
    {
      term: 'Drain',
      text: 'Opponents lose life, and you gain as much as they lost.',
    },
    {term: 'Poison', text: 'A counter on a player. See rule 101.1.'},
  ],
  credits: ['Written for the Tallyward preview.'],
};
