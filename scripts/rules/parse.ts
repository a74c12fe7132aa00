import type {
  Chapter,
  GlossaryEntry,
  Rule,
  Rulebook,
} from '../../src/types/rulebook';

const CHAPTER = /^(\d)\.? (.+)$/;
const SECTION = /^(\d{3})\.? (.+)$/;
/** Real editions have "119.1d.", "606.5" and "704.5aa" beside the usual "100.1." and "100.1a". */
const RULE = /^((\d{3})\.\d+[a-z]{0,2})\.? (.+)$/;

/** Lines with single spaces and bare ends. A blank line is empty, whatever it held. */
const linesOf = (text: string): string[] =>
  text
    .normalize()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(line => line.replace(/\s+/g, ' ').trim());

const parseChapters = (lines: string[]): Chapter[] => {
  const chapters: Chapter[] = [];
  for (const line of lines.filter(Boolean)) {
    const chapter = chapters.at(-1);
    const section = chapter?.sections.at(-1);
    const rule: Rule | undefined = section?.rules.at(-1);
    const [asRule, asSection, asChapter] = [RULE, SECTION, CHAPTER].map(
      pattern => pattern.exec(line),
    );
    if (asRule) {
      if (asRule[2] !== section?.number) {
        throw new Error(
          `rule ${asRule[1]} is not under a heading for section ${asRule[2]}`,
        );
      }
      section.rules.push({number: asRule[1], text: asRule[3], examples: []});
    } else if (
      asSection &&
      chapter &&
      asSection[1].startsWith(chapter.number)
    ) {
      chapter.sections.push({
        number: asSection[1],
        title: asSection[2],
        rules: [],
      });
    } else if (asChapter && asChapter[1] > (chapter?.number ?? '')) {
      chapters.push({number: asChapter[1], title: asChapter[2], sections: []});
    } else if (!rule) {
      throw new Error(`this line belongs to no rule: "${line.slice(0, 60)}"`);
    } else if (line.startsWith('Example:')) {
      rule.examples.push(line);
    } else {
      rule.text += `\n${line}`;
    }
  }
  return chapters;
};

const parseGlossary = (lines: string[]): GlossaryEntry[] =>
  lines
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map(block => {
      const [term, ...senses] = block.split('\n');
      if (senses.length === 0) {
        throw new Error(
          `the glossary entry "${term}" has no definition on its next line`,
        );
      }
      return {term, text: senses.join('\n')};
    });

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
  const effectiveDate = /effective as of (.+?)\.?$/m.exec(
    front.join('\n'),
  )?.[1];
  if (!effectiveDate) {
    throw new Error('it has no "effective as of" date');
  }
  return {
    effectiveDate,
    introduction: front
      .slice(front.indexOf('Introduction') + 1, front.indexOf('Contents'))
      .filter(Boolean),
    chapters: parseChapters(lines.slice(body, glossary)),
    glossary: parseGlossary(lines.slice(glossary + 1, credits)),
    credits: lines.slice(credits + 1).filter(Boolean),
  };
};
