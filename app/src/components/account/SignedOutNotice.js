import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSignedOutBecause } from '../../store/account/selectors.js';
import { Notice } from '../ui/index.js';

/** Says why the app is back at Welcome, unless the athlete simply signed out. */
export function SignedOutNotice() {
  const { t } = useTranslation();
  const reason = useSelector(selectSignedOutBecause);
  return reason ? <Notice message={t(`account.signedOut.${reason}`)} /> : null;
}
