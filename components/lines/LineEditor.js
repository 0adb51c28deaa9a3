import { useState } from 'react';

import { useQuickPick } from '../../hooks/useQuickPick';
import { ListCard } from '../ui';
import LineActions from './LineActions';
import LinePicker from './LinePicker';
import LineTabs from './LineTabs';
import QuickPickError from './QuickPickError';
import QuickPickSheet from './QuickPickSheet';
import SpotsRow from './SpotsRow';
import UnfinishedLinesNotice from './UnfinishedLinesNotice';

/**
 * The inline form of the editor; `editor.rules` must be loaded. `action` holds the props of a Button
 * beside Quick pick.
 */
export default function LineEditor({ editor, action }) {
  const quickPick = useQuickPick(editor);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <LineTabs editor={editor} onAddSeveral={() => setIsSheetVisible(true)} />
      <LineActions editor={editor} quickPick={quickPick} action={action} />
      {!isSheetVisible && <QuickPickError quickPick={quickPick} />}
      {quickPick.hasSpots && (
        <ListCard>
          <SpotsRow rules={editor.rules} quickPick={quickPick} />
        </ListCard>
      )}
      <LinePicker editor={editor} hasBonusSwitch={editor.game === 'main'} />
      <UnfinishedLinesNotice
        editor={editor}
        quickPick={quickPick}
        ignoredDraft={editor.activeDraft}
      />

      <QuickPickSheet
        visible={isSheetVisible}
        editor={editor}
        quickPick={quickPick}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
