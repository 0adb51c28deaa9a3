import { useReducer, useState } from 'react';

import { createLineEditorState, reduceLineEditor } from '../state/lineEditorReducer';
import {
  convertDraftToLine,
  findUnfinishedIndex,
  isDraftBlank,
  isDraftComplete,
  validateDrafts,
} from '../utils/lineDrafts';
import { useGame } from './useGames';

function serializeState({ drafts, withBonus }) {
  const lines = drafts
    .filter((draft) => !isDraftBlank(draft))
    .map((draft) => convertDraftToLine(draft, withBonus));
  return JSON.stringify({ lines, withBonus });
}

/**
 * The state behind LineEditor and LineListEditor. `lines` and `withBonus` are initial values.
 * The returned `lines` holds only the complete lines, and is empty until the game's rules load.
 */
export function useLineEditor({ game, lines, withBonus }) {
  const rulesQuery = useGame(game);
  const { data: bonusRules } = useGame('bonus');
  const [state, dispatch] = useReducer(
    reduceLineEditor,
    { lines, withBonus: game === 'main' && Boolean(withBonus) },
    createLineEditorState,
  );
  const [initialSnapshot] = useState(() => serializeState(state));

  const rules = rulesQuery.data;
  const startedLineCount = state.drafts.filter((draft) => !isDraftBlank(draft)).length;
  const completeDrafts = rules
    ? state.drafts.filter((draft) => isDraftComplete(draft, rules, state.withBonus))
    : [];
  const validationMessage = rules
    ? validateDrafts(state.drafts, rules, state.withBonus)
    : 'This game hasn’t loaded yet.';

  function selectUnfinishedLine() {
    const index = findUnfinishedIndex(state.drafts, rules, state.withBonus);
    if (index !== -1) dispatch({ type: 'selectLine', index });
  }

  return {
    ...state,
    game,
    rules,
    bonusRules,
    rulesQuery,
    dispatch,
    activeDraft: state.drafts[state.activeIndex],
    lines: completeDrafts.map((draft) => convertDraftToLine(draft, state.withBonus)),
    startedLineCount,
    remainingLineCount: rules ? rules.maxLineCount - startedLineCount : 0,
    // A line that lacks only its Bonus Ball is priced, so that the add-on's cost shows at once.
    pricedLineCount: state.drafts.filter((draft) => rules && isDraftComplete(draft, rules, false))
      .length,
    validationMessage,
    isValid: validationMessage === null,
    isDirty: serializeState(state) !== initialSnapshot,
    selectUnfinishedLine,
    setWithBonus: (nextWithBonus) => dispatch({ type: 'setWithBonus', withBonus: nextWithBonus }),
    addLine: () => dispatch({ type: 'addLine', rules }),
    appendLines: (addedLines) => dispatch({ type: 'appendLines', lines: addedLines, rules }),
    replaceLines: (nextLines, nextWithBonus) =>
      dispatch({ type: 'replaceLines', lines: nextLines, withBonus: nextWithBonus }),
  };
}
