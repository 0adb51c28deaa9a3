import { Dimensions } from 'react-native';

const STORAGE_KEY = 'fantail.dev.fontScale';

/** Makes `useWindowDimensions` report the stored font scale. A browser always reports 1. */
export function applyStoredFontScale() {
  const fontScale = Number(localStorage.getItem(STORAGE_KEY) ?? 1);
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
