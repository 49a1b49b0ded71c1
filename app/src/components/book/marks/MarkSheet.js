import { markFormSchema } from '@wingcall/rules/book/markForm.js';
import { visibilitiesFor } from '@wingcall/rules/book/resources.js';
import { quoted } from '@wingcall/rules/book/trigger.js';
import { pick } from '@wingcall/rules/collections.js';
import { PLACE_FIELDS } from '@wingcall/rules/scripts/places.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../../../hooks/useDraftForm.js';
import {
  useAbilities,
  useDepartments,
  useEditor,
  useRow,
  useViewer,
} from '../../../hooks/useProduction.js';
import { visibilityOptions } from '../../../utils/book/markLook.js';
import { departmentOptions } from '../../../utils/options.js';
import { Banner, Button, FormField, Picker, Sheet } from '../../kit/index.js';
import CueChooser from './CueChooser.js';
import CueLinkFields from './CueLinkFields.js';

const WORDING = {
  cue: { noun: 'cue link', label: 'Remark', placeholder: 'Optional: “wait for the laugh”' },
  note: { noun: 'margin note', label: 'Note', placeholder: 'What should be remembered here?' },
  annotation: {
    noun: 'annotation',
    label: 'Annotation',
    placeholder: 'Leave empty just to highlight',
  },
};

/** Edits `mark`, or adds a mark of a `kind` at a `place`. A new cue link starts by choosing its cue. */
export default function MarkSheet({ mark, kind, place, onSaved, onClose }) {
  const editor = useEditor();
  const viewer = useViewer();
  const departments = useDepartments();
  const { canEdit } = useAbilities();
  const hasGone = !useRow('anchors', mark?.id) && Boolean(mark);
  const isCue = kind === 'cue';
  const [isChoosing, setIsChoosing] = useState(isCue && !mark);
  const { noun, ...bodyWording } = WORDING[kind];

  const blank = {
    kind,
    body: '',
    visibility: isCue && canEdit ? 'company' : 'private',
    beatId: null,
    cardId: null,
  };
  const form = useDraftForm({
    name: `mark:${mark?.id ?? [kind, place.pageId, place.startOffset]}`,
    schema: markFormSchema,
    row: mark,
    defaultValues: {
      ...(mark ? pick(mark, Object.keys(blank)) : blank),
      department: mark?.department ?? viewer.departments[0] ?? null,
    },
    async onSubmit(values, opened) {
      if (opened && !hasGone) await editor.update('anchors', opened, values);
      else await editor.create('anchors', { ...pick(place ?? mark, PLACE_FIELDS), ...values });
      handleSaved();
    },
  });
  const [visibility, beatId] = useWatch({ control: form.control, name: ['visibility', 'beatId'] });
  const allowed = visibilitiesFor(viewer);
  // What was shared under an earlier role may stay so.
  const visibilities = mark && !hasGone ? [...new Set([...allowed, mark.visibility])] : allowed;
  const isAuthor = !mark || hasGone || mark.authorId === viewer.userId;

  function handleSaved() {
    onClose();
    onSaved?.();
  }

  function handleChoose(beat) {
    form.setValue('beatId', beat.id);
    form.setValue('cardId', null);
    setIsChoosing(false);
  }

  if (isChoosing) {
    return (
      <CueChooser
        place={place ?? mark}
        onChoose={handleChoose}
        onMade={mark ? undefined : handleSaved}
        onClose={mark ? () => setIsChoosing(false) : onClose}
      />
    );
  }

  return (
    <Sheet
      title={`${mark ? 'Edit' : 'New'} ${noun}`}
      subtitle={quoted(mark ?? place)}
      onClose={onClose}
      footer={<Button title="Save" isBusy={form.isBusy} onPress={form.submit} />}
    >
      {hasGone && (
        <Banner
          icon={TriangleAlert}
          message="This was deleted or is no longer shared. Saving adds it as your own."
        />
      )}
      {isCue && <CueLinkFields form={form} beatId={beatId} onChange={() => setIsChoosing(true)} />}
      <FormField form={form} name="body" autoFocus={!isCue} multiline={!isCue} {...bodyWording} />
      {isAuthor && (
        <FormField
          form={form}
          name="visibility"
          as={Picker}
          label="Who sees it"
          hint={visibilities.length === 1 && 'To tell someone else, send the words as a note.'}
          options={visibilityOptions(visibilities)}
        />
      )}
      {isAuthor && visibility === 'department' && allowed.includes(visibility) && (
        <FormField
          form={form}
          name="department"
          as={Picker}
          label="Which department"
          options={departmentOptions(departments)}
        />
      )}
    </Sheet>
  );
}
