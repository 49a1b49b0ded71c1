import { paragraphsOf, parseRichText } from '@wingcall/rules/reports/richText.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { Stack, Text } from '../kit/index.js';

const INDENT = 22;

/** Markdown with its bold, italics and lists. */
export default function RichText({ text, selectable }) {
  const paragraphs = useMemo(() => paragraphsOf(parseRichText(text)), [text]);

  return (
    <Stack gap="xs">
      {paragraphs.map(({ depth, marker, spans }, index) => (
        <View
          key={index}
          style={[styles.line, { paddingLeft: (marker ? depth - 1 : depth) * INDENT }]}
        >
          {Boolean(marker) && (
            <Text tone="muted" style={styles.marker}>
              {marker}
            </Text>
          )}
          <Text grow selectable={selectable}>
            {spans.map((span, place) => (
              <Text key={place} bold={span.bold} style={span.italic && styles.italic}>
                {span.text}
              </Text>
            ))}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  marker: { minWidth: INDENT, paddingRight: SPACE.xs },
  italic: { fontStyle: 'italic' },
});
