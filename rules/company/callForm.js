// A call as people enter it, by the venue's calendar and clocks, and its way to and from a row.
import { z } from 'zod';
import { omit, pick, sameValue } from '../collections.js';
import { withoutRemovedDepartments } from '../departments.js';
import { date } from '../schemas.js';
import { DAY_MS } from '../time.js';
import { addDays, dateInZone, instantInZone, nextTimeInZone, timeInZone } from '../zones.js';
import { isForWholeCompany } from './calls.js';
import { callTimes } from './resources.js';

const MOST_WEEKS = 53;

const time = z.iso.time({ precision: -1, error: 'Choose a time.' });
const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** How many weekly calls fall from `date` to `until`. */
const weekCount = (form) => Math.floor(daysBetween(form.date, form.until) / 7) + 1;

const targetsOf = ({ wholeCompany, recipients, roles }) =>
  wholeCompany
    ? { memberIds: [], departments: [], roles: [] }
    : { memberIds: recipients.userIds, departments: recipients.departments, roles };

const about = (field, error) => ({ path: [field], error });

export const callForm = z
  .object({
    ...pick(callTimes.fields, ['title', 'place', 'note', 'roles']),
    date,
    time,
    endTime: z.literal('').or(time),
    wholeCompany: z.boolean(),
    recipients: z.object({
      userIds: callTimes.fields.memberIds,
      departments: callTimes.fields.departments,
    }),
    repeats: z.boolean(),
    until: z.string(),
    laterToo: z.boolean(),
  })
  .refine(
    (form) => !form.endTime || form.endTime !== form.time,
    about('endTime', 'A call must end after it starts.')
  )
  .refine(
    (form) => form.wholeCompany || !isForWholeCompany(targetsOf(form)),
    about('recipients', 'Choose who is called.')
  )
  .refine(
    (form) => !form.repeats || weekCount(form) >= 2,
    about('until', 'Choose a date at least a week after the first call.')
  )
  .refine(
    (form) => !form.repeats || !(weekCount(form) > MOST_WEEKS),
    about('until', 'A call repeats for at most a year.')
  );

/** A form that was put aside may name a department that has gone, and that it no longer shows. */
export const newCallForm = (departments) =>
  z.preprocess(
    (form) => ({ ...form, recipients: withoutRemovedDepartments(form.recipients, departments) }),
    callForm
  );

export const blankCallForm = (day) => ({
  title: '',
  date: day,
  time: '10:00',
  endTime: '',
  place: '',
  note: '',
  wholeCompany: false,
  recipients: { userIds: [], departments: [] },
  roles: [],
  repeats: false,
  until: '',
  laterToo: false,
});

export const callToForm = (call, zone) => ({
  ...blankCallForm(dateInZone(call.at, zone)),
  ...pick(call, ['title', 'place', 'note', 'roles']),
  time: timeInZone(call.at, zone),
  endTime: call.endsAt ? timeInZone(call.endsAt, zone) : '',
  wholeCompany: isForWholeCompany(call),
  recipients: { userIds: call.memberIds, departments: call.departments },
});

/** A copy starts on the next day, and cannot call a department that has since been removed. */
export function copyToForm(call, zone, departments) {
  const form = callToForm(call, zone);
  return {
    ...form,
    date: addDays(form.date, 1),
    recipients: withoutRemovedDepartments(form.recipients, departments),
  };
}

/** An end that is earlier than the start falls on the next day. */
export function formToCall(form, zone) {
  const at = instantInZone(form.date, form.time, zone);
  return {
    ...pick(form, ['title', 'place', 'note']),
    ...targetsOf(form),
    at,
    endsAt: form.endTime ? nextTimeInZone(at, form.endTime, zone) : null,
  };
}

/** The calls that a form makes. Weeks count by the calendar, so a clock change moves none. */
export const formToCalls = (form, zone) =>
  Array.from({ length: form.repeats ? weekCount(form) : 1 }, (_, week) =>
    formToCall({ ...form, date: addDays(form.date, week * 7) }, zone)
  );

/** Lays what was changed between two forms over a call, which may be a later week's. */
export function reviseCall(call, { opened, saved }, zone) {
  const changed = Object.keys(saved).filter((field) => !sameValue(opened[field], saved[field]));
  const touches = (fields) => fields.some((field) => changed.includes(field));
  const together = [
    ['time', 'endTime'],
    ['wholeCompany', 'recipients', 'roles'],
  ].filter(touches);

  const own = callToForm(call, zone);
  const day = addDays(own.date, daysBetween(opened.date, saved.date));
  const form = { ...own, ...pick(saved, [...changed, ...together.flat()]), date: day };
  const keepsItsTime = !touches(['date', 'time', 'endTime']);
  return omit(formToCall(form, zone), keepsItsTime ? ['at', 'endsAt'] : []);
}
