import { WriteBatch } from 'firebase-admin/firestore';

/**
 * Awaits `runBeforeCommit` before the next commit that writes to `collectionName`, which puts a
 * concurrent operation at an exact point of another. If it throws, the commit fails.
 */
export function interceptNextCommit(collectionName, runBeforeCommit) {
  const matchingBatches = new WeakSet();
  const spies = ['create', 'set', 'update', 'delete'].map((methodName) => {
    const addWrite = WriteBatch.prototype[methodName];
    return jest.spyOn(WriteBatch.prototype, methodName).mockImplementation(function (
      reference,
      ...options
    ) {
      if (reference.parent.id === collectionName) matchingBatches.add(this);
      return addWrite.call(this, reference, ...options);
    });
  });

  const { commit } = WriteBatch.prototype;
  const commitSpy = jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementation(async function () {
      if (matchingBatches.has(this)) {
        for (const spy of [...spies, commitSpy]) spy.mockRestore();
        await runBeforeCommit();
      }
      return commit.call(this);
    });
}

export function failNextCommit(collectionName) {
  interceptNextCommit(collectionName, () => {
    throw new Error('Injected commit failure');
  });
}
