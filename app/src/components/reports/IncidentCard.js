import { incidentCaption } from '@wingcall/rules/reports/layout.js';
import Lock from 'lucide-react-native/icons/lock';
import { Card, Chip, Stack, Text } from '../kit/index.js';

/** Something that happened, with a lock if it stays with admins and stage managers. */
export default function IncidentCard({ incident, onPress }) {
  return (
    <Card edge={incident.isConfidential ? 'danger' : 'warning'} onPress={onPress}>
      <Stack row>
        <Text variant="small" bold grow tone="soft">
          {incidentCaption(incident)}
        </Text>
        {incident.isConfidential && <Chip icon={Lock} tone="danger" title="Confidential" />}
      </Stack>
      <Text selectable={!onPress}>{incident.text}</Text>
    </Card>
  );
}
