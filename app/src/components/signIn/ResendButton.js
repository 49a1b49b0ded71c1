import { secondsUntil } from '@wingcall/rules/time.js';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../constants/tokens.js';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { Button, Text } from '../kit/index.js';

/** Counts down to when another code may be asked for. */
export default function ResendButton({ resendAt = 0, onResend }) {
  const waitSec = secondsUntil(resendAt, useNow(1000, resendAt));
  const [resend, isResending] = useAction(onResend);
  if (waitSec > 0)
    return (
      <View style={styles.waiting}>
        <Text tone="muted" centred>{`Resend in ${waitSec} s`}</Text>
      </View>
    );
  return <Button compact kind="quiet" title="Resend" isBusy={isResending} onPress={resend} />;
}

const styles = StyleSheet.create({ waiting: { minHeight: SIZE.target, justifyContent: 'center' } });
