import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import Picture from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useFeedback, useIsOffline, useServices } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { IconButton, Menu } from '../kit/index.js';

const SOURCES = [
  ['Photo library', Picture, (pickers) => pickers.photos({ multiple: true, imagesOnly: true })],
  ['Take a photo', Camera, (pickers) => pickers.camera()],
  [
    'Choose from files',
    Folder,
    (pickers) => pickers.documents({ multiple: true, types: 'image/*' }),
  ],
];

/** Picks photos for a message. Files stay open to someone who refused the camera or the library. */
export default function AddPhotoButton({ disabled, onPicked }) {
  const { pickers } = useServices();
  const { fail } = useFeedback();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);

  const items = SOURCES.map(([label, icon, pick]) => ({
    label,
    icon,
    disabled: isOffline,
    hint: isOffline && NEEDS_CONNECTION,
    onPress: () => pick(pickers).then(onPicked, fail),
  }));

  return (
    <>
      <IconButton
        icon={ImagePlus}
        label="Add photos"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <Menu title="Add photos" items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
