import { markTitle } from '@wingcall/rules/book/marks.js';
import { excerptOf, MOST_RESULTS, searchBook } from '@wingcall/rules/book/search.js';
import { quoted } from '@wingcall/rules/book/trigger.js';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_ICONS } from '../../constants/cardIcons.js';
import { SPACE } from '../../constants/tokens.js';
import { useMarginRunsheet } from '../../hooks/book/useBookSettings.js';
import { useMarksFrom } from '../../hooks/book/useMarks.js';
import { useAnchors } from '../../hooks/scripts/useAnchors.js';
import { useDepartments, useRows, useTable } from '../../hooks/useProduction.js';
import { KIND_LOOKS, markTone } from '../../utils/book/markLook.js';
import { dotted } from '../../utils/wording.js';
import { Card, EmptyState, List, Row, SearchField, Sheet, Text } from '../kit/index.js';

function FoundWords({ found, onPress }) {
  const { before, words, after } = excerptOf(found);
  return (
    <Card onPress={() => onPress(found)}>
      <Text variant="label" tone="muted" numberOfLines={1}>
        {found.page.scene}
      </Text>
      <Text variant="script" tone="soft" numberOfLines={4}>
        {before}
        <Text variant="script" bold tone="title">
          {words}
        </Text>
        {after}
      </Text>
    </Card>
  );
}

/** Searches the whole Book on the device: cue numbers, marks, scene titles and words. */
export default function SearchSheet({
  query,
  onQueryChange,
  onGo,
  onFoundWords,
  onFoundLoose,
  onClose,
}) {
  const pages = useRows('pages');
  const pageById = useTable('pages');
  const anchors = useAnchors();
  const departments = useDepartments();
  const marksFrom = useMarksFrom(useMarginRunsheet()[0]);
  const marks = useMemo(() => marksFrom([...anchors.values()]), [marksFrom, anchors]);
  const asked = useDeferredValue(query);

  const results = useMemo(() => {
    const found = searchBook(asked, { pages, marks, departments });
    return [
      ...found.marks.map((mark) => ({ id: mark.id, mark })),
      ...found.scenes.map((scene) => ({ id: scene.id, scene })),
      ...found.lines.map((line) => ({ id: `${line.page.id}:${line.startOffset}`, line })),
    ];
  }, [asked, pages, marks, departments]);
  const isCutShort = results.filter(({ line }) => line).length === MOST_RESULTS;

  function renderResult({ item: { mark, scene, line } }) {
    if (line) return <FoundWords found={line} onPress={onFoundWords} />;
    if (scene)
      return <Row icon={BookOpen} title={scene.scene} onPress={() => onGo({ pageId: scene.id })} />;
    const where = mark.detached ? 'Needs placing' : pageById.get(mark.pageId)?.scene;
    return (
      <Row
        icon={CARD_ICONS[mark.cards[0]?.type] ?? KIND_LOOKS[mark.kind].icon}
        tone={markTone(mark)}
        title={dotted(
          markTitle(mark, departments),
          mark.body || (mark.cards.length > 0 && mark.beat.title)
        )}
        subtitle={dotted(where, quoted(mark))}
        onPress={() => (mark.detached ? onFoundLoose([mark]) : onGo({ anchorId: mark.id }))}
      />
    );
  }

  return (
    <Sheet tall title="Search the Book" onClose={onClose}>
      <SearchField
        autoFocus
        label="Words or a cue number"
        maxLength={200}
        value={query}
        onChange={onQueryChange}
        style={styles.field}
      />
      <List
        key={asked}
        data={results}
        getItemType={(item) => (item.line ? 'words' : 'row')}
        renderItem={renderResult}
        ListFooterComponent={
          isCutShort ? (
            <Text variant="small" tone="muted" centred style={styles.field}>
              These are the first {MOST_RESULTS}. Type more of the line to narrow them.
            </Text>
          ) : null
        }
        empty={
          asked.trim() ? (
            <EmptyState
              icon={SearchX}
              title="Nothing found"
              message="Try fewer words. A cue is found once it is linked to a line."
            />
          ) : (
            <EmptyState
              icon={Search}
              title="Find your place"
              message="Type part of a line, a cue such as LX 47, or words from a note."
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: SPACE.md, marginTop: SPACE.sm } });
