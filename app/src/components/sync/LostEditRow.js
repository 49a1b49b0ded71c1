import { RESOURCES } from '@wingcall/rules/resources.js';
import GitCompare from 'lucide-react-native/icons/git-compare';
import X from 'lucide-react-native/icons/x';
import { SYNC_ROUTES } from '../../constants/routes/sync.js';
import { useAction } from '../../hooks/useAction.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useEditor, useRow } from '../../hooks/useProduction.js';
import { capitalised, dotted } from '../../utils/wording.js';
import { IconButton, Row } from '../kit/index.js';

/** Tells a person that a later edit replaced theirs, and leads to where theirs is kept. */
export default function LostEditRow({ conflict }) {
  const navigator = useNavigator();
  const editor = useEditor();
  const row = useRow(conflict.rowKind, conflict.rowId);
  const { noun, describe } = RESOURCES[conflict.rowKind];
  const [dismiss] = useAction(() => editor.remove('conflicts', conflict));
  return (
    <Row
      icon={GitCompare}
      tone="warning"
      title={dotted(capitalised(noun), row && describe(row))}
      subtitle="A later edit replaced yours. Yours is kept in its history."
      onPress={() => navigator.open(SYNC_ROUTES.history, { rowId: conflict.rowId })}
      actions={<IconButton bare icon={X} label="Dismiss" onPress={dismiss} />}
    />
  );
}
