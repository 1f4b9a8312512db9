import { useSelector } from 'react-redux';
import { Notice } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectSignedOutBecause } from '../../store/account/selectors.js';

/** Says why the app is back at Welcome, unless the athlete simply signed out. */
export function SignedOutNotice() {
  const t = useTranslate();
  const reason = useSelector(selectSignedOutBecause);
  return reason ? <Notice message={t(`account.signedOut.${reason}`)} /> : null;
}
