import { formatCents, formatCentsCompact } from '../../utils/money';
import { hasRemainder } from '../../utils/paymentRules';
import { emailSupport } from '../accounts/contactLinks';
import { Notice } from '../ui';

/** The operator answers the email with `flask withdrawals request-remainder`. */
export default function RemainderNotice({ wallet }) {
  if (!hasRemainder(wallet)) return null;
  return (
    <Notice
      icon="cash-multiple"
      title={`The smallest withdrawal is ${formatCentsCompact(wallet.minWithdrawalCents)}`}
      message={`If you’re leaving or taking a break, email us from your account’s address and we’ll pay your ${formatCents(wallet.availableCents)} to your verified bank account.`}
      action={{ label: 'Email us', onPress: () => emailSupport('Paying out my balance') }}
    />
  );
}
