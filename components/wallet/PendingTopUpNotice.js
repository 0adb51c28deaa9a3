import { formatCents } from '../../utils/money';
import { Notice } from '../ui';

export default function PendingTopUpNotice({ wallet }) {
  if (wallet.pendingTopUpCents === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      title={`${formatCents(wallet.pendingTopUpCents)} top-up pending`}
      message="We’re waiting to hear from your bank. You don’t need to pay again."
    />
  );
}
