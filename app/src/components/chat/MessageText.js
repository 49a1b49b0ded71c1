import { textParts } from '@wingcall/rules/chat/textParts.js';
import { Platform, StyleSheet } from 'react-native';
import { useTable } from '../../hooks/useProduction.js';
import { useFeedback, useServices } from '../../hooks/useStore.js';
import { Text } from '../kit/index.js';

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' };

/** A message's words, with its web links and mentions picked out. */
export default function MessageText({ message, isOwn, onHoldLink, ...props }) {
  const members = useTable('members');
  const { links } = useServices();
  const { fail } = useFeedback();
  const mentioned = message.mentionIds.flatMap((id) => members.get(id) ?? []);
  const standsOut = isOwn ? 'onAction' : 'accent';

  const linkTo = (url) =>
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: NEW_TAB }
      : {
          role: 'link',
          onPress: () => links.openOutside(url).catch(fail),
          onLongPress: onHoldLink,
        };

  function renderPart({ text, url, userId }, index) {
    if (!url && !userId) return text;
    const look = url ? { ...linkTo(url), style: styles.link } : { bold: true };
    return (
      <Text key={index} tone={standsOut} {...look}>
        {text}
      </Text>
    );
  }

  return (
    <Text tone={isOwn ? 'onAction' : 'text'} {...props}>
      {textParts(message.text, mentioned).map(renderPart)}
      {message.editedAt && (
        <Text variant="caption" tone="soft">
          {'  (edited)'}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
