/** Submits a Wyoming LLC for review, and returns its id. */
export async function submitFiling(owner, name: string) {
  const { id } = await owner.api.post('/formations', {
    entityType: 'llc',
    state: 'WY',
    name,
    members: [
      { name: 'Nora Vega', percent: 60 },
      { name: 'Sam Okafor', percent: 40 },
    ],
    registeredAgent: { kind: 'provided' },
  });
  await owner.api.post(`/formations/${id}/submit`);
  return id;
}
