// Each of these runs in the page.

/** Cuts the stored plan short, as a zeroed page of the file would, once it is backed up. */
export async function damageFile() {
  const { runtime, services } = window.tercet;
  while (runtime.getStore().getState().sync.unsentCount) await runtime.catchUp();
  const file = await services.database.open(
    `tercet-${runtime.getStore().getState().account.user.id}`,
  );
  await file.batch([["UPDATE records SET body = substr(body, 1, 40) WHERE kind = 'plan'", []]]);
}

/** Another phone, which had not heard of this one's plan, makes a sprint plan and syncs. */
export async function planElsewhere() {
  const { runtime } = window.tercet;
  await runtime.getStore().dispatch(async (_dispatch, getState, { backend }) => {
    while (getState().sync.unsentCount) await runtime.catchUp();
    const [own] = Object.values(getState().records.plan);
    const plan = { ...own, id: 'elsewhere', type: 'sprint', sessionsPerWeek: 5 };
    const following = { id: own.startDate, startDate: own.startDate, planId: plan.id };
    const entries = [{ id: crypto.randomUUID(), put: { plan: [plan], following: [following] } }];
    await backend.post('/sync', { cursor: 0, entries });
  });
  await runtime.catchUp();
}
