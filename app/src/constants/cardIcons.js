import Footprints from 'lucide-react-native/icons/footprints';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Package from 'lucide-react-native/icons/package';
import Projector from 'lucide-react-native/icons/projector';
import Volume2 from 'lucide-react-native/icons/volume-2';

/** A card type is also the name of its colour in the palette. */
export const CARD_ICONS = {
  light: Lightbulb,
  sound: Volume2,
  video: Projector,
  blocking: Footprints,
  preset: Package,
};
