// All that the server has answered to the phones' sync calls, whether or not the answer arrived.

export class Transcript {
  verdicts = new Map();
  rows = new Map();

  note({ changes }, { results, rows, serverTime, entitlement }) {
    const at = Date.parse(serverTime);
    for (const [index, result] of results.entries()) {
      const { changeId } = changes[index];
      this.verdicts.set(changeId, [...this.verdictsOn({ changeId }), { ...result, at, entitlement }]);
    }
    for (const row of rows) this.rows.set(row.id, (this.rows.get(row.id) ?? new Map()).set(row.seal, row));
  }

  /** Oldest first. A change that is sent again is answered again. */
  verdictsOn = ({ changeId }) => this.verdicts.get(changeId) ?? [];

  wasEver = (save, ...outcomes) => this.verdictsOn(save).some(({ outcome }) => outcomes.includes(outcome));

  /** Each form in which the server has sent the record, oldest first. */
  formsOf = (id) => [...(this.rows.get(id)?.values() ?? [])];
}
