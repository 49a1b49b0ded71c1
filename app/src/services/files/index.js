import { createPickerService } from './PickerService.js';
import { createTransferService } from './TransferService.js';
import { transport } from './transport';

export const createFileServices = ({ api }) => ({
  pickers: createPickerService(),
  transfers: createTransferService({ api, transport }),
});
