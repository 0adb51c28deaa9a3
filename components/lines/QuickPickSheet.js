import { useState } from 'react';

import { formatCents } from '../../utils/money';
import { calculateTicketCost } from '../../utils/ticketCost';
import { formatCount } from '../../utils/text';
import { BottomSheet, Button, ListCard, ListRow, Stepper, Text } from '../ui';
import QuickPickError from './QuickPickError';
import SpotsRow from './SpotsRow';

const DEFAULT_LINE_COUNT = 4;

/** Adds several quick-picked lines at once. */
export default function QuickPickSheet({ visible, editor, quickPick, onClose }) {
  const { rules, bonusRules, withBonus, remainingLineCount } = editor;
  const [chosenCount, setChosenCount] = useState(DEFAULT_LINE_COUNT);
  const lineCount = Math.min(chosenCount, remainingLineCount);
  const costCents = calculateTicketCost({ rules, bonusRules, withBonus, lineCount });

  return (
    <BottomSheet
      visible={visible}
      title="Quick pick several lines"
      onClose={onClose}
      footer={
        <Button
          icon="shuffle-variant"
          label={`Add ${formatCount(lineCount, 'line')}`}
          busy={quickPick.isPending}
          onPress={() => quickPick.addLines(lineCount, onClose)}
        />
      }
    >
      <Text color="muted">
        We pick the numbers at random. You can change any of them afterwards.
      </Text>
      <ListCard>
        <ListRow
          title="Lines"
          subtitle={`${formatCents(costCents)} a draw`}
          right={
            <Stepper
              label="lines"
              value={lineCount}
              max={remainingLineCount}
              onChange={setChosenCount}
            />
          }
        />
        {quickPick.hasSpots && <SpotsRow rules={rules} quickPick={quickPick} />}
      </ListCard>
      <QuickPickError quickPick={quickPick} />
    </BottomSheet>
  );
}
