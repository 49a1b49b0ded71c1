import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import Avatar from './Avatar.js';
import Card from './Card.js';
import Icon from './Icon.js';
import IconDisc from './IconDisc.js';
import Stack from './Stack.js';
import Text from './Text.js';
import Touch from './Touch.js';

/**
 * A list row. It starts with `leading`, or with an `icon` or the `avatar` of a name, which give way
 * to large text. `overline` goes over the title and `children` under the subtitle. `trailing` is
 * pressed with the row, and `actions` are buttons of their own.
 */
export default function Row({
  icon,
  tone,
  leading,
  avatar,
  overline,
  title,
  subtitle,
  trailing,
  actions,
  isSelected,
  style,
  children,
  ...props
}) {
  const isCramped = useIsCramped();
  const Main = props.onPress ? Touch : View;
  return (
    <Card tint={isSelected && 'accent'} split style={style}>
      <Main {...props} style={[styles.main, actions && styles.beforeActions]}>
        {icon && !isCramped && <IconDisc icon={icon} tone={tone} />}
        {avatar !== undefined && !isCramped && <Avatar name={avatar} />}
        {leading}
        <Stack grow gap="none">
          {overline}
          <Text bold numberOfLines={isCramped ? 4 : 2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="small"
              tone={props.disabled ? 'text' : 'muted'}
              numberOfLines={isCramped ? 6 : 3}
            >
              {subtitle}
            </Text>
          )}
          {children}
        </Stack>
        {trailing}
        {props.onPress && !actions && <Icon icon={ChevronRight} tone="muted" />}
      </Main>
      {actions && <View style={styles.actions}>{actions}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    padding: SPACE.gap,
    paddingLeft: 14,
  },
  beforeActions: { paddingRight: SPACE.xs },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
});
