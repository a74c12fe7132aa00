const HUES: Partial<Record<string, number>> = {
  W: 45,
  U: 210,
  B: 275,
  R: 8,
  G: 135,
};

const svg = (width: number, height: number, body: string): string =>
  `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${body}</svg>`)}`;

/** Hills under a sun: coloured by the cost, and shaped by the name. */
const landscape = (name: string, cost: string): string => {
  const hue = [...cost].map(letter => HUES[letter]).find(Boolean) ?? 185;
  const vary = (index: number, range: number): number =>
    (name.charCodeAt(index % name.length) * 37 + index * 53) % range;
  const hills = [0, 1, 2].map(row => {
    const peaks = [0, 1, 2, 3, 4, 5].map(
      peak => `${peak * 125.2},${190 + row * 70 + vary(row * 6 + peak, 90)}`,
    );
    return `<polygon points="0,457 ${peaks.join(' ')} 626,457" fill="hsl(${hue} 50% ${38 - row * 11}%)"/>`;
  });
  const sky = `<rect width="626" height="457" fill="hsl(${hue} 65% 58%)"/>`;
  const sun = `<circle cx="${120 + vary(1, 380)}" cy="150" r="72" fill="hsl(${hue + 30} 90% 85%)"/>`;
  return sky + sun + hills.join('');
};

export const drawCard = (
  name: string,
  cost: string,
  typeLine: string,
): Record<'small' | 'normal' | 'art_crop', string> => {
  const art = landscape(name, cost);
  const line = (y: number, size: number, text: string): string =>
    `<text x="32" y="${y}" font-size="${size}" font-family="sans-serif" fill="#eee">${text}</text>`;
  const card = svg(
    488,
    680,
    [
      '<rect width="488" height="680" rx="22" fill="#2b2b30"/>',
      `<g transform="translate(31 90) scale(.68)">${art}</g>`,
      line(62, 28, name),
      line(444, 20, typeLine),
      line(640, 18, 'Sample card'),
    ].join(''),
  );
  return {small: card, normal: card, art_crop: svg(626, 457, art)};
};
