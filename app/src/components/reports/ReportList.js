import { searchReports } from '@wingcall/rules/reports/search.js';
import { reportTitle } from '@wingcall/rules/reports/templates.js';
import dayjs from 'dayjs';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useTable } from '../../hooks/useProduction.js';
import { EmptyState, List, Row, SearchField } from '../kit/index.js';
import ReportChip from './ReportChip.js';
import { TEMPLATE_LOOKS } from './templateLooks.js';

/** Reports, with a search through everything in them that the viewer may read. */
export default function ReportList({ reports, selectedId, onOpen }) {
  const sections = useTable('report-sections');
  const incidents = useTable('incidents');
  const [query, setQuery] = useState('');
  const wanted = useDeferredValue(query);
  const shown = useMemo(
    () => searchReports(reports, wanted, [...sections.values(), ...incidents.values()]),
    [reports, wanted, sections, incidents]
  );

  return (
    <>
      <SearchField label="Search reports" value={query} onChange={setQuery} style={styles.search} />
      <List
        data={shown}
        renderItem={({ item }) => (
          <Row
            {...TEMPLATE_LOOKS[item.template]}
            title={reportTitle(item)}
            subtitle={dayjs(item.date).format('ddd D MMM YYYY')}
            isSelected={item.id === selectedId}
            onPress={() => onOpen(item)}
          >
            <ReportChip report={item} />
          </Row>
        )}
        empty={<EmptyState icon={SearchX} title="No report matches" message="Try fewer words." />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.md, marginTop: SPACE.gap, marginBottom: SPACE.xs },
});
