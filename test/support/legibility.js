/** Rounding to pixels moves an edge by less than this. */
const TOLERANCE = 1;

const shared = (a, b) => [
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x),
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y),
];

export const shareArea = (a, b) => Math.min(...shared(a, b)) > TOLERANCE;

export const holds = (outer, inner) => {
  const [width, height] = shared(outer, inner);
  return Math.max(inner.width - width, inner.height - height) <= TOLERANCE;
};

const isHalf = ({id}) => /^(plus|minus)-\d$/.test(id);
const isCredit = ({id}) => /^credit-/.test(id);
const nameOf = ({id, text, holder}) =>
  text ? `“${text}” in ${id ?? holder.id}` : id;

const faultOf = (part, names) => {
  const {text, box, holder, fontSize, shownEms} = part;
  if (!holds(holder.box, box)) {
    return `leaves ${holder.id}`;
  }
  if (!text) {
    const side = Math.min(box.width, box.height);
    return side < (isHalf(part) ? 64 : 44) - 0.34 && `is ${side.toFixed(1)} pt`;
  }
  if (isCredit(part)) {
    return false;
  }
  if (fontSize < 10) {
    return `is set in ${fontSize.toFixed(1)} pt`;
  }
  const mayBeCut = shownEms >= 2.5 && names.some(name => text.endsWith(name));
  return shownEms !== undefined && !mayBeCut && 'is cut short';
};

/**
 * A sentence for each control that is too small, each text that cannot be read, and each two parts
 * that meet. Only a text that ends in one of the `names` may be cut, and not down to a stub.
 *
 * Each part has its `id`, its `box`, the `surface` that it lies on, and the `holder` that it must
 * stay in: the control around it, or else its surface. A text adds `text` and `fontSize`, and
 * `shownEms` if it is cut short. Its box is that of its letters.
 */
export const legibilityFaults = (parts, names = []) =>
  parts.flatMap((part, index) => [
    ...[faultOf(part, names) || []]
      .flat()
      .map(fault => `${nameOf(part)} ${fault}`),
    ...parts
      .slice(index + 1)
      .filter(
        other =>
          other.surface === part.surface &&
          other.holder.id !== part.id &&
          ![part, other].some(isHalf) &&
          shareArea(part.box, other.box),
      )
      .map(other => `${nameOf(part)} meets ${nameOf(other)}`),
  ]);
