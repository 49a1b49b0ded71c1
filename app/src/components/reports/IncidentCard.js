import { incidentCaption } from '@wingcall/rules/reports/layout.js';
import Lock from 'lucide-react-native/icons/lock';
import { Card, Chip, Spread, Text } from '../kit/index.js';

/** Something that happened, with a lock if it stays with admins and stage managers. */
export default function IncidentCard({ incident, onPress }) {
  return (
    <Card edge={incident.isConfidential ? 'danger' : 'warning'} onPress={onPress}>
      <Spread>
        <Text variant="small" bold tone="soft">
          {incidentCaption(incident)}
        </Text>
        {incident.isConfidential && <Chip icon={Lock} tone="danger" title="Confidential" />}
      </Spread>
      <Text selectable={!onPress}>{incident.text}</Text>
    </Card>
  );
}
