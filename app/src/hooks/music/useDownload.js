import { readChoices } from '@wingcall/rules/music/downloads.js';
import { useMemo } from 'react';
import { memoByIdentity } from '../../utils/tableViews.js';
import { useAction } from '../useAction.js';
import { useEditor, useRows, useRowsWhere, useTable } from '../useProduction.js';
import { useStore } from '../useStore.js';

const choicesIn = memoByIdentity((table) => readChoices(table.values()));
const sum = (files, bytesOf) => files.reduce((total, file) => total + bytesOf(file), 0);

/** The person's choice for a number, or for all with null, and how far this device has got with it. */
export function useDownload(numberId) {
  const editor = useEditor();
  const wants = choicesIn(useTable('download-choices'));
  const fileTable = useTable('files');
  const [all, own] = [useRows('tracks'), useRowsWhere('tracks', 'numberId', numberId)];
  const tracks = numberId ? own : all;

  const { offered, wanted } = useMemo(() => {
    const filesOf = (some) =>
      [...new Set(some.map(({ fileId }) => fileTable.get(fileId)))].filter(Boolean);
    return {
      offered: filesOf(tracks),
      wanted: filesOf(tracks.filter((track) => wants(track.numberId))),
    };
  }, [tracks, fileTable, wants]);

  const heldBytes = useStore('copies', ({ held }) => sum(wanted, ({ id }) => held[id]?.bytes ?? 0));
  const wantedBytes = sum(wanted, (file) => file.sizeBytes);
  const [choose] = useAction((isWanted) =>
    editor.create('download-choices', { numberId, isWanted })
  );

  return {
    choose,
    heldBytes,
    wantedBytes,
    totalBytes: sum(offered, (file) => file.sizeBytes),
    isWanted: wants(numberId) && wanted.length === offered.length,
    isUnderWay: heldBytes < wantedBytes,
  };
}
