/** What the users were told and shown, kept outside the devices so that no fault can alter it. */
class Journal {
  /** By `client_op_id`. The methods below fill in each entry. */
  entries = new Map();
  countsByGroup = {};
  violations = [];

  countEvent(group, name) {
    const counts = (this.countsByGroup[group] ??= {});
    counts[name] = (counts[name] ?? 0) + 1;
  }

  reportViolation(message) {
    this.violations.push(message);
  }

  /** Records a new operation, or the edit of one. */
  recordSave(deviceName, operation) {
    this.entries.set(operation.client_op_id, {operation, deviceName, savedAtMs: Date.now()});
  }

  /** `outcome` is 'discarded', 'failed' or 'corrupted'. An entry without one must be applied. */
  recordOutcome(id, outcome) {
    this.entries.get(id).outcome ??= outcome;
  }

  /** Records that a screen showed the cache of `revision` with `pendingIds` applied over it. */
  recordShownQueue(revision, pendingIds, previousPendingIds) {
    for (const id of pendingIds) {
      Object.assign(this.entries.get(id), {
        lastPendingRevision: revision,
        clearedRevision: undefined,
      });
    }
    for (const id of previousPendingIds) {
      if (!pendingIds.has(id)) {
        this.entries.get(id).clearedRevision = revision;
      }
    }
  }
}

module.exports = {Journal};
