import { isVisible } from '@wingcall/rules/chat/messages.js';
import { ROLE_NAMES } from '@wingcall/rules/roles.js';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import { fade, SIZE, SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useRow, useViewer } from '../../hooks/useProduction.js';
import { gistOf } from '../../utils/chat/chatWording.js';
import { dotted, memberName, toneOfName } from '../../utils/wording.js';
import { Avatar, IconButton, Stack, Text } from '../kit/index.js';
import Bubble from './Bubble.js';
import DeliveryStatus from './DeliveryStatus.js';
import Reactions from './Reactions.js';
import WithdrawnMessage from './WithdrawnMessage.js';

const AVATAR = 34;
const WIDEST = 560;
/** Nobody thinks to press and hold with a mouse. */
const HAS_OPTIONS_BUTTON = Platform.OS === 'web';

function SpokenMessage({ message, startsRun, endsRun, times, canReact, onOpen, ...bubbleProps }) {
  const styles = useStyles();
  const author = useRow('members', message.authorId);
  const isOwn = useViewer().userId === message.authorId;
  const name = memberName(author);
  const hasAvatar = !useIsCramped() && !isOwn;
  const aside = isOwn ? styles.ownAside : hasAvatar && styles.aside;

  return (
    <>
      {startsRun && !isOwn && (
        <Stack row gap="none" style={[aside, styles.byline]}>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.shrink}>
            <Text variant="caption" bold tone={toneOfName(name)}>
              {name}
            </Text>
            {author && ` · ${author.title || ROLE_NAMES[author.role]}`}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            style={styles.whole}
          >{` · ${times.time(message.createdAt)}`}</Text>
        </Stack>
      )}
      <View style={[styles.line, isOwn && styles.ownLine]}>
        {hasAvatar && (
          <View style={styles.avatar}>{endsRun && <Avatar name={name} size={AVATAR} />}</View>
        )}
        <Bubble message={message} isOwn={isOwn} onOpen={onOpen} {...bubbleProps} />
        <View style={styles.options}>
          {HAS_OPTIONS_BUTTON && (
            <IconButton
              bare
              icon={Ellipsis}
              label={`Options for “${gistOf(message)}”`}
              onPress={() => onOpen('menu', message)}
            />
          )}
        </View>
      </View>
      {message.reactions.length > 0 && (
        <Reactions message={message} canReact={canReact} onOpen={onOpen} style={aside} />
      )}
      {isOwn && endsRun && <DeliveryStatus message={message} times={times} />}
    </>
  );
}

/** One message with the dividers above it. */
export default memo(function MessageRow({ startsDay, isFirstUnread, ...props }) {
  const styles = useStyles();
  const { message, startsRun, times } = props;

  return (
    <View style={startsRun ? styles.runStart : styles.inRun}>
      {startsDay && (
        <Text
          role="heading"
          aria-level={3}
          variant="label"
          tone="muted"
          centred
          style={styles.divider}
        >
          {dotted(times.day(message.createdAt), times.zoneAt(message.createdAt))}
        </Text>
      )}
      {isFirstUnread && (
        <Stack row style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="label" tone="title">
            New messages
          </Text>
          <View style={styles.rule} />
        </Stack>
      )}
      {isVisible(message) ? (
        <SpokenMessage {...props} />
      ) : (
        <WithdrawnMessage state={message.state} />
      )}
    </View>
  );
});

const useStyles = createStyles((palette) => ({
  runStart: { paddingTop: SPACE.gap },
  inRun: { paddingTop: 3 },
  divider: { paddingBottom: SPACE.gap },
  rule: { flex: 1, height: 1, backgroundColor: fade(palette.title, 0.4) },
  byline: { paddingBottom: SPACE.xs, paddingLeft: SPACE.xs },
  shrink: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  aside: { marginLeft: AVATAR + SPACE.sm },
  ownAside: { justifyContent: 'flex-end' },
  line: { flexDirection: 'row', alignItems: 'flex-end', width: '100%', maxWidth: WIDEST },
  ownLine: { flexDirection: 'row-reverse', alignSelf: 'flex-end' },
  avatar: { width: AVATAR + SPACE.sm },
  options: { width: SIZE.target, alignSelf: 'center', opacity: 0.7 },
}));
