// Invariants: `drafts` is never empty, and only the active draft can be blank.

import { createDraft, isDraftBlank, pickNumber } from '../utils/lineDrafts';

export function createLineEditorState({ lines = [], withBonus = false }) {
  const drafts = lines.length > 0 ? lines.map(createDraft) : [createDraft()];
  return { drafts, activeIndex: 0, withBonus };
}

function updateActiveDraft(state, changes) {
  const drafts = state.drafts.map((draft, index) =>
    index === state.activeIndex ? { ...draft, ...changes } : draft,
  );
  return { ...state, drafts };
}

/** Makes `activeDraft` active among `drafts` and drops the other blank ones. */
function activateDraft(state, drafts, activeDraft) {
  const keptDrafts = drafts.filter((draft) => draft === activeDraft || !isDraftBlank(draft));
  return { ...state, drafts: keptDrafts, activeIndex: keptDrafts.indexOf(activeDraft) };
}

function appendDrafts(state, newDrafts, { maxLineCount }) {
  const drafts = [...state.drafts.filter((draft) => !isDraftBlank(draft)), ...newDrafts].slice(
    0,
    maxLineCount,
  );
  return { ...state, drafts, activeIndex: drafts.length - 1 };
}

function removeActiveDraft(state) {
  const drafts = state.drafts.filter((_, index) => index !== state.activeIndex);
  if (drafts.length === 0) return { ...state, drafts: [createDraft()] };
  return { ...state, drafts, activeIndex: Math.min(state.activeIndex, drafts.length - 1) };
}

/** Matches `sources` by identity, so a draft that was edited during the request keeps its edit. */
function completeDrafts(state, sources, lines) {
  const drafts = state.drafts.map((draft) => {
    const index = sources.indexOf(draft);
    return index === -1 ? draft : createDraft(lines[index]);
  });
  return { ...state, drafts };
}

export function reduceLineEditor(state, action) {
  const activeDraft = state.drafts[state.activeIndex];

  switch (action.type) {
    case 'pickNumber':
      return updateActiveDraft(state, {
        numbers: pickNumber(activeDraft.numbers, action.number, action.rules),
      });
    case 'removeLastNumber':
      return updateActiveDraft(state, { numbers: activeDraft.numbers.slice(0, -1) });
    case 'pickBonus':
      return updateActiveDraft(state, {
        bonus: activeDraft.bonus === action.number ? null : action.number,
      });
    case 'selectLine':
      return activateDraft(state, state.drafts, state.drafts[action.index]);
    case 'addLine':
      return appendDrafts(state, [createDraft()], action.rules);
    case 'appendLines':
      return appendDrafts(state, action.lines.map(createDraft), action.rules);
    case 'removeLine':
      return removeActiveDraft(state);
    case 'completeDrafts':
      return completeDrafts(state, action.sources, action.lines);
    case 'setWithBonus':
      return { ...state, withBonus: action.withBonus };
    case 'replaceLines':
      return createLineEditorState(action);
    default:
      throw new Error(`Unknown line editor action type: ${action.type}`);
  }
}
