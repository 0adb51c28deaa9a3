export { default as Ball } from './Ball';
export { default as CloseTime } from './CloseTime';
export { default as GameLabel } from './GameLabel';
export { default as LineList } from './LineList';
export { default as LineRow } from './LineRow';
export { default as OfficialNumbers } from './OfficialNumbers';
