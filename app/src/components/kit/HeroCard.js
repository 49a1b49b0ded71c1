import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import Card from './Card.js';

/** The purple card for the one thing that matters most on a screen. */
export default function HeroCard({ style, children, ...props }) {
  const { heroFrom, heroTo } = usePalette();
  return (
    <Card {...props} style={[styles.card, style]}>
      <LinearGradient
        colors={[heroFrom, heroTo]}
        start={[0, 0]}
        end={[1, 1]}
        style={[StyleSheet.absoluteFill, styles.behind]}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingVertical: SPACE.md },
  behind: { zIndex: -1 },
});
