import type {
  Chapter,
  GlossaryEntry,
  Rule,
  Rulebook,
} from '../../src/types/rulebook';

interface Line {
  text: string;
  number: number;
}

const CHAPTER = /^(\d)(?:\. ?| )([A-Z].*)$/;
const SECTION = /^(\d{3})(?:\. ?| )([A-Z].*)$/;
/** Real editions have "119.1d.", "606.5", "704.5aa", "702. 37a" and "901.4.All" beside the usual "100.1." and "100.1a". */
const RULE = /^(\d{3}) ?\. ?(\d+[a-z]{0,2})(?:\. ?| |(?=[A-Z]))(.+)$/;
const RULE_RUN_ON = /[.)”] ?\d{3}\.\d+[a-z.] ?[A-Z]/;
const SENTENCE_END = /[.:!?][”’"')]*$/;
/** A glossary's terms have no full stop, "Team vs. Team" aside. */
const FULL_STOP = /(?<!\bvs)\./;

const fault = ({text, number}: Line, problem: string): Error =>
  new Error(`line ${number} ("${text.slice(0, 60)}") ${problem}`);

/** Lines with single spaces and bare ends. A blank line is empty, whatever it held. */
const linesOf = (text: string): string[] =>
  text
    .normalize()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(line => line.replace(/[\s\0]+/g, ' ').trim());

const parseChapters = (lines: Line[]): Chapter[] => {
  const chapters: Chapter[] = [];
  for (const line of lines.filter(({text}) => text)) {
    const chapter = chapters.at(-1);
    const section = chapter?.sections.at(-1);
    const rule: Rule | undefined = section?.rules.at(-1);
    const [asRule, asSection, asChapter] = [RULE, SECTION, CHAPTER].map(
      pattern => pattern.exec(line.text),
    );
    if (RULE_RUN_ON.test(line.text)) {
      throw fault(line, 'runs on into another rule');
    } else if (asRule) {
      const number = `${asRule[1]}.${asRule[2]}`;
      if (asRule[1] !== section?.number) {
        throw fault(line, `is not under a heading for section ${asRule[1]}`);
      }
      if (section.rules.some(earlier => earlier.number === number)) {
        throw fault(line, `repeats the number ${number}`);
      }
      section.rules.push({number, text: asRule[3], examples: []});
    } else if (
      asSection &&
      chapter &&
      asSection[1].startsWith(chapter.number) &&
      asSection[1] > (section?.number ?? '')
    ) {
      chapter.sections.push({
        number: asSection[1],
        title: asSection[2],
        rules: [],
      });
    } else if (asChapter && asChapter[1] > (chapter?.number ?? '')) {
      chapters.push({number: asChapter[1], title: asChapter[2], sections: []});
    } else if (rule && line.text.startsWith('Example:')) {
      rule.examples.push(line.text);
    } else if (
      rule &&
      /^\W?[A-Z]/.test(line.text) &&
      SENTENCE_END.test(line.text)
    ) {
      rule.text += `\n${line.text}`;
    } else {
      throw fault(line, 'is not a heading, a rule or a paragraph of one');
    }
  }
  return chapters;
};

/** A term is told by its shape, since the blank line before it is sometimes missing. */
const parseGlossary = (lines: Line[]): GlossaryEntry[] => {
  const entries: {term: string; senses: string[]}[] = [];
  for (const [index, line] of lines.entries()) {
    const entry = entries.at(-1);
    const definitionFollows = FULL_STOP.test(lines[index + 1]?.text ?? '');
    if (FULL_STOP.test(line.text)) {
      if (!entry || !lines[index - 1].text) {
        throw fault(line, 'needs a glossary term alone on the line before it');
      }
      if (definitionFollows && !SENTENCE_END.test(line.text)) {
        throw fault(line, 'breaks off, or runs on into another glossary entry');
      }
      entry.senses.push(line.text);
    } else if (line.text) {
      if (!definitionFollows) {
        throw fault(
          line,
          'needs a full stop, or a definition on the next line',
        );
      }
      entries.push({term: line.text, senses: []});
    }
  }
  return entries.map(({term, senses}) => ({term, text: senses.join('\n')}));
};

export const parseRules = (text: string): Rulebook => {
  const lines = linesOf(text);
  const firstRule = lines.findIndex(line => RULE.test(line));
  // The contents list repeats every heading, so the body is found from its first rule.
  const body = lines.findLastIndex(
    (line, index) => index < firstRule && CHAPTER.test(line),
  );
  if (body < 0) {
    throw new Error(
      'it is not the rules text: it has no chapter with numbered rules',
    );
  }
  const glossary = lines.indexOf('Glossary', body);
  const credits = lines.lastIndexOf('Credits');
  if (glossary < 0 || credits < glossary) {
    throw new Error(
      `it is cut short: it ends before its ${glossary < 0 ? 'Glossary' : 'Credits'}`,
    );
  }
  const front = lines.slice(0, body);
  const effectiveDate = /effective as of (.+?\d{4})/.exec(
    front.join('\n'),
  )?.[1];
  if (!effectiveDate) {
    throw new Error('it has no "effective as of" date');
  }
  const numbered = lines.map((line, index) => ({
    text: line,
    number: index + 1,
  }));
  return {
    effectiveDate,
    introduction: front
      .slice(front.indexOf('Introduction') + 1, front.indexOf('Contents'))
      .filter(Boolean),
    chapters: parseChapters(numbered.slice(body, glossary)),
    glossary: parseGlossary(numbered.slice(glossary + 1, credits)),
    credits: lines.slice(credits + 1).filter(Boolean),
  };
};
