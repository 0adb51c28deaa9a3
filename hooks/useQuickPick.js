import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { announceMessage } from '../utils/accessibility';
import { playHaptic } from '../utils/haptics';
import {
  convertDraftToLine,
  createDraft,
  isDraftComplete,
  isDraftUnfinished,
} from '../utils/lineDrafts';
import { formatCount } from '../utils/text';
import { useServices } from './useServices';

/** Fills the lines of `editor` with random numbers from the server. Its `rules` must be loaded. */
export function useQuickPick({ game, rules, drafts, activeDraft, withBonus, dispatch }) {
  const { api } = useServices();
  const [pickCount, setPickCount] = useState(rules.pickCount);
  const hasSpots = rules.minPickCount < rules.pickCount;

  const mutation = useMutation({
    mutationFn: (partialDrafts) =>
      api.POST('/games/{code}/quick-pick', {
        params: { path: { code: game } },
        body: {
          lines: partialDrafts.map((draft) => convertDraftToLine(draft, withBonus)),
          withBonus,
          spots: hasSpots ? pickCount : undefined,
        },
      }),
    onSuccess: ({ lines }) => {
      playHaptic('impact');
      announceMessage(
        `Picked ${lines.length === 1 ? lines[0].numbers.join(', ') : formatCount(lines.length, 'line')}`,
      );
    },
  });

  const isActiveLineFull =
    activeDraft.numbers.length >= pickCount && isDraftComplete(activeDraft, rules, withBonus);
  const unfinishedDrafts = drafts.filter((draft) => isDraftUnfinished(draft, rules, withBonus));

  function replaceDrafts(sources, partialDrafts) {
    mutation.mutate(partialDrafts, {
      onSuccess: ({ lines }) => dispatch({ type: 'completeDrafts', sources, lines }),
    });
  }

  function addLines(lineCount, onAdded) {
    mutation.mutate(
      Array.from({ length: lineCount }, () => createDraft()),
      {
        onSuccess: ({ lines }) => {
          dispatch({ type: 'appendLines', lines, rules });
          onAdded();
        },
      },
    );
  }

  return {
    hasSpots,
    pickCount,
    setPickCount,
    isActiveLineFull,
    unfinishedDrafts,
    isPending: mutation.isPending,
    error: mutation.error,
    fillActiveLine: () =>
      replaceDrafts([activeDraft], [isActiveLineFull ? createDraft() : activeDraft]),
    fillUnfinishedLines: () => replaceDrafts(unfinishedDrafts, unfinishedDrafts),
    addLines,
  };
}
