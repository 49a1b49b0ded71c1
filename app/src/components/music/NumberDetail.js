import { closestTrack, sortTracks } from '@wingcall/rules/music/tracks.js';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useOpenTrack } from '../../hooks/music/usePlayback.js';
import { useTrackAudio } from '../../hooks/music/useTrackAudio.js';
import { useAction } from '../../hooks/useAction.js';
import { useAbilities, useRowsWhere } from '../../hooks/useProduction.js';
import UploadList from '../files/UploadList.js';
import { Card, EmptyState, Scroll, SectionLabel } from '../kit/index.js';
import OnlineButton from '../shell/OnlineButton.js';
import DownloadSwitch from './DownloadSwitch.js';
import PlayerCard from './PlayerCard.js';
import TrackRow from './TrackRow.js';
import TrackSheet from './TrackSheet.js';

/** A number's player, tracks and download switch. */
export default function NumberDetail({ number }) {
  const tracks = sortTracks(useRowsWhere('tracks', 'numberId', number.id));
  const openTrack = useOpenTrack();
  const audio = useTrackAudio(number.id);
  const { canEdit, canWrite } = useAbilities();
  const [picked, setPicked] = useState(null);
  const [pick] = useAction(async () => setPicked(await audio.pick()));
  const shown = tracks.find(({ id }) => id === openTrack?.id) ?? closestTrack(tracks, openTrack);

  const addButton = canEdit && (
    <OnlineButton
      kind={shown ? 'secondary' : 'primary'}
      icon={Plus}
      title="Add a track"
      onPress={pick}
    />
  );

  const advice = canEdit
    ? 'Add full, vocal-only, backing and click tracks, as mp3, m4a or wav.'
    : 'Tracks show here as soon as your stage manager adds them.';

  return (
    <>
      {shown ? (
        <Scroll gap="sm">
          <PlayerCard id={shown.id} />
          <Card>
            <DownloadSwitch numberId={number.id} />
          </Card>
          <SectionLabel title="Tracks" />
          {tracks.map((track) => (
            <TrackRow key={track.id} track={track} isSelected={track === shown} />
          ))}
          <UploadList place={number.id} />
          {addButton}
        </Scroll>
      ) : (
        <EmptyState
          icon={Music}
          title={canWrite ? 'No tracks yet' : 'No tracks'}
          message={canWrite ? advice : 'The production was archived with none for this number.'}
        >
          <UploadList place={number.id} />
          {addButton}
        </EmptyState>
      )}
      {picked && (
        <TrackSheet numberId={number.id} picked={picked} onClose={() => setPicked(null)} />
      )}
    </>
  );
}
