import {loadSync} from 'opentype.js';
import {fonts} from '../../../src/constant/typography';
import {LABEL_TYPE, type Caption, type LabelKind} from '../../../src/core/map';

const font = loadSync(`src/assets/fonts/${fonts.regular}.ttf`);

function emsWide(letter: string): number {
  const {index, advanceWidth = 0} = font.charToGlyph(letter);
  // A letter that Poppins lacks comes from a system font: allow a whole em.
  return index ? advanceWidth / font.unitsPerEm : 1;
}

export function measure(kind: LabelKind, text: string): Caption {
  const {fontSize, letterSpacing} = LABEL_TYPE[kind];
  const widths = text
    .split('\n')
    .map(line =>
      [...line].reduce(
        (sum, letter) => sum + emsWide(letter) * fontSize + letterSpacing,
        0,
      ),
    );
  return {kind, text, width: Math.ceil(Math.max(...widths))};
}

/** Breaks a wide name into the two lines that are most alike in width. */
export function measureWrapped(
  kind: LabelKind,
  text: string,
  widest: number,
): Caption {
  const whole = measure(kind, text);
  if (whole.width <= widest) {
    return whole;
  }
  return [...text.matchAll(/[ -]/g)]
    .map(({index}) =>
      measure(
        kind,
        `${text.slice(0, index + 1).trimEnd()}\n${text.slice(index + 1)}`,
      ),
    )
    .reduce((best, next) => (next.width < best.width ? next : best), whole);
}
