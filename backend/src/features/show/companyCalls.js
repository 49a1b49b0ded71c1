/** A call to the company replaces the one before it, and is pushed to everyone else. */
export const companyCallHooks = ({ notifier }) => ({
  async written(change, [{ row }]) {
    const earlier = (await change.list('company-calls')).filter(({ id }) => id !== row.id);
    await change.remove('company-calls', earlier, { keepInHistory: false });

    const { name } = await change.load('productions', change.productionId);
    const members = await change.list('members', { status: 'active' });
    const others = members.map(({ userId }) => userId).filter((userId) => userId !== row.authorId);
    await notifier.push(
      others,
      { kind: 'showCalls', title: row.text, body: name, link: `/p/${change.productionId}` },
      change.transaction
    );
  },
});
