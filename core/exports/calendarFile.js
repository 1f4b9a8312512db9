import { generateIcsCalendar } from 'ts-ics';
import { addDays } from '../calendar/index.js';
import { oneLine, piecesWithin } from './text.js';

const MINUTE_MS = 60_000;
const FOLD = '\r\n ';
// A line holds 75, with the space of its fold.
const LINE_BYTES = 74;

const wholeDay = date => ({ date: new Date(date), type: 'DATE' });

// ts-ics folds by UTF-16 units, which tears an emoji in two and overruns the line in other scripts.
const refolded = file =>
  file.replaceAll(FOLD, '').replace(/[^\r\n]+/g, line => piecesWithin(LINE_BYTES, line).join(FOLD));

const calendarOf = (events, exportedAt) =>
  generateIcsCalendar({
    version: '2.0',
    prodId: '-//Tercet//Training plan//EN',
    method: 'PUBLISH',
    name: 'Tercet',
    events: events.map(({ id, date, title, description, cancelled }) => ({
      uid: `${id}@tercet`,
      // A calendar replaces an event that it already has only with one of a higher sequence.
      sequence: Math.floor(exportedAt.getTime() / MINUTE_MS),
      stamp: { date: exportedAt },
      start: wholeDay(date),
      end: wholeDay(addDays(date, 1)),
      // ts-ics leaves a carriage return unescaped, where it would start a new property.
      summary: oneLine(title),
      description,
      status: cancelled ? 'CANCELLED' : 'CONFIRMED',
      timeTransparent: 'TRANSPARENT',
    })),
  });

/** All-day events `{id, date, title, description?, cancelled?}` as the text of an iCalendar file. */
export const writeCalendarFile = (events, exportedAt) => refolded(calendarOf(events, exportedAt));
