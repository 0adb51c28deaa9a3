export { default as BonusSwitchRow } from './BonusSwitchRow';
export { default as LineEditor } from './LineEditor';
export { default as LineListEditor } from './LineListEditor';
