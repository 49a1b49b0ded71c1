import MailWarning from 'lucide-react-native/icons/mail-warning';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { Chip } from '../kit/index.js';

function lookOf({ status, delivery }) {
  if (status === 'draft') return { title: 'Draft', icon: Pencil, tone: 'accent' };
  if (delivery?.isRetrying) return { title: 'Retrying', icon: MailWarning, tone: 'warning' };
  if (delivery?.failedIds.length)
    return { title: 'Mail failed', icon: MailWarning, tone: 'danger' };
  return null;
}

/** Marks a report that still needs its author: a draft, or one whose mail has not all gone. */
export default function ReportChip({ report }) {
  const look = lookOf(report);
  return look && <Chip {...look} style={styles.chip} />;
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', marginTop: SPACE.xs } });
