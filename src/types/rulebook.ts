export interface Rule {
  number: string;
  /** Paragraphs are separated by a line feed. */
  text: string;
  examples: string[];
}

export interface RuleSection {
  number: string;
  title: string;
  rules: Rule[];
}

export interface Chapter {
  number: string;
  title: string;
  sections: RuleSection[];
}

export interface GlossaryEntry {
  term: string;
  text: string;
}

export interface Rulebook {
  /** As the text gives it. A sample rulebook has none. */
  effectiveDate?: string;
  introduction: string[];
  chapters: Chapter[];
  glossary: GlossaryEntry[];
  credits: string[];
}
