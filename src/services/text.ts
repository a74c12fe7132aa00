/** Text as it was meant, however a keyboard dressed it: straight quotes and single spaces. */
export const straighten = (text: string): string =>
  text
    .replace(/[‘’‚‛′ʼ´`]/g, "'")
    .replace(/[“”„‟″«»]/g, '"')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

/** For comparing: it also drops case, accents and the kind of dash. */
export const fold = (text: string): string =>
  straighten(text)
    .toLowerCase()
    .replace(/[^ -~]+/g, run =>
      run
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[‐-―−]/g, '-'),
    );
