import LegalDocument from '../../components/accounts/LegalDocument';
import { PRIVACY_POLICY } from '../../constants/legal/privacy';

export default function PrivacyScreen() {
  return <LegalDocument document={PRIVACY_POLICY} />;
}
