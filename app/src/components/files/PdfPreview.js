import { useLocalAddress } from '../../hooks/files/useLocalAddress.js';
import { Loaded } from '../kit/index.js';
import PdfPages from './PdfPages';

/** A PDF, from its offline copy if it has one. */
export default function PdfPreview({ file, onError }) {
  return (
    <Loaded request={useLocalAddress(file)}>
      {(address) => <PdfPages file={file} address={address} onError={onError} />}
    </Loaded>
  );
}
