import { CARD_TYPES } from '@wingcall/rules/runsheets/cardTypes.js';
import { CARD_ICONS } from '../constants/cardIcons.js';

/** Options for a `Picker`, from an object of names by value. */
export const optionsFrom = (names) =>
  Object.entries(names).map(([value, label]) => ({ value, label }));

export const departmentOptions = (departments) =>
  departments.map(({ key, name }) => ({ value: key, label: name }));

export const CARD_TYPE_OPTIONS = Object.entries(CARD_TYPES).map(([type, { name }]) => ({
  value: type,
  label: name,
  icon: CARD_ICONS[type],
  tone: type,
}));
