import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline, useServices } from '../../hooks/useStore.js';
import { Banner, Menu } from '../kit/index.js';
import UploadSheet from './UploadSheet.js';

const SOURCES = [
  { label: 'From files', icon: FileUp, pick: (pickers) => pickers.documents({ multiple: true }) },
  { label: 'From photos', icon: Images, pick: (pickers) => pickers.photos({ multiple: true }) },
  { label: 'Take a photo', icon: Camera, pick: (pickers) => pickers.camera() },
  { label: 'Film a video', icon: Video, pick: (pickers) => pickers.camera({ video: true }) },
];

/** Asks where to upload from, then where the picked files go. */
export default function UploadMenu({ folder, onClose }) {
  const { pickers } = useServices();
  const isOffline = useIsOffline();
  const [picked, setPicked] = useState([]);
  const [refusal, setRefusal] = useState(null);

  const [pickFrom] = useAction(async ({ pick }) => {
    try {
      setPicked(await pick(pickers));
    } catch (error) {
      if (!['camera_refused', 'photos_refused'].includes(error.code)) throw error;
      setRefusal(error);
    }
  });

  if (picked.length > 0) return <UploadSheet picked={picked} folder={folder} onClose={onClose} />;
  const items = SOURCES.map((source) => ({
    ...source,
    disabled: isOffline,
    staysOpen: true,
    onPress: () => pickFrom(source),
  }));
  return (
    <Menu title="Upload" items={items} onClose={onClose}>
      {isOffline && (
        <Banner icon={CloudOff} message="Uploading needs a connection." style={styles.notice} />
      )}
      {refusal && (
        <Banner
          icon={Lock}
          message={refusal.message}
          action={{ label: 'Settings', run: pickers.openSettings }}
          style={styles.notice}
        />
      )}
    </Menu>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACE.sm } });
