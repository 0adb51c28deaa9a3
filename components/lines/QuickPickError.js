import { getErrorMessage } from '../../services/api/errorMessages';
import { Notice } from '../ui';

export default function QuickPickError({ quickPick }) {
  if (!quickPick.error) return null;
  return (
    <Notice
      tone="error"
      title="Quick pick didn’t work"
      message={getErrorMessage(quickPick.error)}
    />
  );
}
