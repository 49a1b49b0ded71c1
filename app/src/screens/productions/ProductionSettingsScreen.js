import { zoneName } from '@wingcall/rules/zones.js';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';
import { Header, Row, Screen, Scroll, SectionLabel, Text } from '../../components/kit/index.js';
import ClosingRows from '../../components/productions/ClosingRows.js';
import DetailsSheet from '../../components/productions/DetailsSheet.js';
import ProductionCard from '../../components/productions/ProductionCard.js';
import TimeZoneSheet from '../../components/productions/TimeZoneSheet.js';
import { MEMBER_ROUTES } from '../../constants/routes/members.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useAbilities, useProduction, useRow } from '../../hooks/useProduction.js';
import { countOf, memberName } from '../../utils/wording.js';

/** A production's details, which admins change, and the ways to close or leave it. */
export default function ProductionSettingsScreen() {
  const navigator = useNavigator();
  const production = useProduction();
  const owner = useRow('members', production.ownerId);
  const { canAdminister } = useAbilities();
  const [sheet, setSheet] = useState(null);

  return (
    <Screen>
      <Header title="Production settings" onBack={navigator.back} />
      <Scroll gap="sm">
        <ProductionCard
          production={production}
          label={production.archived ? 'Archived · Read-only' : 'Production'}
        >
          <Text variant="small" tone="soft">{`Owned by ${memberName(owner)}`}</Text>
        </ProductionCard>
        {canAdminister && (
          <Row
            icon={Pencil}
            title="Details"
            subtitle="Name, genre and dates"
            onPress={() => setSheet('details')}
          />
        )}
        <Row
          icon={Globe}
          tone="sound"
          title="Time zone"
          subtitle={zoneName(production.timeZone)}
          onPress={canAdminister ? () => setSheet('zone') : undefined}
        />
        <Row
          icon={Shapes}
          tone="accent"
          title="Departments"
          subtitle={countOf(production.departments.length, 'department')}
          onPress={() => navigator.open(MEMBER_ROUTES.departments)}
        />
        <SectionLabel title="Moving on" />
        <ClosingRows />
      </Scroll>
      {sheet === 'details' && <DetailsSheet onClose={() => setSheet(null)} />}
      {sheet === 'zone' && <TimeZoneSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}
