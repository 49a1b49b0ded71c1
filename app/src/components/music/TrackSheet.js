import { TRACK_KINDS } from '@wingcall/rules/music/tracks.js';
import { tracks } from '@wingcall/rules/music/resources.js';
import FileUp from 'lucide-react-native/icons/file-up';
import { TRACK_LOOKS } from '../../constants/mediaIcons.js';
import { useTrackAudio } from '../../hooks/music/useTrackAudio.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useEditor } from '../../hooks/useProduction.js';
import { optionsFrom } from '../../utils/options.js';
import { Button, FormField, Picker, Sheet } from '../kit/index.js';

const KINDS = optionsFrom(TRACK_KINDS).map((option) => ({
  ...option,
  ...TRACK_LOOKS[option.value],
}));

/** Describes `picked` audio and uploads it as a new track, or changes the `track` given. */
export default function TrackSheet({ numberId, track, picked, onClose }) {
  const editor = useEditor();
  const audio = useTrackAudio(numberId);
  const form = useDraftForm({
    name: `track:${track?.id ?? numberId}`,
    schema: tracks.patchSchema,
    row: track,
    defaultValues: { kind: track?.kind ?? 'full', label: track?.label ?? '' },
    async onSubmit(values, opened) {
      const create = ({ id }) => editor.create('tracks', { ...values, numberId, fileId: id });
      if (opened) await editor.update('tracks', opened, values);
      else audio.upload(picked, { onUploaded: create });
      onClose();
    },
  });

  return (
    <Sheet
      title={track ? 'Change track' : 'New track'}
      subtitle={picked?.name}
      onClose={onClose}
      footer={
        <Button
          icon={picked && FileUp}
          title={track ? 'Save' : 'Upload track'}
          onPress={form.submit}
        />
      }
    >
      <FormField form={form} name="kind" as={Picker} label="Kind" options={KINDS} />
      <FormField form={form} name="label" label="Label (optional)" placeholder="Alto 2" />
    </Sheet>
  );
}
