import { use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { MayFocusContext, RevealFieldContext } from '../../contexts/OverlayContext.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import Labelled from './Labelled.js';
import { useInputStyles } from './useInputStyles.js';

/** A labelled text input. `onChange` gets the text, and Enter calls `onSubmit`. */
export default function Field({
  ref,
  label,
  hideLabel,
  isCode,
  hint,
  error,
  onChange,
  onSubmit,
  onBlur,
  onFocus,
  style,
  inputStyle,
  ...props
}) {
  const styles = useInputStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef(null);
  const autoFocus = use(MayFocusContext) && props.autoFocus;
  const reveal = use(RevealFieldContext);

  useImperativeHandle(ref, () => input.current);
  // In a browser, a menu that closes as a sheet opens takes the focus back from `autoFocus`.
  useEffect(() => {
    if (autoFocus) input.current.focus();
  }, [autoFocus]);
  useEffect(() => {
    if (error && input.current.isFocused()) reveal?.();
  }, [error, reveal]);

  // React Native for Web submits a multiline field only if it also blurs.
  const submitting = onSubmit && {
    onSubmitEditing: () => onSubmit(),
    submitBehavior: 'submit',
    blurOnSubmit: Boolean(props.multiline),
  };

  function handleFocusChange(focused) {
    setIsFocused(focused);
    (focused ? onFocus : onBlur)?.();
  }

  return (
    <Labelled label={!hideLabel && label} hint={hint} error={error} style={style}>
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        onChangeText={onChange}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        maxFontSizeMultiplier={isCode ? 1.3 : undefined}
        {...submitting}
        {...props}
        autoFocus={autoFocus}
        style={[
          styles.box,
          styles.text,
          props.multiline && styles.multiline,
          isCode && styles.code,
          isFocused && styles.focused,
          error && styles.invalid,
          inputStyle,
        ]}
      />
    </Labelled>
  );
}
