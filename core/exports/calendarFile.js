import { generateIcsCalendar } from 'ts-ics';
import { addDays } from '../calendar/index.js';

const MINUTE_MS = 60_000;

const wholeDay = date => ({ date: new Date(date), type: 'DATE' });

// ts-ics leaves a carriage return unescaped, and one in a race's name would start a new property.
const oneLine = text => text.replace(/[\s\p{Cc}]+/gu, ' ');

/** All-day events `{id, date, title, description?, cancelled?}` as the text of an iCalendar file. */
export const writeCalendarFile = (events, exportedAt) =>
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
      summary: oneLine(title),
      description,
      status: cancelled ? 'CANCELLED' : 'CONFIRMED',
      timeTransparent: 'TRANSPARENT',
    })),
  });
