import Funnel from 'lucide-react-native/icons/funnel';
import Printer from 'lucide-react-native/icons/printer';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { useLayout } from '../../hooks/useLayout.js';
import { IconButton, Stack, Text } from '../kit/index.js';
import CueFilterPicker from './CueFilterPicker.js';

/** A cue sheet's filters and buttons: under its children on a phone, beside them on a wide screen. */
export default function CueSheetBar({
  filter,
  departmentOptions,
  typeOptions,
  summary,
  onAsk,
  onShowLive,
  onExport,
  children,
}) {
  const { isWide, isShort } = useLayout();
  const [wantsTypes, setWantsTypes] = useState(false);
  const isRoomy = isWide && !isShort;
  const hasTypes = typeOptions.length > 1;
  const showsTypes = hasTypes && (isRoomy || wantsTypes || Boolean(filter.type));
  const picker = { asFilter: true, filter, onAsk };

  function handleToggleTypes() {
    setWantsTypes(!showsTypes);
    if (showsTypes) onAsk({ type: undefined });
  }

  return (
    <View style={isWide && styles.sideBySide}>
      <View style={isWide && styles.views}>{children}</View>
      {departmentOptions.length > 0 && (
        <Stack grow={isWide} style={[styles.filters, isWide && styles.beside]}>
          {isRoomy && (
            <Text variant="label" tone="muted">
              {summary}
            </Text>
          )}
          <Stack row>
            <Stack grow>
              <CueFilterPicker field="department" options={departmentOptions} {...picker} />
            </Stack>
            {onShowLive && (
              <IconButton
                icon={Radio}
                tone="live"
                label="Go to the live cue"
                onPress={onShowLive}
              />
            )}
            {hasTypes && !isRoomy && (
              <IconButton
                icon={Funnel}
                label="Filter by type"
                isActive={showsTypes}
                onPress={handleToggleTypes}
              />
            )}
            {isWide && <IconButton icon={Printer} label="Print or export" onPress={onExport} />}
          </Stack>
          {(showsTypes || isRoomy) && (
            <CueFilterPicker field="type" options={typeOptions} {...picker} />
          )}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  views: { width: '40%', minWidth: SIZE.pane },
  filters: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  beside: { paddingLeft: 0, paddingTop: SPACE.gap },
});
