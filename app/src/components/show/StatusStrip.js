import Pause from 'lucide-react-native/icons/pause';
import { useStore } from '../../hooks/useStore.js';
import { Banner } from '../kit/index.js';
import Toast from '../kit/Toast.js';
import CompanyCallNotice from './CompanyCallNotice.js';
import TimeSince from './TimeSince.js';

/** Everything that would elsewhere float over the screen, in a strip that covers nothing. */
export default function StatusStrip({ hold, holdAction, children }) {
  const toast = useStore('feedback', (state) => state.toast);
  return (
    <>
      {children}
      {hold && (
        <Banner
          icon={Pause}
          title={
            <>
              Holding <TimeSince moment={Date.parse(hold.at)} />
            </>
          }
          message={hold.reason}
          action={holdAction}
        />
      )}
      <CompanyCallNotice />
      {toast && <Toast toast={toast} />}
    </>
  );
}
