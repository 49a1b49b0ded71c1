import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE, RADIUS, SIZE } from '../../constants/tokens.js';
import Field from './Field.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

/** A field that filters as it is typed in, with a button to clear it. */
export default function SearchField({ label, value, onChange, style, ...props }) {
  return (
    <View style={[styles.frame, style]}>
      <Field
        hideLabel
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        inputStyle={[styles.input, Boolean(value) && styles.clearable]}
        {...props}
      />
      <View style={styles.glass}>
        <Icon icon={Search} tone="muted" size={18} />
      </View>
      {Boolean(value) && (
        <IconButton
          bare
          icon={X}
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { borderRadius: RADIUS.xl, paddingLeft: SIZE.target },
  clearable: { paddingRight: SIZE.target },
  glass: { position: 'absolute', left: 16, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
