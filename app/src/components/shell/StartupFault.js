import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../constants/tokens.js';
import { EmptyState } from '../kit/index.js';

/** Shown in place of the app when its server address is missing or unsafe. */
export default function StartupFault({ message }) {
  return (
    <View style={styles.ground}>
      <EmptyState
        icon={ShieldAlert}
        tone="danger"
        title="Wingcall cannot start"
        message={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: PALETTES.house.ground } });
