import LegalDocument from '../../components/accounts/LegalDocument';
import { TERMS } from '../../constants/legal/terms';

export default function TermsScreen() {
  return <LegalDocument document={TERMS} />;
}
