/** Poppins Regular, in points. Labels are placed for it, so it is part of the format. */
export const LABEL_TYPE = {
  street: {fontSize: 10.5, letterSpacing: 0},
  park: {fontSize: 10.5, letterSpacing: 0},
  water: {fontSize: 11, letterSpacing: 0.8},
  place: {fontSize: 10.5, letterSpacing: 1.3},
} as const;

/** In ems. */
export const LABEL_LINE_HEIGHT = 1.25;

export type LabelKind = keyof typeof LABEL_TYPE;

/** One or two lines of text. */
export interface Caption {
  kind: LabelKind;
  text: string;
  /** In points. */
  width: number;
}

/** Points by which glyphs may stick out of a caption's measured box. */
const INK_MARGIN = 2;

export function captionHeight({kind, text}: Caption): number {
  const lines = text.includes('\n') ? 2 : 1;
  return lines * LABEL_TYPE[kind].fontSize * LABEL_LINE_HEIGHT;
}

/** How many points a turned caption reaches from its centre, each way. */
export function captionReach(
  caption: Caption,
  angle: number,
): {x: number; y: number} {
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sqrt(1 - cos * cos);
  const along = caption.width / 2 + INK_MARGIN;
  const across = captionHeight(caption) / 2 + INK_MARGIN;
  return {x: along * cos + across * sin, y: along * sin + across * cos};
}
