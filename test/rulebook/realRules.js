import {parseRules} from '../../scripts/rules/parse';
import {readData, realDataTest} from '../support/realData';

const EDITION = 'rules/MagicCompRules-20261106.txt';

export const realRulesTest = (title, body) =>
  realDataTest(EDITION, `in the real rules, ${title}`, () =>
    body(parseRules(readData(EDITION))),
  );

export const nameOf = ({chapter, part, passageIndex}) =>
  chapter?.title ?? part.passages[passageIndex]?.label ?? part.heading;
