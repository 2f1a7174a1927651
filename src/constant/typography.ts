// Each weight is its own family: Android finds a font by its file name and iOS
// by its PostScript name, and for Poppins the two agree. Never set fontWeight.
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typeScale = {
  brand: {fontFamily: fonts.bold, fontSize: 34, lineHeight: 46},
  title: {fontFamily: fonts.bold, fontSize: 25, lineHeight: 35},
  heading: {fontFamily: fonts.semiBold, fontSize: 19, lineHeight: 27},
  button: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 24},
  lead: {fontFamily: fonts.regular, fontSize: 17, lineHeight: 26},
  strong: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 19},
  tag: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17},
} as const;

export const MAX_FONT_SCALE = 2;
