import { useState } from 'react';
import CallDetail from '../../components/callTimes/CallDetail.js';
import CallSheet from '../../components/callTimes/CallSheet.js';
import DetailScreen from '../../components/company/DetailScreen.js';

/** One call on a screen of its own, which is where pushes and mail lead. */
export default function CallScreen({ route, navigation }) {
  const [form, setForm] = useState(null);
  return (
    <>
      <DetailScreen kind="call-times" id={route.params.callId} noun="call">
        {(call, goBack) => <CallDetail call={call} onForm={setForm} onDeleted={goBack} />}
      </DetailScreen>
      {form && (
        <CallSheet
          {...form}
          onReplaced={({ id }) => navigation.setParams({ callId: id })}
          onClose={() => setForm(null)}
        />
      )}
    </>
  );
}
