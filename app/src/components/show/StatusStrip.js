import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { useCompanyCall } from '../../hooks/show/useCompanyCall.js';
import { DESK_TRIM_SCALE } from '../../hooks/show/useDeskText.js';
import { useStore } from '../../hooks/useStore.js';
import Toast from '../kit/Toast.js';
import CompanyCallNotice from './CompanyCallNotice.js';
import DeskNotice from './DeskNotice.js';
import Pane from './Pane.js';
import TimeSince from './TimeSince.js';

/**
 * Everything that would elsewhere float over the screen, in a strip that covers nothing. Its
 * children are about the link, and never give way. The rest keeps one line, except on a desk that
 * `isCalling`, where the next beat's numbers matter more.
 */
export default function StatusStrip({ hold, holdAction, isCalling, children }) {
  const toast = useStore('feedback', (state) => state.toast);
  const [companyCall] = useCompanyCall();
  return (
    <>
      {children}
      {(toast || hold || companyCall) && (
        <Pane kind="notices" topic={toast} style={!isCalling && styles.oneLine}>
          {toast && (
            <LargestScaleContext value={DESK_TRIM_SCALE}>
              <Toast toast={toast} />
            </LargestScaleContext>
          )}
          {hold && (
            <DeskNotice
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
        </Pane>
      )}
    </>
  );
}

const styles = StyleSheet.create({ oneLine: { minHeight: SIZE.target } });
