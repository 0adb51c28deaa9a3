import { useState } from 'react';

import { useQuickPick } from '../../hooks/useQuickPick';
import { MAX_LINE_COUNT } from '../../utils/lineDrafts';
import { ListCard, ListRow } from '../ui';
import LineActions from './LineActions';
import LinePicker from './LinePicker';
import LineTabs from './LineTabs';
import QuickPickError from './QuickPickError';
import QuickPickSheet from './QuickPickSheet';
import SpotsRow from './SpotsRow';
import UnfinishedLinesNotice from './UnfinishedLinesNotice';

/**
 * The inline form of the editor; `editor.rules` must be loaded. `action` holds the props of a Button
 * beside Quick pick, and `children` are rows for the options card.
 */
export default function LineEditor({ editor, action, children }) {
  const quickPick = useQuickPick(editor);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <LineTabs editor={editor} />
      <LineActions editor={editor} quickPick={quickPick} action={action} />
      {!isSheetVisible && <QuickPickError quickPick={quickPick} />}
      {quickPick.hasSpots && (
        <ListCard>
          <SpotsRow rules={editor.rules} quickPick={quickPick} />
        </ListCard>
      )}
      <LinePicker editor={editor} />
      <UnfinishedLinesNotice
        editor={editor}
        quickPick={quickPick}
        ignoredDraft={editor.activeDraft}
      />
      <ListCard>
        {children}
        {editor.startedLineCount < MAX_LINE_COUNT && (
          <ListRow
            title="Quick pick several lines"
            subtitle={`Up to ${MAX_LINE_COUNT} on a ticket`}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListCard>
      <QuickPickSheet
        visible={isSheetVisible}
        editor={editor}
        quickPick={quickPick}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
