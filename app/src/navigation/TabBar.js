import { View } from 'react-native';
import { Badge, Icon, Text, Touch } from '../components/kit/index.js';
import { PRODUCTION_ROUTES } from '../constants/routes/productions.js';
import { BAR_TEXT_SCALE, SIZE, SPACE } from '../constants/tokens.js';
import { LargestScaleContext } from '../contexts/LargestScaleContext.js';
import { createStyles } from '../contexts/PaletteContext.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useLayout } from '../hooks/useLayout.js';
import { useNavigator } from '../hooks/useNavigator.js';
import { useServices } from '../hooks/useStore.js';
import { ABOVE_TABS, routeNamed, TAB_ROUTES } from './routeTable.js';

const useNoBadge = () => 0;
const tabOf = (name) => (routeNamed(name).tab ? name : tabOf(routeNamed(name).parent));

function TabButton({ label, icon, useBadge = useNoBadge, isActive, onPress }) {
  const styles = useStyles();
  const { isShort } = useLayout();
  const count = useBadge();
  const tone = isActive ? 'title' : 'muted';
  return (
    <Touch
      role="tab"
      label={count ? `${label}, ${count} new` : label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, isShort && styles.shortTab]}
    >
      <View>
        <Icon icon={icon} tone={tone} size={isShort ? 20 : 24} />
        <Badge count={count} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        bold={isActive}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touch>
  );
}

/** The tabs, under whatever features keep in sight above them. */
export default function TabBar({ state, navigation, insets, landingTab }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const navigator = useNavigator();
  const current = state.routes[state.index].name;
  const activeTab = tabOf(current);

  const handleBack = () =>
    navigator.open(current === landingTab ? PRODUCTION_ROUTES.list : landingTab);
  useBackButton(current === activeTab && handleBack);

  /** Another tab opens where it was left. The active one goes back to its start. */
  function handlePress(name) {
    haptics.tick();
    const visited = state.history.map(({ key }) => state.routes.find((route) => route.key === key));
    const left = name !== activeTab && visited.findLast((route) => tabOf(route.name) === name);
    if (left) navigation.navigate(left.name, left.params);
    else navigation.navigate(name);
  }

  return (
    <View style={[styles.footer, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.column}>
        <LargestScaleContext value={BAR_TEXT_SCALE}>
          {ABOVE_TABS.map((Strip, index) => (
            <Strip key={index} activeTab={activeTab} />
          ))}
        </LargestScaleContext>
      </View>
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={[styles.column, styles.tabs]}>
          {TAB_ROUTES.filter(({ tab }) => tab).map(({ name, tab }) => (
            <TabButton
              key={name}
              {...tab}
              isActive={name === activeTab}
              onPress={() => handlePress(name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  footer: { backgroundColor: palette.ground },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  bar: { backgroundColor: palette.bar, borderTopWidth: 1, borderTopColor: palette.border },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  shortTab: { minHeight: SIZE.target, gap: 0 },
  badge: { position: 'absolute', top: -6, left: SPACE.md },
}));
