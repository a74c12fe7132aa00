const readParts = async () => {
  const CONTROLS =
    'button, input:not([role=switch]), [role=button], [role=tab], [role=radio], div[role=switch]';
  const LETTER_HEIGHT = 0.72;
  const boxOf = node => node.getBoundingClientRect().toJSON();
  let surfaces = 0;

  const lettersOf = (element, turned) => {
    const style = getComputedStyle(element);
    const fontSize = parseFloat(style.fontSize);
    const range = new Range();
    range.selectNodeContents(element);
    const isCut =
      style.overflow !== 'visible' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + fontSize / 2);
    const box = boxOf(isCut ? element : range);
    const [start, extent] = turned ? ['x', 'width'] : ['y', 'height'];
    const leading =
      range.getClientRects()[0][extent] - LETTER_HEIGHT * fontSize;
    box[start] += leading / 2;
    box[extent] -= leading;
    const shownEms = isCut ? element.clientWidth / fontSize : undefined;
    return {text: element.textContent, fontSize, box, shownEms};
  };

  const partsIn = (element, around, outerMatrix) => {
    const id = element.dataset.testid;
    const matrix = outerMatrix.multiply(
      new DOMMatrix(getComputedStyle(element).transform),
    );
    const within = inner =>
      [...element.children].flatMap(child => partsIn(child, inner, matrix));
    const box = boxOf(element);
    if (box.width + box.height === 0) {
      return within(around);
    }
    if (element.matches(CONTROLS)) {
      const holder = {id: id ?? element.textContent, box};
      return [{...holder, ...around}, ...within({...around, holder})];
    }
    if (element.dir === 'auto') {
      const turned = Math.abs(matrix.b) > 0.5;
      return element.textContent.trim()
        ? [{id, ...around, ...lettersOf(element, turned)}]
        : [];
    }
    const isSurface =
      !around ||
      /^(panel|pad)-\d$/.test(id) ||
      element.role === 'dialog' ||
      getComputedStyle(element.parentElement).overflowY === 'auto';
    return within(
      isSurface
        ? {surface: surfaces++, holder: {id: id ?? 'its surface', box}}
        : around,
    );
  };

  await document.fonts.ready;
  document.getAnimations().forEach(animation => animation.finish());
  return partsIn(document.getElementById('root'), undefined, new DOMMatrix());
};

/** The page's controls and texts, for `legibilityFaults`. */
export const partsOf = ({page}) => page.evaluate(readParts);
