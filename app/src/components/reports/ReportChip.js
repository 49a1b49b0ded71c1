import MailWarning from 'lucide-react-native/icons/mail-warning';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useUnreadStateOf } from '../../hooks/reports/useUnreadReports.js';
import { Chip } from '../kit/index.js';

const UNREAD_LOOKS = {
  new: { title: 'New', tone: 'sound' },
  corrected: { title: 'Corrected', tone: 'warning' },
};

function lookOf({ status, delivery }) {
  if (status === 'draft') return { title: 'Draft', icon: Pencil, tone: 'accent' };
  if (delivery?.isRetrying) return { title: 'Retrying', icon: MailWarning, tone: 'warning' };
  if (delivery?.failedIds.length)
    return { title: 'Mail failed', icon: MailWarning, tone: 'danger' };
  return null;
}

/** Marks a report that needs a look: a draft, one whose mail has not all gone, or one unread. */
export default function ReportChip({ report }) {
  const unreadStateOf = useUnreadStateOf();
  const look = lookOf(report) ?? UNREAD_LOOKS[unreadStateOf(report)];
  return look && <Chip {...look} style={styles.chip} />;
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', marginTop: SPACE.xs } });
