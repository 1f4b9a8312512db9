import { addDays, mondayOf } from '@tercet/core';

/** In the browser, a week at a time: marks the sessions before a date that `isDone` picks. */
export async function liveUntil(app, lastDate, isDone) {
  for (let date = (await app.plan()).startDate; date < lastDate;) {
    date = [addDays(mondayOf(date), 7), lastDate].sort()[0];
    await app.setClock(`${date}T08:00`);
    const open = (await app.sessions()).filter(each => each.date < date && each.status !== 'done');
    await app.phone.page().evaluate(
      async ids => {
        const { runtime, training } = window.tercet;
        for (const id of ids) await runtime.getStore().dispatch(training.markDone(id));
      },
      open.filter(isDone).map(({ id }) => id),
    );
  }
}
