import { createAudioService } from './AudioService';
import { createCopyService } from './CopyService';
import { createPickerService } from './PickerService.js';
import { takeStill } from './takeStill';
import { createTransferService } from './TransferService.js';
import { transport } from './transport';

export const createFileServices = ({ api, presenter }) => ({
  pickers: createPickerService(presenter),
  transfers: createTransferService({ api, transport, presenter }),
  copies: createCopyService({ api }),
  audio: createAudioService(),
  takeStill,
});
