import { Platform } from 'react-native';

export const fontFamilies = {
  regular: 'Saira_400Regular',
  medium: 'Saira_500Medium',
  semibold: 'Saira_600SemiBold',
  bold: 'Saira_700Bold',
};

/** Saira's ascent plus descent, as a multiple of the font size. */
export const NATURAL_LINE_HEIGHT = 1.574;

/** iOS trims a line that is shorter than the natural height from the top alone, which lifts the text. */
function createLargeTextStyle(fontSize, lineHeight) {
  const translateY = (fontSize * NATURAL_LINE_HEIGHT - lineHeight) / 2;
  const correction = Platform.OS === 'ios' && { transform: [{ translateY }] };
  return { fontFamily: fontFamilies.bold, fontSize, lineHeight, ...correction };
}

// Line heights leave room for macrons, which Android clips in a tighter line box.
export const typography = {
  display: createLargeTextStyle(54, 66),
  amount: createLargeTextStyle(42, 52),
  title: createLargeTextStyle(24, 32),
  heading: createLargeTextStyle(20, 28),
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};
