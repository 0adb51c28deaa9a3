export const fontFamilies = {
  regular: 'Saira_400Regular',
  medium: 'Saira_500Medium',
  semibold: 'Saira_600SemiBold',
  bold: 'Saira_700Bold',
};

// Line heights leave room for macrons, which Android clips in a tighter line box.
export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 54, lineHeight: 66 },
  amount: { fontFamily: fontFamilies.bold, fontSize: 42, lineHeight: 52 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28 },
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
